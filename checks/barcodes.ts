import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { prepareZXingModule } from 'zxing-wasm/reader';

import { decode } from '../app/libs/scanner/decode';
import { productSchema } from '@domain/entities/pantry';
import { ledgerOf } from '@domain/ledger/build';
import { meaningOf, type Scan } from '@domain/pantry/scan';

const AT_LEAST = 20;

type Label = { file: string; format: string; text: string };

const codeTypeFor = (format: string): string =>
  format.startsWith('UPC') ? 'upc' : format.replace('-', '').toLowerCase();

/** Each barcode photo must find the product entered under its label; a QR code must be refused. */
export const check = async (dataDir: string): Promise<boolean> => {
  const folder = path.join(dataDir, 'barcodes');
  const labels = parse<Label>(await readFile(path.join(folder, 'labels.csv')), {
    columns: true,
  });
  const wasm = await readFile(
    createRequire(__filename).resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasm).buffer },
  });

  const ledger = ledgerOf({
    products: labels
      .filter(({ format }) => format !== 'QR')
      .map(({ file, format, text }) =>
        productSchema.parse({
          id: randomUUID(),
          ownerId: randomUUID(),
          updatedAt: new Date().toISOString(),
          code: text,
          codeType: codeTypeFor(format),
          name: file,
        }),
      ),
  });

  const isRight = (scan: Scan, { file, format, text }: Label): boolean => {
    const meaning = meaningOf(scan, ledger);
    return format === 'QR'
      ? scan.text === text && meaning.kind === 'refused'
      : meaning.kind === 'product' && meaning.product.name === file;
  };

  const unread: string[] = [];
  const wrong: string[] = [];
  for (const label of labels) {
    const scans = await decode(await readFile(path.join(folder, label.file)));
    if (scans.length === 0) {
      unread.push(label.file);
    } else if (!scans.every(scan => isRight(scan, label))) {
      wrong.push(label.file);
    }
  }

  const right = labels.length - unread.length - wrong.length;
  console.log(
    `Barcodes: ${right} of ${labels.length} read and matched. ` +
      `Wrong: ${wrong.join(', ') || 'none'}. Unread: ${unread.join(', ') || 'none'}.`,
  );
  return right >= AT_LEAST && wrong.length === 0;
};
