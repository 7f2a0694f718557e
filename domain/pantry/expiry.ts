import { remember } from '../remember';
import { alphabetically } from '../alphabet';
import { addDays, type Day, daysBetween } from '../dates/days';
import type { ExpiryItem } from '../entities/pantry';
import { type Ledger, recordsIn } from '../ledger/table';
import { ALL_TIME } from '../reports/period';

const SOON_DAYS = 3;

type Items = Ledger['expiry-items'];

type Urgency = 'past' | 'soon' | 'later';

const byDate = (a: ExpiryItem, b: ExpiryItem): number =>
  daysBetween(b.expiresOn, a.expiresOn) || alphabetically(a.name, b.name);

/** An item is still good on its expiry day. */
export const urgencyOf = (expiresOn: Day, today: Day): Urgency => {
  if (expiresOn < today) {
    return 'past';
  }
  return daysBetween(today, expiresOn) <= SOON_DAYS ? 'soon' : 'later';
};

/** Soonest first. */
export const activeItems = remember((items: Items): ExpiryItem[] =>
  recordsIn(items, { kinds: ['open'] }).sort(byDate),
);

/** Used and discarded items, latest first. */
export const finishedItems = remember((items: Items): ExpiryItem[] =>
  recordsIn(items, { kinds: [''] })
    .sort(byDate)
    .reverse(),
);

/** Active items that expire within three days or already have, soonest first. */
export const expiringSoon = (items: Items, today: Day): ExpiryItem[] => {
  const range = { ...ALL_TIME, to: addDays(today, SOON_DAYS) };
  return recordsIn(items, { range, kinds: ['open'] })
    .filter(item => urgencyOf(item.expiresOn, today) !== 'later')
    .sort(byDate);
};

/** Today plus the shelf life; without one, the date is the user's to enter. */
export const expiryFrom = (
  shelfLifeDays: number | null | undefined,
  today: Day,
): Day | undefined =>
  typeof shelfLifeDays === 'number' ? addDays(today, shelfLifeDays) : undefined;
