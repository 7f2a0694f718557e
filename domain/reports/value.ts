import { type CostedEvent, isCostKnown } from './events';

type RatedEvent = CostedEvent & { rating: number };

const LIKED = 4;

/** The events that have both a rating and a known cost. */
export const ratedEvents = (events: readonly CostedEvent[]): RatedEvent[] =>
  events.flatMap(costed =>
    costed.event.rating !== null && isCostKnown(costed)
      ? [{ ...costed, rating: costed.event.rating }]
      : [],
  );

/**
 * The liked events, by least cost per star, so that a cheap letdown never wins.
 * With none rated four or more, the best rated stand in.
 */
export const bestValue = (events: readonly RatedEvent[]): RatedEvent[] => {
  const best = events.reduce((most, { rating }) => Math.max(most, rating), 0);
  return events
    .filter(({ rating }) => rating >= Math.min(LIKED, best))
    .sort(
      (a, b) =>
        a.cost.amount / a.rating - b.cost.amount / b.rating ||
        b.rating - a.rating,
    );
};
