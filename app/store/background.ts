import type { Work } from '@domain/work';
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

export type Watcher = {
  onProgress?: (share: number) => void;
  /** Stops the work at its next pause. */
  signal?: { aborted: boolean };
};

/** Short enough for a tap to be answered in time. */
const WAITED_SLICE_MS = 40;

/** Does work that the user waits for, and lets the screen answer in between. Null when it was stopped. */
export const inSlices = async <Result>(
  work: Work<Result>,
  { onProgress, signal }: Watcher = {},
  sliceMs: number = WAITED_SLICE_MS,
): Promise<Result | null> => {
  while (!signal?.aborted) {
    const end = Date.now() + sliceMs;
    let step = work.next();
    while (!step.done && Date.now() < end) {
      step = work.next();
    }
    if (step.done) {
      return step.value;
    }
    onProgress?.(step.value);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return null;
};
