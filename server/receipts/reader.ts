import { readWithOcr } from './ocr';
import type { ReaderAnswer, ReaderRequest } from './readApart';

// The process that `readApart` starts: it reads one photo, answers and ends.
const stop = new AbortController();

const answer = (outcome: ReaderAnswer): void => {
  process.send?.(outcome, () => process.exit());
};

process.on('disconnect', () => process.exit());
process.on('message', (order: ReaderRequest) => {
  if (order === 'stop') {
    stop.abort();
    return;
  }
  readWithOcr(order.bytes, order.hints, stop.signal).then(
    draft => answer({ draft }),
    (error: Error) => answer({ failure: error.message }),
  );
});
