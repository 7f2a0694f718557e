import { keepLocalCopy, pick } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

import { pickFiles } from '.';

const FILE = { uri: 'content://downloads/7', name: 'a.csv', size: 3 };

test('reads a copy as base64, and removes it', async () => {
  pick.mockResolvedValueOnce([FILE]);
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'success', localUri: 'file:///my%20caches/import' },
  ]);
  RNFS.readFile.mockResolvedValueOnce('YSz/');

  const [{ name, size, read }] = await pickFiles();
  expect([name, size]).toEqual(['a.csv', 3]);
  expect([...(await read())]).toEqual([0x61, 0x2c, 0xff]);
  expect(RNFS.readFile).toHaveBeenCalledWith('/my caches/import', 'base64');
  expect(RNFS.unlink).toHaveBeenCalledWith('/my caches/import');
});

test('a cancel picks nothing, and a failed copy throws', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await pickFiles()).toEqual([]);

  pick.mockResolvedValueOnce([FILE]);
  keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'Gone' }]);
  await expect((await pickFiles())[0].read()).rejects.toThrow('Gone');
});
