import type { DayRange } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { GoalPeriod } from './history';
import { daysCounted } from './sum';

/** How a run of consecutive results went. */
export type Stretch = { days: DayRange; met: number; of: number };

export type Keeping = {
  /** Oldest first. Each looks back from a later day, and the last from the latest result. */
  line: Stretch[];
  /** The stretch before the last, where both are whole and no rate is missing from either. */
  before: Stretch | null;
};

/** How many results a point looks back on. */
const LOOK_BACK = { day: 30, week: 12, month: 6, year: 3, once: 1 };
const MOST_POINTS = 24;

/** Fewer results than this make no share worth drawing. */
export const LEAST_RESULTS = 3;

/** How well a goal is being kept: the share met of the latest results, as it has moved. */
export const keepingOf = (
  goal: Goal,
  periods: readonly GoalPeriod[],
): Keeping => {
  const results = periods.filter(
    ({ outcome }) => outcome === 'met' || outcome === 'missed',
  );
  const length = LOOK_BACK[goal.period];
  const upTo = (count: number): Stretch => {
    const some = results.slice(Math.max(0, count - length), count);
    const met = some.filter(({ outcome }) => outcome === 'met').length;
    return { days: daysCounted(some), met, of: some.length };
  };
  const stride = Math.ceil(results.length / MOST_POINTS);
  const line: Stretch[] = [];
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
