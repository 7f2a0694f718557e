import { lengthOf } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Goal } from '../entities/goal';
import { daysOfEvent } from '../events/list';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Money } from '../money/currency';
import type { Total } from '../money/total';
import { phasesOf } from '../reports/eventCost';
import { isWhole } from '../reports/grounds';
import { eventTotal } from '../reports/spending';
import { budgetGoalOf } from './dates';
import { targetNow } from './terms';

export type Budget = {
  goal: Goal;
  limit: Money;
  /** The viewer's share of all the event's costs, as the goal counts them. */
  spent: Total;
  /** Below zero when it is overspent. Null while money has no rate. */
  left: number | null;
  /** What is paid before and after leaves this much for each of its days. Null if nothing, or not known. */
  aDay: number | null;
};

/** The limit on all of an event's costs, if it has one. */
export const budgetOf = (
  ledger: Ledger,
  viewer: Viewer,
  event: LifeEvent,
): Budget | null => {
  const goal = budgetGoalOf(ledger, event);
  if (!goal) {
    return null;
  }
  const currency = goal.currency ?? viewer.currency;
  const amount = targetNow(goal, viewer);
  const spent = eventTotal(ledger, viewer, event, { currency });
  const { before, after } = phasesOf(ledger, viewer, event, { currency });
  const aDay = Math.floor(
    (amount - before.amount - after.amount) / lengthOf(daysOfEvent(event)),
  );
  return {
    goal,
    limit: { amount, currency },
    spent,
    left: isWhole(spent) ? amount - spent.amount : null,
    aDay: aDay > 0 && isWhole(before) && isWhole(after) ? aDay : null,
  };
};
