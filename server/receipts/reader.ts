import { readWithOcr } from './ocr';
import type { Order, Outcome } from './readApart';

// The process that `readApart` starts: it reads one photo, answers and ends.
const stop = new AbortController();

const answer = (outcome: Outcome): void => {
  process.send?.(outcome, () => process.exit());
};

process.on('disconnect', () => process.exit());
process.on('message', (order: Order) => {
  if (order === 'stop') {
    stop.abort();
    return;
  }
  readWithOcr(order.bytes, order.hints, stop.signal).then(
    draft => answer({ draft }),
    (error: Error) => answer({ failure: error.message }),
  );
});
