import { fork } from 'node:child_process';

import type { ReceiptDraft, ReceiptHints } from '@domain/receipts/draft';

import { Refusal } from '../http/errors';

export type ReaderRequest = { bytes: Buffer; hints: ReceiptHints } | 'stop';
export type ReaderAnswer = { draft: ReceiptDraft } | { failure: string };

export type ReadPhoto = (
  bytes: Buffer,
  hints: ReceiptHints,
  signal: AbortSignal,
) => Promise<ReceiptDraft>;

/** How long a reader that was told to stop has to hand over what it read so far. */
const LAST_WORD_MS = 1_000;

/** Runs OCR in a process of its own, whose memory goes back to the system when it ends. */
export const readApart: ReadPhoto = (bytes, hints, signal) =>
  new Promise((resolve, reject) => {
    const reader = fork(new URL('./reader.js', import.meta.url), {
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const stop = (): void => {
      reader.send('stop' satisfies ReaderRequest);
      setTimeout(() => reader.kill('SIGKILL'), LAST_WORD_MS).unref();
    };
    const fail = (cause: string): void =>
      reject(new Refusal(424, 'aiFailed', `The photo was not read: ${cause}`));

    signal.addEventListener('abort', stop);
    reader.on('error', error => fail(error.message));
    reader.on('message', (outcome: ReaderAnswer) =>
      'draft' in outcome ? resolve(outcome.draft) : fail(outcome.failure),
    );
    reader.on('close', () => {
      signal.removeEventListener('abort', stop);
      fail('the reader stopped');
    });
    reader.send({ bytes, hints } satisfies ReaderRequest);
  });
