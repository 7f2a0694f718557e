import { mean, median } from 'simple-statistics';

import type { LifeEvent } from '../entities/event';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { totalPerDay } from './eventCost';
import {
  type CostedEvent,
  costedEvents,
  isComparable,
  isCostKnown,
  lengthOfEvent,
} from './events';
import { typicalTotal } from './grounds';
import type { Counting } from './query';

/** An event among the others of its kind that are over and have costs. */
export type PeerComparison = {
  own: CostedEvent;
  /** Those whose whole cost is known, newest first. */
  others: CostedEvent[];
  /** How many more hold money with no rate. */
  unconverted: number;
  /** Of the others: the median cost a day, unless money with no rate could change it, the median length and the average rating. */
  typical: {
    perDay: number | null;
    approximate: boolean;
    days: number;
    rating: number | null;
  };
};

/** Null until it is over, its whole cost is known, and there is another like it. */
export const peerComparisonOf = (
  ledger: Ledger,
  viewer: Viewer,
  event: LifeEvent,
  counting: Counting,
): PeerComparison | null => {
  const peers = costedEvents(ledger, viewer, {
    ...counting,
    eventKind: event.kind,
  }).filter(isComparable);
  const own = peers.find(peer => peer.event.id === event.id);
  const rest = peers.filter(peer => peer !== own);
  const others = rest.filter(isCostKnown);
  if (!own || !isCostKnown(own) || others.length === 0) {
    return null;
  }
  const ratings = rest.flatMap(peer => peer.event.rating ?? []);
  return {
    own,
    others,
    unconverted: rest.length - others.length,
    typical: {
      perDay: typicalTotal(
        rest.map(peer => totalPerDay(peer.event, peer.cost)),
      ),
      approximate: rest.some(({ cost }) => cost.approximate),
      days: median(rest.map(peer => lengthOfEvent(peer.event))),
      rating: ratings.length > 0 ? mean(ratings) : null,
    },
  };
};
