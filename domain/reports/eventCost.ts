import {
  addDays,
  type DayRange,
  lengthOf,
  monthsOf,
  overlap,
} from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { daysOfEvent, hasEnded } from '../events/list';
import { costsByEvent } from '../ledger/links';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { columnsOver } from './columns';
import { costedEvents, isComparable, isCostKnown } from './events';
import { leastOf, mostOf, typicalTotal } from './grounds';
import { daysOf, ALL_TIME } from './period';
import type { Counting } from './query';
import { hasMoney, type Total } from '../money/total';
import { eventTotal, spendingOf } from './spending';

const MOST_DAYS = 45;

/** What fell on one of an event's days, or before or after them. A long event goes by months or years. */
export type EventSlice = Total & {
  when: 'before' | 'day' | 'month' | 'years' | 'after';
  range: DayRange;
};

type Standing = {
  /** 1 is the dearest. */
  rank: number;
  /** This event and the others of its kind that are over and have costs. */
  count: number;
  /** The median of the others. */
  typical: number;
};

export const slicesOf = (
  ledger: Ledger,
  viewer: Viewer,
  event: LifeEvent,
  counting: Counting,
): EventSlice[] => {
  const days = daysOfEvent(event);
  const slice = (when: EventSlice['when'], range: DayRange): EventSlice => ({
    ...spendingOf(ledger, viewer, { ...counting, eventId: event.id, range }),
    when,
    range,
  });
  const during =
    lengthOf(days) <= MOST_DAYS
      ? daysOf(days).map(day => slice('day', { from: day, to: day }))
      : columnsOver(monthsOf(days)).map(({ months, range }) =>
          slice(
            months.length > 1 ? 'years' : 'month',
            overlap(range, days) as DayRange,
          ),
        );
  const before = slice('before', {
    from: ALL_TIME.from,
    to: addDays(days.from, -1),
  });
  const after = slice('after', { from: addDays(days.to, 1), to: ALL_TIME.to });
  return [before, ...during, after].filter(
    part => hasMoney(part) || (part !== before && part !== after),
  );
};

export const costPerDay = (event: LifeEvent, amount: number): number =>
  Math.round(amount / lengthOf(daysOfEvent(event)));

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
export const standingOf = (
  ledger: Ledger,
  viewer: Viewer,
  event: LifeEvent,
  counting: Counting,
): Standing | null => {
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
