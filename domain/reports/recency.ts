import { dayNumber } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Viewer } from '../ledger/viewer';
import { spanOf } from './events';
import { typicalOf } from './grounds';

/** Fewer gaps than this show no habit. */
const LEAST_GAPS = 2;

export type Gaps = {
  /** Since the last one ended: 0 while it lasts. */
  daysSince: number;
  /** The median of the days from one's end to the next one's start. */
  usualGap: number | null;
  longestGap: number | null;
};

export type Recency = Gaps & { last: LifeEvent };

/** The gaps between stretches of days, each given as its first and last day's number. */
export const gapsOf = (
  oldestFirst: readonly (readonly number[])[],
  { today }: Pick<Viewer, 'today'>,
): Gaps => {
  const gaps: number[] = [];
  let reached = oldestFirst[0]?.[1];
  for (const [start, end] of oldestFirst) {
    if (start > reached) {
      gaps.push(start - reached);
    }
    reached = Math.max(reached, end);
  }
  return {
    daysSince: Math.max(0, dayNumber(today) - reached),
    usualGap: gaps.length < LEAST_GAPS ? null : typicalOf(gaps),
    longestGap: gaps.length > 0 ? gaps.reduce((a, b) => Math.max(a, b)) : null,
  };
};

/** Time since the last of some events that have begun, and the gaps between them. */
export const recencyOf = (
  newestFirst: readonly LifeEvent[],
  viewer: Pick<Viewer, 'today'>,
): Recency | null =>
  newestFirst.length === 0
    ? null
    : {
        ...gapsOf(newestFirst.map(spanOf).reverse(), viewer),
        last: newestFirst.reduce((last, event) =>
          spanOf(event)[1] > spanOf(last)[1] ? event : last,
        ),
      };
