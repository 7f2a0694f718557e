import { addDays, type Day, daysBetween, lengthOf } from '../dates/days';
import type { Goal } from '../entities/goal';
import { tidy } from './counting';
import type { GoalPeriod } from './history';
import { NO_END } from './periods';

export type Standing = 'reached' | 'over' | 'onPace' | 'offPace' | 'unpaced';

export type Pace = {
  standing: Standing;
  /** What is still to do or to spend; negative past the target. */
  left: number;
  /** Today included; null with no end date. */
  daysLeft: number | null;
  /** `left`, spread over those days. */
  perDay: number | null;
  /** The share of the period gone by the end of today, where it has several days and an end. */
  elapsed: number | null;
  /** For a one-off goal: when it gets there, going on as it has so far. */
  likelyOn: Day | null;
};

const likelyFinish = (period: GoalPeriod, left: number): Day | null => {
  const today = period.counted.to;
  const days = Math.ceil((left * lengthOf(period.counted)) / period.value);
  return period.value > 0 && left > 0 && days < daysBetween(today, NO_END)
    ? addDays(today, days)
    : null;
};

const standingOf = (goal: Goal, period: GoalPeriod): Standing => {
  const { range, counted, target, value } = period;
  if (goal.kind === 'spend' ? value > target : value >= target) {
    return goal.kind === 'spend' ? 'over' : 'reached';
  }
  if (range.to === NO_END || range.from === range.to) {
    return 'unpaced';
  }
  const due = (days: number): number => (target * days) / lengthOf(range);
  if (goal.kind === 'spend') {
    return value <= due(lengthOf(counted)) ? 'onPace' : 'offPace';
  }
  // Today is not over, and half an event is never owed.
  const owed = due(lengthOf(counted) - 1);
  const isBehind = value < (goal.kind === 'checkIn' ? owed : Math.floor(owed));
  return isBehind ? 'offPace' : 'onPace';
};

/** How the current period stands against an even pace through its days. */
export const paceOf = (goal: Goal, period: GoalPeriod): Pace => {
  const { range, counted } = period;
  const left = tidy(period.target - period.value);
  const daysLeft =
    range.to === NO_END ? null : daysBetween(counted.to, range.to) + 1;
  const isPaced = daysLeft !== null && range.from !== range.to;
  const isProject = goal.period === 'once' && goal.kind !== 'spend';
  return {
    standing: standingOf(goal, period),
    left,
    daysLeft,
    perDay: daysLeft !== null && left > 0 ? left / daysLeft : null,
    elapsed: isPaced ? lengthOf(counted) / lengthOf(range) : null,
    likelyOn: isProject ? likelyFinish(period, left) : null,
  };
};
