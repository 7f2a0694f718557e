import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { imagePicker } from '.';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const photo = 'data:image/jpeg;base64,AAAA';

it.each([
  [{ assets: [{ base64: 'AAAA', type: 'image/jpg' }] }, { photo }],
  [{ didCancel: true }, null],
  [{ errorCode: 'others' }, { problem: 'notAnImage' }],
  [{ assets: [] }, { problem: 'notAnImage' }],
])('takes %j from the library as %j', async (response, picked) => {
  launchImageLibrary.mockResolvedValueOnce(response);
  expect(await imagePicker.pick('library')).toEqual(picked);
});

it('opens the camera only once it is allowed', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValueOnce(false);
  expect(await imagePicker.pick('camera')).toEqual({ problem: 'cameraDenied' });
  expect(launchCamera).not.toHaveBeenCalled();

  VisionCamera.requestCameraPermission.mockResolvedValueOnce(true);
  launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });
  expect(await imagePicker.pick('camera')).toEqual({ problem: 'noCamera' });
});
