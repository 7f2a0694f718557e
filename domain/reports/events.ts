import { remember } from '../remember';
import { mean } from 'simple-statistics';

import { dayNumber, type DayRange, type Month, monthOf } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import { daysOfEvent, hasEnded } from '../events/list';
import { groupBy } from '../group';
import { type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { isWhole, typicalTotal } from './grounds';
import { labelsOf } from './match';
import { ALL_TIME, upTo } from './period';
import type { Conditions } from './query';
import { pastEvents } from './records';
import { emptyTotal, hasMoney, sumTotals, type Total } from '../money/total';
import { totalsBy } from './spending';

/** An event with all that it cost, whenever that was paid. Until it is over, more may come. */
export type CostedEvent = { event: LifeEvent; cost: Total; isOver: boolean };

export type EventFigures = {
  count: number;
  /** The range's days so far with one of the events, each counted once. */
  days: number;
  /** The average of those that are rated. */
  rating: number | null;
  total: Total;
  /** The median of those that are over and have costs. */
  typical: number | null;
};

export type Facet =
  { by: 'kind' | 'tag' | 'place' } | { by: 'dimension'; key: string };

/** One value of a facet: its folded key, a spelling of it, and what selects its events. */
export type FacetValue = { key: string; label: string; conditions: Conditions };

/** Its first and last day, as day numbers. */
export const spanOf = remember((event: LifeEvent): [number, number] => {
  const { from, to } = daysOfEvent(event);
  return [dayNumber(from), dayNumber(to)];
});

export const lengthOfEvent = (event: LifeEvent): number => {
  const [first, last] = spanOf(event);
  return last - first + 1;
};

export const costedEvents = (
  ledger: Ledger,
  viewer: Viewer,
  { basis, currency = viewer.currency, ...query }: Conditions,
): CostedEvent[] => {
  const totals = totalsBy(
    ledger,
    viewer,
    { basis, currency, anyEvent: true },
    line => line.event,
  );
  const nothing = emptyTotal(currency);
  return pastEvents(ledger, viewer, query).map(event => ({
    event,
    cost: totals.get(event) ?? nothing,
    isOver: hasEnded(event, viewer),
  }));
};

/** It is over and has costs, so it belongs in a comparison of costs. */
export const isComparable = ({ cost, isOver }: CostedEvent): boolean =>
  isOver && hasMoney(cost);

/** It can be compared, and none of its cost is in a currency without a rate. */
export const isCostKnown = (costed: CostedEvent): boolean =>
  isComparable(costed) && isWhole(costed.cost);

const distinctDays = (
  newestFirst: readonly CostedEvent[],
  lastDay: number,
): number => {
  let days = 0;
  let reached = -Infinity;
  for (let index = newestFirst.length - 1; index >= 0; index -= 1) {
    const [first, end] = spanOf(newestFirst[index].event);
    const last = Math.min(end, lastDay);
    days += Math.max(0, last - Math.max(first - 1, reached));
    reached = Math.max(reached, last);
  }
  return days;
};

export const figuresOf = (
  newestFirst: readonly CostedEvent[],
  { today, currency }: Pick<Viewer, 'today' | 'currency'>,
  range: DayRange = ALL_TIME,
): EventFigures => {
  const ratings = newestFirst
    .map(({ event }) => event.rating)
    .filter(rating => rating !== null);
  return {
    count: newestFirst.length,
    days: distinctDays(newestFirst, dayNumber(upTo(range, today).to)),
    rating: ratings.length > 0 ? mean(ratings) : null,
    total: sumTotals(
      newestFirst.map(({ cost }) => cost),
      currency,
    ),
    typical: typicalTotal(
      newestFirst.filter(isComparable).map(({ cost }) => cost),
    ),
  };
};

const valuesOf = (event: LifeEvent, facet: Facet): FacetValue[] => {
  const { place, tags, dimensions } = labelsOf(event);
  switch (facet.by) {
    case 'kind':
      return [
        {
          key: event.kind,
          label: event.kind,
          conditions: { eventKind: event.kind },
        },
      ];
    case 'place':
      return [{ key: place, label: event.place.trim(), conditions: { place } }];
    case 'tag':
      return tags.map((tag, index) => ({
        key: tag,
        label: event.tags[index],
        conditions: { tag },
      }));
    case 'dimension':
      return dimensions.map((dimension, index) => ({
        key: dimension.key === facet.key ? dimension.value : '',
        label: event.dimensions[index].value.trim(),
        conditions: { dimension },
      }));
  }
};

/** Groups by a facet, largest group first. An event with two tags is in two groups. */
export const groupByFacet = <Member extends { event: LifeEvent }>(
  members: readonly Member[],
  facet: Facet,
): (FacetValue & { members: Member[] })[] =>
  Array.from(
    groupBy(
      members.flatMap(member =>
        valuesOf(member.event, facet).map(value => ({ member, value })),
      ),
      ({ value }) => value.key || null,
    ).values(),
    group => ({
      ...group[0].value,
      members: [...new Set(group.map(({ member }) => member))],
    }),
  ).sort((a, b) => b.members.length - a.members.length);

/** Events by the month in which they start. */
export const eventsByMonth = (
  events: readonly LifeEvent[],
): Map<Month, LifeEvent[]> => groupBy(events, event => monthOf(event.startAt));
