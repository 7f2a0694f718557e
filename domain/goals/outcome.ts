/**
 * `noData`: a spending period with no cost of any kind. `partial`: not met, but the goal
 * covered only part of the period. `paused`: the goal was in the archive throughout.
 */
export type Outcome =
  'met' | 'missed' | 'open' | 'noData' | 'partial' | 'paused';

export type Facts = {
  target: number;
  value: number;
  /** The part of `value` that dates from days in the archive. */
  whilePaused: number;
  hasEnded: boolean;
  hasCosts: boolean;
  /** The goal began after the period did. */
  startedLate: boolean;
  /** The goal ended before the period did, or spent some of it in the archive. */
  interrupted: boolean;
  /** The goal went into the archive during the period and is still there. */
  abandoned: boolean;
};

export const outcomeOfMinimum = (facts: Facts): Outcome => {
  if (facts.value >= facts.target) {
    return 'met';
  }
  if (facts.abandoned) {
    return 'partial';
  }
  if (!facts.hasEnded) {
    return 'open';
  }
  return facts.startedLate || facts.interrupted ? 'partial' : 'missed';
};

export const outcomeOfLimit = (facts: Facts): Outcome => {
  if (facts.value > facts.target) {
    const isExcused =
      facts.startedLate || facts.value - facts.whilePaused <= facts.target;
    return isExcused ? 'partial' : 'missed';
  }
  if (facts.abandoned) {
    return 'partial';
  }
  if (!facts.hasEnded) {
    return 'open';
  }
  return facts.hasCosts ? 'met' : 'noData';
};
