import { useEffect, useState } from 'react';

const DELAY_MS = 50;

/** Computes after the screen has been drawn. Until then it gives the last result, at first none. */
export const useLater = <T>(compute: () => T): T | undefined => {
  const [result, setResult] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setResult(compute()), DELAY_MS);
    return () => clearTimeout(timer);
  }, [compute]);
  return result;
};
