import { createRequire } from 'node:module';
import path from 'node:path';
import type { Worker as Thread } from 'node:worker_threads';

import Tesseract from 'tesseract.js';

import type { ReceiptLanguage } from '@domain/receipts/lines';

export type Recognise = (png: Buffer) => Promise<string>;

const CODES = { en: 'eng', ja: 'jpn' };

const dataFolderOf = (code: string): string =>
  path.join(
    path.dirname(
      createRequire(import.meta.url).resolve(`@tesseract.js-data/${code}`),
    ),
    '4.0.0_best_int',
  );

/**
 * Lends out a Tesseract in a thread of its own, on the installed language data, and ends
 * the thread afterwards or when the signal aborts. An idle server holds none.
 */
export const withTesseract = async <T>(
  language: ReceiptLanguage,
  signal: AbortSignal,
  work: (recognise: Recognise) => Promise<T>,
): Promise<T> => {
  signal.throwIfAborted();
  // Tesseract's promises never settle once it has failed to load or its thread has died.
  let fail: (cause: unknown) => void = () => {};
  const failed = new Promise<never>((_, reject) => {
    fail = cause => reject(new Error(`OCR stopped: ${cause}`));
  });
  const abort = (): void => fail(signal.reason);
  signal.addEventListener('abort', abort);

  const code = CODES[language];
  const starting = Tesseract.createWorker(code, Tesseract.OEM.LSTM_ONLY, {
    langPath: dataFolderOf(code),
    cacheMethod: 'none',
    errorHandler: fail,
  });
  try {
    const worker = await Promise.race([starting, failed]);
    (worker as unknown as { worker: Thread }).worker.on('error', fail);
    await Promise.race([
      worker.setParameters({
        tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
        user_defined_dpi: '300',
        debug_file: '/dev/null',
      }),
      failed,
    ]);
    return await work(
      async png =>
        (await Promise.race([worker.recognize(png), failed])).data.text,
    );
  } finally {
    signal.removeEventListener('abort', abort);
    starting.then(worker => worker.terminate(), fail);
  }
};
