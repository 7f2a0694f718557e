import type { Limit } from '../limits';

const WINDOW_MINUTES = 15;

/** A limit on wrong guesses of a password or a code. */
export const failedAttempts = (key: string, max: number): Limit => ({
  key,
  max,
  windowMs: WINDOW_MINUTES * 60_000,
  error: 'tooManyAttempts',
  message: `Too many failed attempts (${max} in ${WINDOW_MINUTES} minutes). Try again later`,
});
