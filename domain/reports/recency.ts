import { dayNumber } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { type FacetValue, groupByFacet, spanOf } from './events';
import { typicalOf } from './grounds';
import { pastEvents } from './records';

/** Fewer gaps than this show no habit. */
const LEAST_GAPS = 3;

export type Recency = FacetValue & {
  last: LifeEvent;
  /** Since the last one ended: 0 while it lasts. */
  daysSince: number;
  /** The median of the days from one's end to the next one's start. */
  usualGap: number | null;
};

/** Time since the last event of each kind or tag, most frequent first. */
export const recencyOf = (
  ledger: Ledger,
  viewer: Viewer,
  by: 'kind' | 'tag',
): Recency[] =>
  groupByFacet(
    pastEvents(ledger, viewer, {}).map(event => ({ event })),
    { by },
  ).map(({ members, ...value }) => {
    const gaps: number[] = [];
    let last = members[members.length - 1].event;
    for (const { event } of members.reverse()) {
      const [start, end] = spanOf(event);
      const reached = spanOf(last)[1];
      if (start > reached) {
        gaps.push(start - reached);
      }
      last = end >= reached ? event : last;
    }
    return {
      ...value,
      last,
      daysSince: Math.max(0, dayNumber(viewer.today) - spanOf(last)[1]),
      usualGap: gaps.length < LEAST_GAPS ? null : typicalOf(gaps),
    };
  });
