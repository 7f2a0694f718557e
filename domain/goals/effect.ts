import { periodOf } from '../costs/prorate';
import { dayOf, isWithin } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import type { Goal } from '../entities/goal';
import { allRecords, type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { pastEvents } from '../reports/records';
import { spendingOf } from '../reports/spending';
import { inCurrency } from './counting';
import { isBudget } from './dates';
import { type GoalPeriod, periodOn, periodQuery } from './history';

type Effect = { goal: Goal; period: GoalPeriod; isCurrent: boolean };

/** Lower comes first: news before routine, the present before the past, then the fullest. */
const rank = ({ goal, period, isCurrent }: Effect): number => {
  const fill = period.value / (period.target || 1);
  const isNews = goal.kind === 'spend' ? fill > 1 : fill === 1;
  return (isCurrent ? 0 : 4) + (isNews ? 0 : 2) - (fill > 1 ? 0 : fill);
};

/** The active goal that a saved record counted toward, or the most telling of several. */
export const effectOf = (
  ledger: Ledger,
  viewer: Viewer,
  saved: Cost | LifeEvent,
): Effect | null => {
  const isCost = 'amount' in saved;
  const dated = isCost ? saved.date : dayOf(saved.startAt);
  const spread = isCost && periodOf(saved);
  const day = spread && isWithin(viewer.today, spread) ? viewer.today : dated;

  const effects = allRecords(ledger.goals).flatMap(goal => {
    const period =
      !goal.archived &&
      goal.kind === (isCost ? 'spend' : 'events') &&
      // A budget's dates would read the costs of every event.
      !(isCost && isBudget(goal) && !saved.eventId) &&
      periodOn(ledger, goal, viewer, day);
    if (!period || period.outcome === 'paused') {
      return [];
    }
    const query = { ...periodQuery(goal, viewer, period), ids: [saved.id] };
    const counts = isCost
      ? spendingOf(ledger, viewer, query).amount !== 0
      : pastEvents(ledger, viewer, query).length > 0;
    const isCurrent = isWithin(viewer.today, period.range);
    return counts
      ? [{ goal: inCurrency(goal, viewer), period, isCurrent }]
      : [];
  });
  return effects.sort((a, b) => rank(a) - rank(b))[0] ?? null;
};
