import { addDays, type DayRange } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { hasEnded } from '../events/list';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { type CostedEvent, figuresOf, groupByFacet } from '../reports/events';
import { largestOf } from '../reports/grounds';
import { labelsOf } from '../reports/match';
import { ALL_TIME } from '../reports/period';
import { eventsOf, pastEvents } from '../reports/records';
import { eventTotal } from '../reports/spending';

export type EventStory = {
  count: number;
  days: number;
  rating: number | null;
  /** Of equals, the latest. */
  bestRated: LifeEvent | null;
  /** Null if money with no rate could make it another. */
  costliest: CostedEvent | null;
  /** Places with no earlier event, most visited first. */
  newPlaces: { place: string; ids: string[] }[];
};

const eventsBefore = (ledger: Ledger, range: DayRange): LifeEvent[] =>
  eventsOf(ledger, {
    range: { from: ALL_TIME.from, to: addDays(range.from, -1) },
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
    isOver: hasEnded(event, viewer),
  }));
  const { count, days, rating } = figuresOf(costed, viewer, range);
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
    bestRated: events.reduce<LifeEvent | null>(
      (best, event) =>
        (event.rating ?? 0) > (best?.rating ?? 0) ? event : best,
      null,
    ),
    costliest: largestOf(costed, ({ cost }) => cost),
    newPlaces: groupByFacet(unknown, { by: 'place' }).map(
      ({ label, members }) => ({
        place: label,
        ids: members.map(({ event }) => event.id),
      }),
    ),
  };
};
