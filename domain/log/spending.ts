import {
  daysBetween,
  lengthOf,
  monthOf,
  monthRange,
  oneDay,
} from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Goal } from '../entities/goal';
import { daysOfEvent, tripOn } from '../events/list';
import { inCurrency } from '../goals/counting';
import { budgetGoalOf } from '../goals/dates';
import type { GoalPeriod } from '../goals/history';
import { goalsOf } from '../goals/overview';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Total } from '../money/total';
import { comparisonOf } from '../reports/comparison';
import { isWhole, typicalOf } from '../reports/grounds';
import { standingOf } from '../reports/pace';
import { rangeOf, upTo } from '../reports/period';
import type { Query } from '../reports/query';
import { eventTotal, spendingOf } from '../reports/spending';
import { type GoalProgress, progressOf } from './progress';

type Trip = {
  event: LifeEvent;
  /** Today is day `day` of `days`. */
  day: number;
  days: number;
  /** Of the budget. Negative once today has taken more than its part. */
  leftToday: number | null;
};

/** What leads Log: today's costs, beside those of the month or of the trip under way. */
export type SpendingNow = {
  today: Total;
  whole: Total;
  /** The monthly limit on all spending, or the trip's budget. */
  limit: GoalProgress | null;
  trip: Trip | null;
};

/** As the timeline counts a day: by what was paid on it. */
export const todaysCosts = ({ today }: Viewer): Query => ({
  of: 'costs',
  range: oneDay(today),
  onDate: true,
});

export const costsThisMonth = ({ today }: Viewer): Query => ({
  of: 'costs',
  range: upTo(monthRange(monthOf(today)), today),
});

const isMonthlyLimit = (goal: Goal, viewer: Viewer): boolean =>
  goal.kind === 'spend' &&
  goal.period === 'month' &&
  inCurrency(goal, viewer).currency === viewer.currency &&
  !Object.values(goal.filter).some(Boolean);

/** The limit that leads Log while no trip does. */
export const monthlyLimit = (
  ledger: Ledger,
  viewer: Viewer,
): GoalProgress | null =>
  goalsOf(ledger.goals)
    .filter(goal => isMonthlyLimit(goal, viewer))
    .flatMap(goal => progressOf(ledger, viewer, goal) ?? [])[0] ?? null;

/** An even part of what was free this morning, less what today has cost. Null if money with no rate could change it. */
const leftForToday = (period: GoalPeriod, daysLeft: number): number | null => {
  const { target, value, added, ahead, counted } = period;
  if (!isWhole(period) || (ahead && !isWhole(ahead))) {
    return null;
  }
  const today = added.find(({ day }) => day === counted.to)?.amount ?? 0;
  const free = target - (value - today) - (ahead?.amount ?? 0);
  return Math.floor(Math.max(0, free) / daysLeft) - today;
};

export const spendingNow = (ledger: Ledger, viewer: Viewer): SpendingNow => {
  const today = spendingOf(ledger, viewer, todaysCosts(viewer));
  const event = tripOn(ledger.events, viewer.today);
  if (!event) {
    const whole = spendingOf(ledger, viewer, costsThisMonth(viewer));
    return { today, whole, limit: monthlyLimit(ledger, viewer), trip: null };
  }
  const budget = budgetGoalOf(ledger, event);
  const limit = budget ? progressOf(ledger, viewer, budget) : null;
  const days = daysOfEvent(event);
  const daysLeft = daysBetween(viewer.today, days.to) + 1;
  return {
    today,
    whole: eventTotal(ledger, viewer, event),
    limit,
    trip: {
      event,
      day: daysBetween(days.from, viewer.today) + 1,
      days: lengthOf(days),
      leftToday: limit && leftForToday(limit.period, daysLeft),
    },
  };
};

export type UsualMonth = {
  whole: number;
  byToday: number;
  approximate: boolean;
  standing: ReturnType<typeof standingOf>;
};

/** Null where this month may not be held against a usual one. It reads six earlier months. */
export const usualMonthNow = (
  ledger: Ledger,
  viewer: Viewer,
): UsualMonth | null => {
  const month = { unit: 'month', anchor: monthOf(viewer.today) } as const;
  const { earlier, total } = comparisonOf(ledger, viewer, month, {}, 'usual');
  const wholes = earlier.map(({ period }) =>
    spendingOf(ledger, viewer, { range: rangeOf(period) }),
  );
  return (
    total && {
      whole: typicalOf(wholes.map(({ amount }) => amount)) ?? 0,
      byToday: total.was.amount,
      approximate: [total.now, ...wholes].some(each => each.approximate),
      standing: standingOf(total),
    }
  );
};
