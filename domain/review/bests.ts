import { addDays, type DayRange } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Goal } from '../entities/goal';
import type { GoalPeriod } from '../goals/history';
import { trackRecordOf } from '../goals/streaks';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { addTo, spendingOf } from '../reports/spending';
import { eventsBefore } from './events';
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

const keyLength = ({ unit }: ReviewPeriod): number => (unit === 'year' ? 4 : 7);

const most = (values: Iterable<number>): number =>
  [...values].reduce((a, b) => Math.max(a, b), 0);

/** The period in which logging began is left out: it was not logged whole. */
export const spendingBest = (
  ledger: Ledger,
  viewer: Viewer,
  period: ReviewPeriod,
  range: DayRange,
  { spent, firstCostOn }: SpendingStory,
): Best[] => {
  if (
    isUnfinished(period, viewer.today) ||
    spent.leftOut.length > 0 ||
    spent.currency !== viewer.currency
  ) {
    return [];
  }
  const earlier = new Map<string, number>();
  spendingOf(ledger, viewer, {
    range: { from: firstCostOn, to: addDays(range.from, -1) },
  }).byMonth.forEach((amount, month) =>
    addTo(earlier, month.slice(0, keyLength(period)), amount),
  );
  earlier.delete(firstCostOn.slice(0, keyLength(period)));
  return earlier.size >= LEAST_EARLIER[period.unit] &&
    [...earlier.values()].every(amount => spent.amount < amount)
    ? [{ kind: 'leastSpent' }]
    : [];
};

export const eventBest = (
  ledger: Ledger,
  period: ReviewPeriod,
  range: DayRange,
  count: number,
): Best[] => {
  const earlier = new Map<string, number>();
  eventsBefore(ledger, range).forEach((event: LifeEvent) =>
    addTo(earlier, event.startAt.slice(0, keyLength(period)), 1),
  );
  return earlier.size >= LEAST_EARLIER[period.unit] &&
    count > most(earlier.values())
    ? [{ kind: 'mostEvents', count }]
    : [];
};

export const goalBests = ({ goal, before, during }: GoalPast): Best[] => {
  const bests: Best[] = [];
  const count = trackRecordOf([...before, ...during]).best;
  if (count >= LEAST_STREAK && count > trackRecordOf(before).best) {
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
