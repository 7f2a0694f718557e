import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { Scan } from '@domain/pantry/scan';

/** A constant, since a new array would rebuild the camera session. */
const FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'qr-code',
];

/** Android reads codes with ML Kit. The package's `CodeScanner` throws without a back camera. */
export const useCodeOutput = (
  onScan: (scan: Scan) => void,
  onError: () => void,
): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: codes => {
      for (const { format, rawValue = '' } of codes) {
        onScan({
          source: format === 'qr-code' ? 'qr' : 'barcode',
          text: rawValue,
        });
      }
    },
    onError,
  });
