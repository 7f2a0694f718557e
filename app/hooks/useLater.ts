import { useEffect, useState } from 'react';

import type { Work } from '@domain/work';
import { inSlices } from '@store/background';

const DELAY_MS = 50;
/** A tap that comes meanwhile hardly waits. */
const SLICE_MS = 8;

/** Computes after the screen has been drawn. Until then it gives the last result, at first none. */
export const useLater = <T>(compute: () => T): T | undefined => {
  const [result, setResult] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setResult(compute()), DELAY_MS);
    return () => clearTimeout(timer);
  }, [compute]);
  return result;
};

/** `useLater` for work that is too long to do in one go. New work stops the old. */
export const useWorkLater = <T>(start: () => Work<T>): T | undefined => {
  const [result, setResult] = useState<T>();
  useEffect(() => {
    const signal = { aborted: false };
    const timer = setTimeout(async () => {
      const done = await inSlices(start(), { signal }, SLICE_MS);
      if (done !== null) {
        setResult(done);
      }
    }, DELAY_MS);
    return () => {
      signal.aborted = true;
      clearTimeout(timer);
    };
  }, [start]);
  return result;
};
