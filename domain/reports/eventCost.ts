import {
  addDays,
  type DayRange,
  lengthOf,
  monthsOf,
  oneDay,
  overlap,
} from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { daysOfEvent, hasEnded } from '../events/list';
import { costsByEvent } from '../ledger/links';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Total } from '../money/total';
import { columnsOver } from './columns';
import {
  costedEvents,
  isComparable,
  isCostKnown,
  lengthOfEvent,
} from './events';
import { leastOf, mostOf, typicalTotal } from './grounds';
import { ALL_TIME, daysOf } from './period';
import type { Conditions, Counting } from './query';
import { eventTotal, type Spending, spendingOf } from './spending';

const MOST_DAYS = 45;

/** What fell on some of an event's days, or before or after them. */
export type EventSlice = Spending & { range: DayRange };

export const PHASES = ['before', 'during', 'after'] as const;

type CostRank = {
  /** 1 is the dearest. */
  rank: number;
  /** This event and the others of its kind that are over and have costs. */
  count: number;
  /** The median of the others. */
  typical: number;
};

const slicerOf =
  (ledger: Ledger, viewer: Viewer, query: Conditions) =>
  (range: DayRange): EventSlice => ({
    ...spendingOf(ledger, viewer, { ...query, range }),
    range,
  });

/** What was paid before an event, during it and after it. They add up to its total. */
export const phasesOf = (
  ledger: Ledger,
  viewer: Viewer,
  event: LifeEvent,
  counting: Counting,
): Record<(typeof PHASES)[number], EventSlice> => {
  const days = daysOfEvent(event);
  const slice = slicerOf(ledger, viewer, { ...counting, eventId: event.id });
  return {
    before: slice({ from: ALL_TIME.from, to: addDays(days.from, -1) }),
    during: slice(days),
    after: slice({ from: addDays(days.to, 1), to: ALL_TIME.to }),
  };
};

/** An event's days, one by one. A long event goes by months or years. */
export const slicesOf = (
  ledger: Ledger,
  viewer: Viewer,
  event: LifeEvent,
  counting: Counting,
): (EventSlice & { when: 'day' | 'month' | 'years' })[] => {
  const days = daysOfEvent(event);
  const slice = slicerOf(ledger, viewer, { ...counting, eventId: event.id });
  return lengthOf(days) <= MOST_DAYS
    ? daysOf(days).map(day => ({ ...slice(oneDay(day)), when: 'day' }))
    : columnsOver(monthsOf(days)).map(({ months, range }) => ({
        ...slice(overlap(range, days) as DayRange),
        when: months.length > 1 ? 'years' : 'month',
      }));
};

export const costPerDay = (event: LifeEvent, amount: number): number =>
  Math.round(amount / lengthOfEvent(event));

/** Each currency of an event's total, for one of its days. */
export const totalPerDay = (event: LifeEvent, total: Total): Total => ({
  ...total,
  amount: costPerDay(event, total.amount),
  leftOut: total.leftOut.map(money => ({
    ...money,
    amount: costPerDay(event, money.amount),
  })),
});

/** Null until it is over and there is another to compare it with, or if money with no rate could change the answer. */
export const costRankOf = (
  ledger: Ledger,
  viewer: Viewer,
  event: LifeEvent,
  counting: Counting,
): CostRank | null => {
  const own = eventTotal(ledger, viewer, event, counting);
  const others = costedEvents(ledger, viewer, {
    ...counting,
    eventKind: event.kind,
  })
    .filter(other => other.event.id !== event.id && isComparable(other))
    .map(({ cost }) => cost);
  const typical = typicalTotal(others);
  const dearer = others.filter(cost => leastOf(cost) > own.amount);
  if (
    event.household ||
    !isCostKnown({ event, cost: own, isOver: hasEnded(event, viewer) }) ||
    typical === null ||
    others.filter(cost => mostOf(cost) > own.amount).length > dearer.length
  ) {
    return null;
  }
  return { rank: dearer.length + 1, count: others.length + 1, typical };
};

/** The currencies that an event was paid in, other than `home`. */
export const foreignCurrencies = (
  ledger: Ledger,
  event: LifeEvent,
  home: string,
): string[] =>
  [
    ...new Set(
      costsByEvent(ledger.costs)
        .get(event.id)
        ?.map(cost => cost.currency),
    ),
  ]
    .filter(currency => currency !== home)
    .sort();
