import type { Theme } from '@config/theme';

/** A rating has the same colour in every drawing. */
export const ratingColor = ({ ratings }: Theme, rating: number): string =>
  ratings[Math.min(ratings.length - 1, 5 - rating)];
