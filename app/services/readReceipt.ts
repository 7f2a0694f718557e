import { LIMITS } from '@domain/limits';
import type { ReceiptDraft } from '@domain/receipts/draft';

import type { Client } from './api/client';
import { ApiError } from './api/errors';

type ReadRequest = { path: string; currency: string; locale: string };

/** Uploads a kept photo and has it read, giving up after 30 s for the two together. */
export const readReceipt = (
  call: Client,
  upload: (path: string) => Promise<void>,
  body: ReadRequest,
): Promise<ReceiptDraft> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ApiError('timeout')),
      LIMITS.requestMs,
    );
    upload(body.path)
      .then(() =>
        call<ReceiptDraft>({ method: 'POST', path: '/ai/receipt', body }),
      )
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
