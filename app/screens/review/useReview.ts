import { useMemo } from 'react';

import type { ReviewPeriod } from '@domain/review/periods';
import { pictureOf, type ReviewPicture } from '@domain/review/picture';
import { type Review, reviewOf } from '@domain/review/review';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

export const useReview = ({ unit, anchor }: ReviewPeriod): Review => {
  const ledger = useLedger();
  const viewer = useViewer();
  return useMemo(
    () => reviewOf(ledger, viewer, { unit, anchor }),
    [ledger, viewer, unit, anchor],
  );
};

export const usePicture = (review: Review): ReviewPicture => {
  const ledger = useLedger();
  const viewer = useViewer();
  return useMemo(
    () => pictureOf(ledger, viewer, review),
    [ledger, viewer, review],
  );
};
