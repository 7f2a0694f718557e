import { Buffer } from 'node:buffer';

import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import { shareFile } from '.';

const written = () =>
  Buffer.concat(
    RNFS.appendFile.mock.calls.map(([, piece, encoding]) =>
      Buffer.from(piece, encoding),
    ),
  ).toString();

beforeEach(() => RNFS.appendFile.mockClear());

it('writes a long text in pieces, also where one ends inside a character', async () => {
  const text = 'ラーメン🍜,'.repeat(40_000);
  await shareFile({ name: 'a.csv', type: 'text/csv', text });
  expect(RNFS.appendFile.mock.calls.length).toBeGreaterThan(1);
  expect(written() === text).toBe(true);
});

it('replaces the last export in the cache and opens the share sheet', async () => {
  RNFS.exists.mockResolvedValueOnce(true);
  await shareFile({ name: 'a.csv', type: 'text/csv', text: '\ufeff🍜\ud83c' });

  expect(RNFS.unlink).toHaveBeenCalledWith('/caches/exports');
  expect(written()).toBe('\ufeff🍜\ufffd');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/exports/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
