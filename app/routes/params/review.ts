import type { ReviewPeriod } from '@domain/review/periods';

export type ReviewParams = {
  Review: { period: ReviewPeriod };
  ShareReview: { period: ReviewPeriod };
  Patterns: undefined;
  /** This month, unless a period is given. */
  Analyse: { period: ReviewPeriod } | undefined;
  Insight: { id: string };
};
