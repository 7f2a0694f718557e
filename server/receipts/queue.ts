import { Refusal } from '../http/errors';

type Queue = <T>(job: (signal: AbortSignal) => Promise<T>) => Promise<T>;

/** Runs jobs one at a time. A job's time starts when it joins, and its signal says when that is up. */
export const createQueue = (places: number, timeMs: number): Queue => {
  let last: Promise<unknown> = Promise.resolve();
  let taken = 0;

  return async job => {
    if (taken >= places) {
      throw new Refusal(
        429,
        'busy',
        `The server takes ${places} receipts at a time. Try again shortly`,
        { 'retry-after': '10' },
      );
    }
    taken += 1;
    const signal = AbortSignal.timeout(timeMs);
    const result = last.then(() => {
      signal.throwIfAborted();
      return job(signal);
    });
    // The caller gets the error through `result`.
    last = result.catch(() => {});
    try {
      return await result;
    } catch (error) {
      throw signal.aborted
        ? new Refusal(
            424,
            'aiTimeout',
            'Reading the receipt took too long',
          ).because(error)
        : error;
    } finally {
      taken -= 1;
    }
  };
};
