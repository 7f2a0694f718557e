import type { Outcome } from './outcome';

export type TrackRecord = {
  current: number;
  best: number;
  met: number;
  missed: number;
  /** Met periods among the decided ones, from 0 to 1; null until one is decided. */
  share: number | null;
};

/** Only a met period adds to a streak, and only a missed one breaks it. */
export const trackRecordOf = (
  periods: readonly { outcome: Outcome }[],
): TrackRecord => {
  let current = 0;
  let best = 0;
  let met = 0;
  let missed = 0;
  for (const { outcome } of periods) {
    if (outcome === 'met') {
      met += 1;
      current += 1;
      best = Math.max(best, current);
    } else if (outcome === 'missed') {
      missed += 1;
      current = 0;
    }
  }
  const decided = met + missed;
  return { current, best, met, missed, share: decided ? met / decided : null };
};
