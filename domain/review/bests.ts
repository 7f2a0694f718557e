import type { DayRange, Month } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { GoalPeriod } from '../goals/history';
import { streakLengths, trackRecordOf } from '../goals/streaks';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { doubtAbout, leastOf } from '../reports/grounds';
import { rangeOf, shiftPeriod } from '../reports/period';
import { eventsOf } from '../reports/records';
import { spendingOf } from '../reports/spending';
import type { GoalPast } from './goals';
import { isUnfinished, type ReviewPeriod } from './periods';
import type { SpendingStory } from './spending';

/** Each beats everything before it, and needs a past worth beating. */
export type Best =
  | { kind: 'leastSpent' }
  | { kind: 'mostEvents'; count: number }
  | { kind: 'streak'; goal: Goal; count: number }
  | { kind: 'total'; goal: Goal; value: number };

const LEAST_EARLIER = { month: 3, year: 1 };
const LEAST_GOAL_PERIODS = 3;
const LEAST_STREAK = 3;

const most = (values: Iterable<number>): number =>
  [...values].reduce((a, b) => Math.max(a, b), 0);

/** The months or years from `first` up to the one reviewed. */
const rangesBefore = (
  period: ReviewPeriod,
  first: Month = period.anchor,
): DayRange[] => {
  const ranges: DayRange[] = [];
  for (
    let step = -1;
    rangeOf(shiftPeriod(period, step)).to > first;
    step -= 1
  ) {
    ranges.push(rangeOf(shiftPeriod(period, step)));
  }
  return ranges;
};

/** Cheaper than every earlier period that was really logged. */
export const spendingBest = (
  ledger: Ledger,
  viewer: Viewer,
  period: ReviewPeriod,
  { spent, range }: SpendingStory,
): Best[] => {
  if (
    isUnfinished(period, viewer.today) ||
    doubtAbout(ledger, viewer, range, spent)
  ) {
    return [];
  }
  const { currency } = spent;
  let beaten = 0;
  const [first] = monthsWithRecords(ledger.costs);
  for (const earlier of rangesBefore(period, first)) {
    if (!doubtAbout(ledger, viewer, earlier)) {
      const then = spendingOf(ledger, viewer, { range: earlier, currency });
      if (leastOf(then) <= spent.amount) {
        return [];
      }
      beaten += 1;
    }
  }
  return beaten >= LEAST_EARLIER[period.unit] ? [{ kind: 'leastSpent' }] : [];
};

/** The period of the first event is a past worth beating only if it was logged throughout. */
export const eventBest = (
  ledger: Ledger,
  viewer: Viewer,
  period: ReviewPeriod,
  count: number,
): Best[] => {
  const earlier = rangesBefore(period, monthsWithRecords(ledger.events)[0])
    .map(range => ({ range, count: eventsOf(ledger, { range }).length }))
    .filter(each => each.count > 0);
  const grounded = earlier.filter(
    ({ range }, index) =>
      index < earlier.length - 1 || !doubtAbout(ledger, viewer, range),
  );
  return grounded.length >= LEAST_EARLIER[period.unit] &&
    count > most(earlier.map(each => each.count))
    ? [{ kind: 'mostEvents', count }]
    : [];
};

export const goalBests = ({ goal, before, during }: GoalPast): Best[] => {
  const bests: Best[] = [];
  const { count, isLeast } = streakLengths([...before, ...during]).best;
  if (!isLeast && count >= LEAST_STREAK && count > trackRecordOf(before).best) {
    bests.push({ kind: 'streak', goal, count });
  }
  const top = (periods: GoalPeriod[]): number =>
    most(periods.map(({ value }) => value));
  if (
    goal.kind === 'checkIn' &&
    before.length >= LEAST_GOAL_PERIODS &&
    top(during) > top(before)
  ) {
    bests.push({ kind: 'total', goal, value: top(during) });
  }
  return bests;
};
