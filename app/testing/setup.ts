import './hermes';
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import '@shopify/react-native-skia/jestSetup';
import 'react-native-unistyles/mocks';

import { AppState } from 'react-native';

import '../libs/polyfills';
import '../config/theme';

// Native libraries are mocked, never the app's wrappers of them.
jest.mock('@notifee/react-native', () => require('./notifee'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-get-random-values', () => {
  globalThis.crypto = {
    getRandomValues: require('node:crypto').randomFillSync,
  };
});
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  ...Object.fromEntries(
    [
      'appendFile',
      'copyFile',
      'exists',
      'mkdir',
      'readdir',
      'readFile',
      'unlink',
      'writeFile',
    ].map(name => [name, jest.fn(async () => {})]),
  ),
}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///caches/card.png'),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraPermission: jest.fn(() => ({ hasPermission: true })),
  useObjectOutput: options => options,
  VisionCamera: { requestCameraPermission: jest.fn(async () => true) },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Operation: {},
    Scope: {},
    Error: {},
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

AppState.currentState = 'active';
