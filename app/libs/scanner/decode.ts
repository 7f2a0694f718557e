import { type ReaderOptions, readBarcodes } from 'zxing-wasm/reader';

import type { Scan } from '@domain/pantry/scan';

const OPTIONS: ReaderOptions = {
  formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE', 'Code128', 'Code39', 'QRCode'],
  tryHarder: true,
};

/** The browser's decoder. Hand zxing its wasm first, or it asks a CDN for it. */
export const decode = async (
  image: Parameters<typeof readBarcodes>[0],
): Promise<Scan[]> =>
  (await readBarcodes(image, OPTIONS)).map(({ symbology, text }) => ({
    source: symbology === 'QRCode' ? 'qr' : 'barcode',
    text,
  }));
