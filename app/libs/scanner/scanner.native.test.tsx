import { AppState } from 'react-native';

import { act, render, waitFor } from '@testing-library/react-native';
import { Camera, useCameraPermission } from 'react-native-vision-camera';

import { CameraView } from '.';
// Without its ending, Jest would take the iOS file.
import { useCodeOutput as androidOutput } from './useCodeOutput.ts';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraPermission: jest.fn(),
  useObjectOutput: options => options,
  isScannedCode: object => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

const show = (status, answer = false) => {
  const requestPermission = jest.fn(async () => answer);
  useCameraPermission.mockReturnValue({
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission,
  });
  const props = { onScan: jest.fn(), onFailure: jest.fn() };
  render(<CameraView {...props} />);
  return { ...props, requestPermission };
};

const camera = () => Camera.mock.lastCall[0];

beforeEach(() => {
  Camera.mockClear();
  AppState.currentState = 'active';
});

it.each([
  ['not-determined', 1],
  ['denied', 0],
  ['restricted', 0],
])('reports a refusal when %s, having asked %i times', async (status, asks) => {
  const { onFailure, requestPermission } = show(status);
  await waitFor(() => expect(onFailure).toHaveBeenCalledWith('denied'));
  expect(requestPermission).toHaveBeenCalledTimes(asks);
  expect(Camera).not.toHaveBeenCalled();
});

const SCANS = [
  [{ source: 'barcode', text: '04252614' }],
  [{ source: 'qr', text: '' }],
];

it('tells QR codes from barcodes on iOS', () => {
  const { onScan } = show('authorized');
  camera().outputs[0].onObjectsScanned([
    { type: 'upc-e', value: '04252614' },
    { type: 'face' },
    { type: 'qr', value: undefined },
  ]);
  expect(onScan.mock.calls).toEqual(SCANS);
});

it('tells QR codes from barcodes on Android', () => {
  const onScan = jest.fn();
  androidOutput(onScan).onBarcodeScanned([
    { format: 'upc-e', rawValue: '04252614' },
    { format: 'qr-code', rawValue: undefined },
  ]);
  expect(onScan.mock.calls).toEqual(SCANS);
});

it('reports a camera that will not start', () => {
  const { onFailure } = show('authorized');
  camera().onError(new Error('No back camera'));
  expect(onFailure).toHaveBeenCalledWith('unavailable');
});

it('pauses while the app is in the background', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  show('authorized');
  expect(camera().isActive).toBe(true);
  AppState.currentState = 'background';
  act(() => listen.mock.lastCall[1]('background'));
  expect(camera().isActive).toBe(false);
});
