import { useEffect, useState } from 'react';

import type { Work } from '@domain/work';
import { inSlices } from '@store/background';

type Working<Result> = {
  /** The last that was finished, which stays while the next is under way. */
  result?: Result;
  /** From 0 to 1. Null once `result` is that of the current work. */
  progress: number | null;
};

/** Does a long job without holding up the screen, and starts again whenever `start` is another function. */
export const useWork = <Result>(start: () => Work<Result>): Working<Result> => {
  const [done, setDone] = useState<{ result: Result; start: unknown }>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const signal = { aborted: false };
    setProgress(0);
    inSlices(start(), { onProgress: setProgress, signal }).then(
      result => result !== null && setDone({ result, start }),
      // Thrown while rendering, so that the error screen shows.
      error =>
        setDone(() => {
          throw error;
        }),
    );
    return () => {
      signal.aborted = true;
    };
  }, [start]);

  return {
    result: done?.result,
    progress: done?.start === start ? null : progress,
  };
};
