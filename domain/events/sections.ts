import { monthOf } from '../dates/days';
import type { EventKind, LifeEvent } from '../entities/event';
import { groupBy } from '../group';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { isShared } from '../sharing/events';
import { predicatesOf, type TimelineFilter } from '../timeline/filter';
import { hasBegun, splitEvents } from './list';

/** Every condition given must hold. */
export type EventFilter = Pick<TimelineFilter, 'text' | 'projectId' | 'tag'> & {
  kind?: EventKind;
  rating?: 'best' | 'unrated';
  sharing?: 'shared' | 'unsettled';
};

/** The lowest rating that is among the best. */
export const GOOD_RATING = 4;

export type EventItem =
  | { type: 'event'; key: string; event: LifeEvent }
  | { type: 'ahead'; key: 'underWay' | 'upcoming' }
  | { type: 'year' | 'month'; key: string; events: LifeEvent[] };

const testOf = (
  ledger: Ledger,
  { kind, rating, sharing, ...rest }: EventFilter,
): ((event: LifeEvent) => boolean) => {
  const isFound = predicatesOf(ledger, rest).event;
  return event =>
    (!kind || event.kind === kind) &&
    (rating !== 'best' || (event.rating ?? 0) >= GOOD_RATING) &&
    (rating !== 'unrated' || event.rating === null) &&
    (!sharing || isShared(event)) &&
    (sharing !== 'unsettled' || !event.settled) &&
    Boolean(isFound?.(event));
};

const itemOf = (event: LifeEvent): EventItem => ({
  type: 'event',
  key: event.id,
  event,
});

/** The events that a filter finds: those under way and to come, then the rest under their years and months, latest first. */
export const eventItems = (
  ledger: Ledger,
  viewer: Viewer,
  filter: EventFilter,
): EventItem[] => {
  const isFound = testOf(ledger, filter);
  const { upcoming, past } = splitEvents(ledger.events, viewer);
  const items: EventItem[] = [];
  groupBy(upcoming.filter(isFound), event =>
    hasBegun(event, viewer) ? ('underWay' as const) : ('upcoming' as const),
  ).forEach((events, key) =>
    items.push({ type: 'ahead', key }, ...events.map(itemOf)),
  );
  const years = groupBy(past.filter(isFound), ({ startAt }) =>
    startAt.slice(0, 4),
  );
  years.forEach((ofYear, year) => {
    items.push({ type: 'year', key: year, events: ofYear });
    groupBy(ofYear, ({ startAt }) => monthOf(startAt)).forEach((events, key) =>
      items.push({ type: 'month', key, events }, ...events.map(itemOf)),
    );
  });
  return items;
};
