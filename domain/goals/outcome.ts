import { leastOf, mostOf } from '../reports/grounds';

/**
 * `noData`: a spending period with no cost of any kind. `noRate`: money with no rate could
 * decide it. `partial`: undecided, as the goal covered only part of the period. `skipped`:
 * short only by days on which its routine was skipped. `paused`: in the archive throughout.
 */
export type GoalOutcome =
  | 'met'
  | 'missed'
  | 'open'
  | 'noData'
  | 'noRate'
  | 'partial'
  | 'skipped'
  | 'paused';

type Facts = {
  target: number;
  value: number;
  hasEnded: boolean;
  /** The goal began after the period did. */
  startedLate: boolean;
  /** The goal ended before the period did. */
  endedEarly: boolean;
  /** Some of the period was spent in the archive. */
  interrupted: boolean;
  /** The goal went into the archive during the period and is still there. */
  abandoned: boolean;
};

/** `skipped` counts a routine's skipped days, where it left no other day of the period undone. */
export const outcomeOfMinimum = (
  facts: Facts,
  skipped: number,
): GoalOutcome => {
  if (facts.value >= facts.target) {
    return 'met';
  }
  if (facts.value + skipped >= facts.target) {
    return 'skipped';
  }
  if (!facts.hasEnded) {
    return facts.abandoned ? 'partial' : 'open';
  }
  return facts.startedLate || facts.endedEarly || facts.interrupted
    ? 'partial'
    : 'missed';
};

/** Whether money with no rate could put a value on the other side of its limit. */
export const couldOverturn = (
  { value, target }: Pick<Facts, 'value' | 'target'>,
  leftOut: readonly { amount: number }[],
): boolean =>
  leastOf({ amount: value, leftOut }) <= target &&
  mostOf({ amount: value, leftOut }) > target;

export const outcomeOfLimit = (
  facts: Facts,
  hasCosts: boolean,
  leftOut: readonly { amount: number }[],
): GoalOutcome => {
  const isUnsure = couldOverturn(facts, leftOut);
  if (facts.value > facts.target && !isUnsure) {
    return facts.startedLate ? 'partial' : 'missed';
  }
  if (!facts.hasEnded && !facts.abandoned) {
    return 'open';
  }
  if (facts.interrupted) {
    return 'partial';
  }
  if (isUnsure) {
    return 'noRate';
  }
  return hasCosts ? 'met' : 'noData';
};
