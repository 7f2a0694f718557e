import { mean } from 'simple-statistics';

import {
  addMonths,
  dayOf,
  type DayRange,
  monthNumber,
  monthOf,
  monthRange,
} from '../dates/days';
import { GOOD_RATING } from '../events/sections';
import { groupBy } from '../group';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { compare } from '../lists';
import type { Column } from '../reports/columns';
import { costPerDay } from '../reports/eventCost';
import {
  type CostedEvent,
  costedEvents,
  type EventFigures,
  eventsByMonth,
  type Facet,
  type FacetValue,
  figuresOf,
  groupByFacet,
} from '../reports/events';
import { isWhole } from '../reports/grounds';
import { ALL_TIME } from '../reports/period';
import type { Conditions } from '../reports/query';
import { type Recency, recencyOf } from '../reports/recency';
import { pastEvents } from '../reports/records';
import { columnsOfSpan, daysOfSpan, type Span } from './span';
import {
  type Halves,
  halvesOf,
  loggedMonths,
  type Monthly,
  monthlyOf,
} from './trend';

export type EventHistory = EventFigures & {
  range: DayRange;
  /** Newest first. */
  events: CostedEvent[];
  /** When the last was is told whatever the range. */
  recency: Recency | null;
  /** How many there are in a month. */
  monthly: Monthly | null;
  /** The ratings of the later half against the earlier. */
  liking: (Halves & { direction: 'rising' | 'falling' | 'steady' }) | null;
};

/** A smaller change of the average rating is called steady. */
const LEAST_STARS = 0.5;

const ratingsOf = (events: readonly CostedEvent[]): number[] =>
  events.flatMap(({ event }) => event.rating ?? []);

/** A subject's events in a span: how many, how often, and how well they were liked. */
export const eventHistoryOf = (
  ledger: Ledger,
  viewer: Viewer,
  conditions: Conditions,
  span: Span,
): EventHistory => {
  const range = daysOfSpan(span, viewer.today);
  const events = costedEvents(ledger, viewer, { ...conditions, range });
  const ever = pastEvents(ledger, viewer, conditions);
  const byMonth = eventsByMonth(ever);
  // Events of one moment go by their ratings, so that every device halves them alike.
  const halves = halvesOf(
    ratingsOf(
      [...events].sort(
        ({ event: a }, { event: b }) =>
          compare(a.startAt, b.startAt) || (a.rating ?? 0) - (b.rating ?? 0),
      ),
    ),
  );
  const change = halves ? halves.later - halves.earlier : 0;
  const way = change > 0 ? 'rising' : 'falling';
  const latest = recencyOf(ever, viewer);
  const { usualGap = null, longestGap = null } =
    recencyOf(
      events.map(({ event }) => event),
      viewer,
    ) ?? {};
  return {
    ...figuresOf(
      events,
      { ...viewer, currency: conditions.currency ?? viewer.currency },
      range,
    ),
    range,
    events,
    recency: latest && { ...latest, usualGap, longestGap },
    monthly:
      span.unit === 'month'
        ? null
        : monthlyOf(
            loggedMonths(
              ledger,
              viewer,
              columnsOfSpan(span, viewer.today, [...byMonth.keys()]),
            ),
            month => byMonth.get(month)?.length ?? 0,
          ),
    liking: halves && {
      ...halves,
      direction: Math.abs(change) < LEAST_STARS ? 'steady' : way,
    },
  };
};

/** The days over which the events are drawn: for an open range, from the first of them. */
export const drawnDays = ({ range, events }: EventHistory): DayRange =>
  range.from > ALL_TIME.from || events.length === 0
    ? range
    : { ...range, from: dayOf(events[events.length - 1].event.startAt) };

export type RatedColumn = Pick<Column, 'key' | 'range'> & {
  /** The rated events. */
  ids: string[];
  rating: number | null;
};

