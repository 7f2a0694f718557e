import { addDays, type Day, daysBetween, lengthOf } from '../dates/days';
import type { Goal } from '../entities/goal';
import { sumBy } from '../lists';
import { tidy } from './counting';
import { isBudget } from './dates';
import type { GoalPeriod } from './history';
import { couldOverturn } from './outcome';
import { NO_END } from './periods';

/**
 * `overLater`: what is logged for later days takes it over. `unpaced`: neither ahead nor behind
 * can be claimed. `noRate`: money with no rate could decide.
 */
type Standing =
  | 'reached'
  | 'over'
  | 'overLater'
  | 'onPace'
  | 'offPace'
  | 'unpaced'
  | 'noRate';

export type GoalPace = {
  standing: Standing;
  /** What is still to do or to spend; negative past the target. */
  left: number;
  /** Today included, or for a budget the event's days to come; null with no end date. */
  daysLeft: number | null;
  /** `left`, less what is logged or planned for later, spread over those days. */
  perDay: number | null;
  /** The share of the target that an even pace reaches by the end of today, allowing for what is logged for later. */
  evenShare: number | null;
  /** For a one-off goal: when it gets there, going on as it has so far. */
  likelyOn: Day | null;
};

/** Half an event is never owed, but most of one is. */
const MOST_OF_ONE = 0.75;

const likelyFinish = (period: GoalPeriod, left: number): Day | null => {
  const today = period.counted.to;
  const days = Math.ceil((left * lengthOf(period.counted)) / period.value);
  return period.value > 0 && left > 0 && days < daysBetween(today, NO_END)
    ? addDays(today, days)
    : null;
};

const leavesOut = ({ leftOut, ahead }: GoalPeriod): boolean =>
  leftOut.length > 0 || Boolean(ahead?.leftOut.length);

/** The days of a period that count, in all and up to today. */
const daysOf = ({ range, counted, paused }: GoalPeriod): [number, number] => {
  const idle = sumBy(paused, days => lengthOf(days));
  return [lengthOf(range) - idle, lengthOf(counted) - idle];
};

const standingOfLimit = (period: GoalPeriod, isPaced: boolean): Standing => {
  const { target, value, leftOut, ahead } = period;
  if (value > target && !couldOverturn(period, leftOut)) {
    return 'over';
  }
  if (leavesOut(period)) {
    return 'noRate';
  }
  const free = target - (ahead?.amount ?? 0);
  if (value > free) {
    return 'overLater';
  }
  if (!isPaced) {
    return 'unpaced';
  }
  const [all, gone] = daysOf(period);
  return value <= (free * gone) / all ? 'onPace' : 'offPace';
};

const standingOfMinimum = (
  goal: Goal,
  period: GoalPeriod,
  isPaced: boolean,
): Standing => {
  const { target, value } = period;
  if (value >= target) {
    return 'reached';
  }
  if (!isPaced || period.outcome === 'skipped') {
    return 'unpaced';
  }
  const [all, gone] = daysOf(period);
  // Today is not over, so only the days before it are owed.
  const owed = (target * (gone - 1)) / all;
  if (goal.kind === 'checkIn' ? value < owed : owed - value >= MOST_OF_ONE) {
    return 'offPace';
  }
  return value > 0 && value >= owed && gone < all ? 'onPace' : 'unpaced';
};

/** How the current period stands against an even pace through its days. */
export const goalPaceOf = (goal: Goal, period: GoalPeriod): GoalPace => {
  const { range, counted, ahead } = period;
  const left = tidy(period.target - period.value);
  const free = left - (ahead?.amount ?? 0);
  const waits = isBudget(goal) && goal.startsOn > counted.to;
  const daysLeft =
    range.to === NO_END
      ? null
      : lengthOf({ from: waits ? goal.startsOn : counted.to, to: range.to });
  const isPaced =
    daysLeft !== null && range.from !== range.to && !isBudget(goal);
  const isLimit = goal.kind === 'spend';
  const [all, gone] = daysOf(period);
  const spreadShare = Math.max(
    0,
    1 - (ahead?.amount ?? 0) / (period.target || 1),
  );
  return {
    standing: isLimit
      ? standingOfLimit(period, isPaced)
      : standingOfMinimum(goal, period, isPaced),
    left,
    daysLeft,
    perDay:
      daysLeft !== null && free > 0 && !leavesOut(period)
        ? free / daysLeft
        : null,
    evenShare: isPaced ? (gone / all) * spreadShare : null,
    likelyOn:
      goal.period === 'once' && !isLimit ? likelyFinish(period, left) : null,
  };
};
