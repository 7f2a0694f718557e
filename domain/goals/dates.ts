import { periodOf } from '../costs/prorate';
import { type Day, dayOf, earlierOf, laterOf, oneDay } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Goal } from '../entities/goal';
import { daysOfEvent } from '../events/list';
import { costsByEvent } from '../ledger/links';
import { allRecords, findRecord, type Ledger } from '../ledger/table';
import { ALL_TIME } from '../reports/period';
import { checkInsWithin } from './checkIn';

/** A budget is a one-off limit on one event. */
export const isBudget = ({ kind, period, filter }: Goal): boolean =>
  kind === 'spend' && period === 'once' && Boolean(filter.eventId);

/** The budget for all of an event's costs, if it has one. */
export const budgetGoalOf = (
  { goals }: Pick<Ledger, 'goals'>,
  event: LifeEvent,
): Goal | undefined =>
  allRecords(goals).find(
    goal =>
      isBudget(goal) &&
      !goal.archived &&
      !goal.filter.category &&
      goal.filter.eventId === event.id,
  );

/** What makes a goal an event's budget. */
export const budgetFor = (
  event: LifeEvent,
): Pick<Goal, 'kind' | 'period' | 'filter' | 'startsOn' | 'endsOn'> => ({
  kind: 'spend',
  period: 'once',
  filter: { eventId: event.id },
  startsOn: dayOf(event.startAt),
  endsOn: dayOf(event.endAt),
});

const budgetDays = (ledger: Ledger, { filter }: Goal): Day[] => {
  const event = findRecord(ledger.events, filter.eventId);
  const costs = costsByEvent(ledger.costs).get(filter.eventId ?? '') ?? [];
  return [
    ...(event ? [daysOfEvent(event)] : []),
    ...costs.map(cost => periodOf(cost) ?? oneDay(cost.date)),
  ].flatMap(({ from, to }) => [from, to]);
};

/**
 * A goal with the dates that its records need: an early check-in brings the start forward,
 * and a budget takes in a flight paid beforehand, a trip made longer and a bill that came after.
 * Never store it, so that correcting the record puts the goal back as it was.
 */
export const withDatesOfRecords = (ledger: Ledger, goal: Goal): Goal => {
  let { startsOn, endsOn } = goal;
  if (goal.kind === 'checkIn') {
    const before = { from: ALL_TIME.from, to: startsOn };
    for (const { date } of checkInsWithin(ledger, goal, before)) {
      startsOn = earlierOf(date, startsOn);
    }
  } else if (isBudget(goal)) {
    for (const day of budgetDays(ledger, goal)) {
      startsOn = earlierOf(day, startsOn);
      endsOn = endsOn && laterOf(day, endsOn);
    }
  }
  return { ...goal, startsOn, endsOn };
};
