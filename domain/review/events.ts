import { addDays, type DayRange } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { type Ledger, recordsWithin } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import {
  type CostedEvent,
  figuresOf,
  groupByFacet,
  pastEvents,
} from '../reports/events';
import { labelsOf } from '../reports/match';
import { ALL_TIME } from '../reports/period';
import { eventTotal } from '../reports/spending';

export type EventStory = {
  count: number;
  days: number;
  rating: number | null;
  /** Of equals, the latest. */
  bestRated: LifeEvent | null;
  costliest: CostedEvent | null;
  /** Places with no earlier event, most visited first. */
  newPlaces: { place: string; ids: string[] }[];
};

const highest = <T>(
  items: readonly T[],
  scoreOf: (item: T) => number,
): T | null =>
  items.reduce<T | null>(
    (best, item) => (scoreOf(item) > (best ? scoreOf(best) : 0) ? item : best),
    null,
  );

export const eventsBefore = (ledger: Ledger, range: DayRange): LifeEvent[] =>
  recordsWithin(ledger, 'events', {
    from: ALL_TIME.from,
    to: addDays(range.from, -1),
  });

export const eventStory = (
  ledger: Ledger,
  viewer: Viewer,
  range: DayRange,
): EventStory | null => {
  const events = pastEvents(ledger, viewer, { range });
  if (events.length === 0) {
    return null;
  }
  const costed = events.map(event => ({
    event,
    cost: eventTotal(ledger, viewer, event),
  }));
  const { count, days, rating } = figuresOf(costed, viewer.currency);
  const known = new Set(
    eventsBefore(ledger, range).map(event => labelsOf(event).place),
  );
  const unknown = costed
    .filter(({ event }) => !known.has(labelsOf(event).place))
    .reverse();
  return {
    count,
    days,
    rating,
    bestRated: highest(events, event => event.rating ?? 0),
    costliest: highest(costed, ({ cost }) => cost.amount),
    newPlaces: groupByFacet(unknown, { by: 'place' }).map(
      ({ label, members }) => ({
        place: label,
        ids: members.map(({ event }) => event.id),
      }),
    ),
  };
};
