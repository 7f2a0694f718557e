import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { Scan } from '@domain/pantry/scan';

/** A constant, since a new array would rebuild the camera session. A UPC-A reads as an EAN-13. */
const TYPES: ScannedObjectType[] = [
  'ean-13',
  'ean-8',
  'upc-e',
  'code-128',
  'code-39',
  'qr',
];

/** iOS reads codes by itself, so ML Kit is not linked there: see react-native.config.js. */
export const useCodeOutput = (onScan: (scan: Scan) => void): CameraOutput =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects => {
      for (const { type, value = '' } of objects.filter(isScannedCode)) {
        onScan({ source: type === 'qr' ? 'qr' : 'barcode', text: value });
      }
    },
  });
