import { logError } from '@libs/log';

/** Whatever is being drawn or tapped goes first. */
const START_MS = 1_000;
/** Leaves most of a frame free. */
const SLICE_MS = 4;

/** Takes steps that nothing waits for, soon and a few at a time. Returns what stops it. */
export const inBackground = (
  stepsOf: () => (() => unknown)[],
): (() => void) => {
  const take = (steps: (() => unknown)[]): void => {
    const end = Date.now() + SLICE_MS;
    while (steps.length > 0 && Date.now() < end) {
      try {
        steps.shift()?.();
      } catch (error) {
        // The screen that needs this step's result meets the error again, and shows it.
        logError('A background step failed', error);
      }
    }
    if (steps.length > 0) {
      timer = setTimeout(() => take(steps), 0);
    }
  };
  let timer = setTimeout(() => take(stepsOf()), START_MS);
  return () => clearTimeout(timer);
};