/** The average rating by month, quarter or year, whichever is the first to make few enough points. */
export const ratingsOverTime = (
  { events }: EventHistory,
  most: number,
): { months: number; columns: RatedColumn[] } => {
  const rated = events.filter(({ event }) => event.rating !== null);
  const numberOf = ({ event }: CostedEvent): number =>
    monthNumber(event.startAt);
  if (rated.length === 0) {
    return { months: 1, columns: [] };
  }
  const [first, last] = [rated[rated.length - 1], rated[0]].map(numberOf);
  const months = [1, 3, 6].find(each => (last - first) / each < most) ?? 12;
  const groups = groupBy(rated, each => Math.floor(numberOf(each) / months));
  const monthAt = (number: number): DayRange =>
    monthRange(addMonths('0000-01', number));
  const start = Math.floor(first / months);
  return {
    months,
    columns: Array.from(
      { length: Math.floor(last / months) - start + 1 },
      (_, index) => {
        const within = groups.get(start + index) ?? [];
        const { from } = monthAt((start + index) * months);
        return {
          key: monthOf(from),
          range: { from, to: monthAt((start + index + 1) * months - 1).to },
          ids: within.map(({ event }) => event.id),
          rating: within.length > 0 ? mean(ratingsOf(within)) : null,
        };
      },
    ),
  };
};

export type EventGroup = FacetValue &
  EventFigures & { members: CostedEvent[]; recency: Recency };

/** Where one more visit of three stars would leave the average, so that many good visits beat a single one. */
const likingOf = ({ members }: EventGroup): number | null => {
  const ratings = ratingsOf(members);
  return ratings.length > 0 ? mean([...ratings, 3]) : null;
};

/** What groups are ranked by. Null has no rank: it is unrated, or holds money with no rate. */
export const GROUP_ORDERS = {
  rating: likingOf,
  count: ({ count }) => count,
  days: ({ days }) => days,
  total: ({ total }) => (isWhole(total) ? total.amount : null),
  typical: ({ typical }) => typical,
  since: ({ recency: { daysSince, usualGap } }) =>
    usualGap && daysSince / usualGap,
} satisfies Record<string, (group: EventGroup) => number | null>;

export type GroupOrder = keyof typeof GROUP_ORDERS;

/** What single events are ranked by. They come newest first, and sorting is stable. */
export const EVENT_ORDERS = {
  cost: ({ cost }) => (isWhole(cost) ? cost.amount : null),
  perDay: ({ event, cost, isOver }) =>
    isWhole(cost) && isOver ? costPerDay(event, cost.amount) : null,
  rating: ({ event }) => event.rating,
  latest: () => 0,
} satisfies Record<string, (event: CostedEvent) => number | null>;

export type EventOrder = keyof typeof EVENT_ORDERS;

/** Largest first, and last those that have no rank. */
export const rankedBy = <Item>(
  items: readonly Item[],
  sizeOf: (item: Item) => number | null,
): Item[] =>
  items
    .map(item => ({ item, size: sizeOf(item) ?? -Number.MAX_VALUE }))
    .sort((a, b) => b.size - a.size)
    .map(({ item }) => item);

/** A history's events by kind, tag, place or detail, largest group first. */
export const groupsOf = (
  { events, range, total }: EventHistory,
  viewer: Viewer,
  facet: Facet,
): EventGroup[] =>
  groupByFacet(events, facet).map(group => ({
    ...group,
    ...figuresOf(group.members, { ...viewer, currency: total.currency }, range),
    recency: recencyOf(
      group.members.map(({ event }) => event),
      viewer,
    ) as Recency,
  }));

const MOST_FAVOURITES = 3;

/** The first places by rating, of those rated four stars or more. With one place there is no choice. */
export const favouritesOf = (
  history: EventHistory,
  viewer: Viewer,
): string[] => {
  const places = groupsOf(history, viewer, { by: 'place' });
  return rankedBy(places.length > 1 ? places : [], likingOf)
    .filter(({ rating }) => (rating ?? 0) >= GOOD_RATING)
    .slice(0, MOST_FAVOURITES)
    .map(({ label }) => label);
};
