import type { DayRange } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { GoalPeriod } from './history';
import { daysCounted } from './sum';

/** How a run of consecutive results went. */
export type ResultRun = { days: DayRange; met: number; of: number };

export type SuccessRate = {
  /** Oldest first. Each looks back from a later day, and the last from the latest result. */
  line: ResultRun[];
  /** The stretch before the last, where both are whole and no rate is missing from either. */
  before: ResultRun | null;
};

/** How many results a point looks back on: more in a long life, so that none falls between two points. */
const LOOK_BACKS = {
  day: [30, 90, 365],
  week: [12, 26, 52],
  month: [6, 12],
  year: [3],
  once: [1],
};
const MOST_POINTS = 18;

/** Fewer results than this make no share worth drawing. */
export const LEAST_RESULTS = 3;

/** How well a goal is being kept: the share met of the latest results, as it has moved. */
export const successRateOf = (
  goal: Goal,
  periods: readonly GoalPeriod[],
): SuccessRate => {
  const results = periods.filter(
    ({ outcome }) => outcome === 'met' || outcome === 'missed',
  );
  const stride = Math.ceil(results.length / MOST_POINTS);
  const length =
    LOOK_BACKS[goal.period].find(each => each >= 1.5 * stride) ?? 2 * stride;
  const upTo = (count: number): ResultRun => {
    const some = results.slice(Math.max(0, count - length), count);
    const met = some.filter(({ outcome }) => outcome === 'met').length;
    return { days: daysCounted(some), met, of: some.length };
  };
  const line: ResultRun[] = [];
  for (let count = results.length; count >= LEAST_RESULTS; count -= stride) {
    line.unshift(upTo(count));
  }
  const before =
    results.length >= 2 * length ? upTo(results.length - length) : null;
  const lacksRate = periods.some(
    ({ outcome, range }) =>
      outcome === 'noRate' && before && range.to >= before.days.from,
  );
  return { line, before: lacksRate ? null : before };
};
