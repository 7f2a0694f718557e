import { addMonths, type Day, type Month, monthOf } from '../dates/days';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import { type Period, rangeOf } from '../reports/period';

export const REVIEW_UNITS = ['month', 'year'] as const;

export type ReviewPeriod = Period & { unit: (typeof REVIEW_UNITS)[number] };

const LOGGED = ['costs', 'events', 'tasks', 'goal-entries'] as const;
const OFFERED_DAYS = 7;

/** The months in which anything is dated, open tasks aside. */
const loggedMonths = (ledger: Ledger): Month[] =>
  LOGGED.flatMap(entity =>
    monthsWithRecords(ledger[entity], { kinds: ['', 'event', 'spread'] }),
  );

/** `2026` or `2026-12`. */
export const reviewKey = ({ unit, anchor }: ReviewPeriod): string =>
  unit === 'year' ? anchor.slice(0, 4) : anchor;

/** Last month's review in a month's first week, and last year's in January. */
export const offeredReviews = (ledger: Ledger, today: Day): ReviewPeriod[] => {
  const anchor = addMonths(monthOf(today), -1);
  const months = loggedMonths(ledger);
  const offers: ReviewPeriod[] = [];
  if (Number(today.slice(8)) <= OFFERED_DAYS) {
    offers.push({ unit: 'month', anchor });
  }
  if (anchor.endsWith('-12')) {
    offers.push({ unit: 'year', anchor });
  }
  return offers.filter(period =>
    months.some(month => month.startsWith(reviewKey(period))),
  );
};

export const isUnfinished = (period: ReviewPeriod, today: Day): boolean =>
  rangeOf(period).to >= today;
