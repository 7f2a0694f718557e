import RNFS from 'react-native-fs';

import { files } from '.';

it('writes a photo as a file, and hands FormData its address and type', async () => {
  await files.write('a_1', 'data:image/jpeg;base64,AAAA');
  const path = '/documents/photos/a_1.jpg';
  expect(RNFS.writeFile).toHaveBeenCalledWith(path, 'AAAA', 'base64');

  RNFS.exists.mockResolvedValueOnce(true);
  expect(await files.read('a_1')).toMatchObject({
    uri: `file://${path}`,
    type: 'image/jpeg',
  });
  expect(await files.read('gone')).toBeUndefined();
});

it("removes one account's files and leaves another's", async () => {
  RNFS.readdir.mockResolvedValueOnce(['a_1.jpg', 'b_1.jpg']);
  await files.remove('a_');
  expect(RNFS.unlink.mock.calls).toEqual([['/documents/photos/a_1.jpg']]);
});
