import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import { shareFile } from '.';

it('replaces the last export in the cache and opens the share sheet', async () => {
  RNFS.exists.mockResolvedValueOnce(true);
  await shareFile({ name: 'a.csv', type: 'text/csv', text: '\ufeff🍜\ud83c' });

  expect(RNFS.unlink).toHaveBeenCalledWith('/caches/exports');
  expect(RNFS.writeFile).toHaveBeenCalledWith(
    '/caches/exports/a.csv',
    '\ufeff🍜\ufffd',
    'utf8',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/exports/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
