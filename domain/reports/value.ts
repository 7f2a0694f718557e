import type { CostedEvent } from './events';
import { isWhole, leastOf } from './grounds';

type RatedEvent = CostedEvent & { rating: number };

const LIKED = 4;

const withRating = (events: readonly CostedEvent[]): RatedEvent[] =>
  events.flatMap(costed =>
    costed.isOver && costed.event.rating !== null
      ? [{ ...costed, rating: costed.event.rating }]
      : [],
  );

/** The events that are over, with a rating and their whole cost. One with no costs was free. */
export const ratedEvents = (events: readonly CostedEvent[]): RatedEvent[] =>
  withRating(events).filter(({ cost }) => isWhole(cost));

/**
 * The events rated four or more, by least cost per star, so that a cheap letdown never wins.
 * The list stops where one with money that has no rate could come next.
 */
export const bestValue = (events: readonly CostedEvent[]): RatedEvent[] => {
  const perStar = ({ cost, rating }: RatedEvent): number =>
    leastOf(cost) / rating;
  const ranked = withRating(events)
    .filter(({ rating }) => rating >= LIKED)
    .sort(
      (a, b) =>
        perStar(a) - perStar(b) ||
        Number(isWhole(b.cost)) - Number(isWhole(a.cost)) ||
        b.rating - a.rating,
    );
  const unsure = ranked.findIndex(({ cost }) => !isWhole(cost));
  return unsure < 0 ? ranked : ranked.slice(0, unsure);
};
