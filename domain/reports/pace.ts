import { plannedCosts } from '../costs/planned';
import { isRepeating } from '../costs/startRepeating';
import {
  addDays,
  type DayRange,
  daysInMonth,
  type Month,
  monthOf,
  monthRange,
} from '../dates/days';
import type { Cost } from '../entities/cost';
import { ledgerOf } from '../ledger/build';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Total } from '../money/total';
import { type Doubt, doubtAbout, isWhole, typicalOf } from './grounds';
import { type Change, changeOf, daysOf, upTo } from './period';
import type { Conditions } from './query';
import { spendingByDay, spendingOf } from './spending';

const USUAL_MONTHS = 6;
export const MONTHS_TO_PROJECT = 3;
/** A month this close to the usual one is not called unusual. */
const USUAL_MARGIN = 0.1;

type Subject = Omit<Conditions, 'range'>;

export type Pace = {
  /** Running totals by day of the month, up to today. */
  running: number[];
  /** The usual month's, for every day. Empty without one. */
  usual: number[];
  /** How many earlier months the usual one is the median of. */
  months: number;
  /** A rate went into this month or the usual one. */
  approximate: boolean;
  /** Why this month is not held against the usual one, or why there is none. */
  doubt: Doubt | null;
  /** The running total against the usual one on the same day. */
  standing: (Change & { verdict: 'above' | 'usual' | 'below' }) | null;
  /** Spent so far, plus what the remaining days usually cost or, if that is more, already hold. Repeating costs count as they are planned. */
  projection: number | null;
  /** The way to the projection by day, from today on. Empty without one. */
  course: (number | null)[];
};

type Earlier = { range: DayRange; spent: Total };

/** The last six months before `month` that are over and were really logged. None if they hold money with no rate. */
const earlierMonths = (
  ledger: Ledger,
  viewer: Viewer,
  month: Month,
  subject: Subject,
): { earlier: Earlier[]; doubt: Doubt | null } => {
  const earlier: Earlier[] = [];
  for (const each of monthsWithRecords(ledger.costs).reverse()) {
    const range = monthRange(each);
    if (each >= month || each >= monthOf(viewer.today)) {
      continue;
    }
    const spent = spendingOf(ledger, viewer, { ...subject, range });
    const doubt = doubtAbout(ledger, viewer, range, spent);
    if (doubt?.reason === 'noRate') {
      return { earlier: [], doubt };
    }
    if (!doubt && earlier.push({ range, spent }) === USUAL_MONTHS) {
      break;
    }
  }
  return { earlier, doubt: null };
};

/** The median of up to six logged months before `month`. */
export const usualMonth = (
  ledger: Ledger,
  viewer: Viewer,
  month: Month,
  subject: Subject,
): number | null =>
  typicalOf(
    earlierMonths(ledger, viewer, month, subject).earlier.map(
      ({ spent }) => spent.amount,
    ),
  );

const standingOf = (spent: number, usual: number): Pace['standing'] => {
  const change = changeOf(spent, usual);
  if (Math.abs(change.difference) <= usual * USUAL_MARGIN) {
    return { ...change, verdict: 'usual' };
  }
  return { ...change, verdict: spent > usual ? 'above' : 'below' };
};

export const paceOf = (
  ledger: Ledger,
  viewer: Viewer,
  month: Month,
  subject: Subject,
): Pace => {
  const length = daysInMonth(month);
  // Every month is fitted to this one's length, and ends on its whole total.
  const runningOf = (
    range: DayRange,
    isWanted?: (cost: Cost) => boolean,
    from: Ledger = ledger,
  ): number[] => {
    const byDay = spendingByDay(from, viewer, { ...subject, range }, isWanted);
    let sum = 0;
    const sums = daysOf(range).map(day => (sum += byDay.get(day) ?? 0));
    return Array.from({ length }, (_, index) =>
      index === length - 1 ? sum : (sums[index] ?? sum),
    );
  };
  const within = (range: DayRange): Total =>
    spendingOf(ledger, viewer, { ...subject, range });

  const whole = monthRange(month);
  const elapsed = daysOf(whole).filter(day => day <= viewer.today).length;
  const soFar = elapsed > 0 ? upTo(whole, viewer.today) : whole;
  const spent = within(soFar);
  const logged = runningOf(whole);
  const past = earlierMonths(ledger, viewer, month, subject);
  const doubt = doubtAbout(ledger, viewer, soFar, spent) ?? past.doubt;
  const earlier = past.earlier.map(({ range }) => runningOf(range));
  const usual = Array.from(
    { length: earlier.length > 0 ? length : 0 },
    (_, index) => typicalOf(earlier.map(sums => sums[index])) ?? 0,
  );
  const now = elapsed - 1;
  const rest = { ...whole, from: addDays(viewer.today, 1) };

  const courseOf = (): Pace['course'] => {
    const { costs } = ledgerOf({ costs: plannedCosts(ledger, rest) });
    const ahead = [ledger, { ...ledger, costs }];
    const query = { ...subject, range: rest };
    if (!ahead.every(each => isWhole(spendingOf(each, viewer, query)))) {
      return [];
    }
    const planned = runningOf(whole, undefined, ahead[1]);
    // What repeats is known, so only the rest is guessed from earlier months.
    const [others, ...othersBefore] = [
      whole,
      ...past.earlier.map(each => each.range),
    ].map(range => runningOf(range, cost => !isRepeating(ledger, cost)));
    return logged.map((sum, index) => {
      const since = (sums: number[]): number => sums[index] - sums[now];
      const guessed = (typicalOf(othersBefore.map(since)) ?? 0) - since(others);
      return index < now ? null : sum + planned[index] + Math.max(0, guessed);
    });
  };
  const projects =
    !doubt && elapsed < length && earlier.length >= MONTHS_TO_PROJECT;
  const course = projects ? courseOf() : [];
  return {
    running: logged.slice(0, elapsed),
    usual,
    months: earlier.length,
    approximate:
      spent.approximate || past.earlier.some(each => each.spent.approximate),
    doubt,
    standing:
      !doubt && earlier.length > 0 ? standingOf(logged[now], usual[now]) : null,
    projection: course[length - 1] ?? null,
    course,
  };
};
