import { noteKey } from '../costs/notes';
import { periodOf } from '../costs/prorate';
import { newestFirst } from '../costs/recent';
import { repeatOf } from '../costs/suggest';
import { addDays, daysBetween, isWithin } from '../dates/days';
import type { Draft } from '../entities';
import type { Cost } from '../entities/cost';
import { daysOfEvent, tripOn } from '../events/list';
import { groupBy } from '../group';
import { eventOf } from '../ledger/links';
import { type Ledger, summarize } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Couple } from '../sharing/household';

const DAYS_BACK = 60;
const MOST = 8;
/** Two payments further apart than this are a bill or a coincidence, not a habit. */
const LONGEST_GAP = 21;

const alike = summarize((costs: readonly Cost[]) =>
  groupBy(
    costs.filter(cost => !cost.refund && !cost.repeatingId && !periodOf(cost)),
    cost =>
      `${cost.amount} ${cost.currency} ${noteKey(cost) || `\n${cost.category}`}`,
  ),
);

const isHabit = (newest: readonly Cost[]): boolean =>
  newest.some(
    (cost, index) =>
      index > 0 &&
      daysBetween(cost.date, newest[index - 1].date) <= LONGEST_GAP,
  );

/**
 * The latest of each cost that the user has lately repeated at one price, most repeated first
 * and those of an event under way before the rest. Today's costs do not change the order, so
 * that nothing moves under the thumb.
 */
export const usualCosts = (
  ledger: Ledger,
  { userId, today }: Viewer,
): Cost[] => {
  const range = { from: addDays(today, -DAYS_BACK), to: today };
  const isRepeatable = (cost: Cost): boolean => {
    const event = eventOf(ledger, cost);
    return (
      cost.ownerId === userId &&
      isWithin(cost.date, range) &&
      (!event || event.household || isWithin(today, daysOfEvent(event)))
    );
  };
  const groups = new Map<string, readonly Cost[]>();
  for (const month of alike(ledger.costs, { range })) {
    month.forEach((costs, key) =>
      groups.set(key, groups.get(key)?.concat(costs) ?? costs),
    );
  }
  return [...groups]
    .filter(([, costs]) => costs.length > 1)
    .map(([key, costs]) => ({
      key,
      costs: costs.filter(isRepeatable).sort(newestFirst),
    }))
    .filter(({ costs }) => isHabit(costs))
    .map(({ key, costs }) => {
      const earlier = costs.filter(({ date }) => date < today);
      const isOfTrip = eventOf(ledger, earlier[0] ?? costs[0])?.kind === 'trip';
      return { key, latest: costs[0], count: earlier.length, isOfTrip };
    })
    .sort(
      (a, b) =>
        Number(b.isOfTrip) - Number(a.isOfTrip) ||
        b.count - a.count ||
        (a.key < b.key ? -1 : 1),
    )
    .slice(0, MOST)
    .map(({ latest }) => latest);
};

/** The same cost today. During a trip it is part of the trip, unless it belongs elsewhere. */
export const usualCostToday = (
  ledger: Ledger,
  viewer: Viewer,
  couple: Couple,
  cost: Cost,
): Draft<'costs'> => {
  const again = repeatOf(ledger, viewer, couple, cost);
  const trip = tripOn(ledger.events, viewer.today);
  return {
    ...again,
    date: viewer.today,
    eventId: again.eventId ?? trip?.id ?? null,
  } as Draft<'costs'>;
};
