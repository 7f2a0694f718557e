import { useEffect, useState } from 'react';

const DELAY_MS = 50;

/** Computes after the screen has been drawn. Until then it gives the last result, at first none. */
export const useLater = <T>(
  compute: () => T,
  delayMs: number = DELAY_MS,
): T | undefined => {
  const [result, setResult] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setResult(compute()), delayMs);
    return () => clearTimeout(timer);
  }, [compute, delayMs]);
  return result;
};
