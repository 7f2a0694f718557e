import {
  type CameraOptions,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { type ImagePicker, PHOTO, type PickProblem } from './types';

const OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: PHOTO.longestSide,
  maxHeight: PHOTO.longestSide,
  quality: PHOTO.quality,
  includeBase64: true,
  // Has iOS hand over a JPEG in place of a HEIC.
  assetRepresentationMode: 'compatible',
};

const PROBLEMS: Record<string, PickProblem> = {
  permission: 'cameraDenied',
  camera_unavailable: 'noCamera',
  others: 'notAnImage',
};

export const imagePicker: ImagePicker = {
  sources: ['camera', 'library'],

  pick: async source => {
    // The picker asks on neither platform: denied, it fails on Android and is black on iOS.
    if (
      source === 'camera' &&
      !(await VisionCamera.requestCameraPermission())
    ) {
      return { problem: 'cameraDenied' };
    }
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launch(OPTIONS);
    if (didCancel) {
      return null;
    }
    const { base64, type } = assets?.[0] ?? {};
    // iOS calls a JPEG `image/jpg`.
    const mediaType = (type ?? 'image/jpeg').replace('jpg', 'jpeg');
    return base64
      ? { photo: `data:${mediaType};base64,${base64}` }
      : { problem: PROBLEMS[errorCode ?? 'others'] };
  },
};
