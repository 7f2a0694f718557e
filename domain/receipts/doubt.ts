import { isFarOff } from '../costs/suggest';
import { type Day, daysBetween } from '../dates/days';
import { dayFrom, usualOrder } from './date';
import type { ReceiptHints } from './draft';

/** A receipt this new is taken as read, whatever else its date could mean. */
const RECENT_DAYS = 7;

export type DateDoubt =
  | { reason: 'toCome' | 'longAgo' }
  /** `other` has the day and month the other way round. */
  | { reason: 'ambiguous'; other: Day };

/** Why a date that was read from a receipt may be wrong. */
export const doubtAboutDate = (
  date: Day,
  hints: ReceiptHints,
): DateDoubt | null => {
  const [year, month, dayOfMonth] = date.split('-');
  const other = usualOrder(hints) !== 'ymd' && dayFrom(year, dayOfMonth, month);
  const age = daysBetween(date, hints.today);
  if (age >= 0 && age <= RECENT_DAYS) {
    return null;
  }
  if (age > 0 && isFarOff(date, hints.today)) {
    return { reason: 'longAgo' };
  }
  if (other && other !== date && other <= hints.today) {
    return { reason: 'ambiguous', other };
  }
  return age < 0 ? { reason: 'toCome' } : null;
};
