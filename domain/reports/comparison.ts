import { type DayRange, monthOf } from '../dates/days';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { emptyTotal, sumTotals, type Total } from '../money/total';
import { type Doubt, doubtAbout, isWhole, typicalOf } from './grounds';
import {
  type Change,
  changeOf,
  countedRange,
  type Period,
  rangeOf,
  sameDaysOf,
  shiftPeriod,
} from './period';
import type { Conditions } from './query';
import { type Spending, spendingOf } from './spending';

const USUAL_PERIODS = 6;

/** What a month or year is held against: the one before, the usual one, or the same one a year earlier. */
export type Baseline = 'previous' | 'usual' | 'lastYear';

/** The first is shown until the user picks another. */
export const BASELINES: Record<Period['unit'], readonly Baseline[]> = {
  month: ['usual', 'previous', 'lastYear'],
  year: ['lastYear', 'usual'],
  all: [],
};

export type SpendingFilter = Omit<Conditions, 'range'>;

/** An earlier period, by the days of it that are compared. */
type Earlier = { period: Period; range: DayRange; spent: Spending };

/** `approximate` if a rate went into either side. */
export type Compared = Change & {
  now: Total;
  was: Total;
  approximate: boolean;
};

export type Comparison = {
  /** The period so far. */
  range: DayRange;
  spent: Spending;
  /** One period, or those that the usual one is the median of, latest first. */
  earlier: Earlier[];
  /** Why the totals are not compared. */
  doubt: Doubt | null;
  total: Compared | null;
};

/** The last six periods before this one that are over and were really logged. None if they hold money with no rate. */
export const usualPeriods = (
  ledger: Ledger,
  viewer: Viewer,
  { unit, anchor }: Period,
  subject: SpendingFilter,
): { periods: Earlier[]; doubt: Doubt | null } => {
  const periods: Earlier[] = [];
  let reached = rangeOf({
    unit,
    anchor: [anchor, monthOf(viewer.today)].sort()[0],
  }).from;
  for (const month of monthsWithRecords(ledger.costs).reverse()) {
    const period = { unit, anchor: month };
    const range = rangeOf(period);
    if (range.from >= reached) {
      continue;
    }
    reached = range.from;
    const spent = spendingOf(ledger, viewer, { ...subject, range });
    const doubt = doubtAbout(ledger, viewer, range, spent);
    if (doubt?.reason === 'noRate') {
      return { periods: [], doubt };
    }
    if (!doubt && periods.push({ period, range, spent }) === USUAL_PERIODS) {
      break;
    }
  }
  return { periods, doubt: null };
};

/** A total against another, or against the median of several. Null if any of them leaves money out. */
const compare = (now: Total, others: readonly Total[]): Compared | null => {
  const amount = typicalOf(others.map(other => other.amount));
  if (amount === null || !isWhole(now) || !others.every(isWhole)) {
    return null;
  }
  const was = { ...sumTotals(others, now.currency), amount };
  return {
    ...changeOf(now.amount, amount),
    now,
    was,
    approximate: now.approximate || was.approximate,
  };
};

/** While a period runs, it is held against the same days of the earlier ones. */
export const comparisonOf = (
  ledger: Ledger,
  viewer: Viewer,
  period: Period,
  subject: SpendingFilter,
  baseline: Baseline,
): Comparison => {
  const within = (range: DayRange): Spending =>
    spendingOf(ledger, viewer, { ...subject, range });
  const sameDaysIn = (other: Period): Earlier => {
    const range = sameDaysOf(other, period, viewer.today);
    return { period: other, range, spent: within(range) };
  };
  const range = countedRange(period, viewer.today);
  const spent = within(range);
  if (period.unit === 'all') {
    return { range, spent, earlier: [], doubt: null, total: null };
  }

  const held = (earlier: Earlier[], about: Doubt | null): Comparison => {
    const doubt =
      doubtAbout(ledger, viewer, range) ??
      about ??
      doubtAbout(ledger, viewer, range, spent);
    const others = earlier.map(each => each.spent);
    const total = doubt ? null : compare(spent, others);
    return { range, spent, earlier, doubt, total };
  };
  if (baseline === 'usual') {
    const { periods, doubt } = usualPeriods(ledger, viewer, period, subject);
    const earlier =
      range.to === rangeOf(period).to
        ? periods
        : periods.map(each => sameDaysIn(each.period));
    // A logged period may lack its first days. Half of them would decide the median.
    const doubts = earlier.flatMap(
      each => doubtAbout(ledger, viewer, each.range) ?? [],
    );
    return held(
      earlier,
      doubts.length * 2 >= earlier.length ? (doubts[0] ?? doubt) : null,
    );
  }
  const back = baseline === 'lastYear' && period.unit === 'month' ? 12 : 1;
  const other = sameDaysIn(shiftPeriod(period, -back));
  return held([other], doubtAbout(ledger, viewer, other.range, other.spent));
};

/** Money with no rate in one category leaves the others comparable. */
const comparesCategories = ({ earlier, doubt }: Comparison): boolean =>
  earlier.length > 0 && (!doubt || doubt.reason === 'noRate');

/** The categories that had money in any of the periods that are compared. */
export const categoriesIn = (comparison: Comparison): string[] => [
  ...new Set(
    [
      comparison,
      ...(comparesCategories(comparison) ? comparison.earlier : []),
    ].flatMap(({ spent }) => [...spent.totalByCategory.keys()]),
  ),
];

/** How some categories, taken together, compare. Null where there are no grounds. */
export const changeIn = (
  comparison: Comparison,
  categories: readonly string[],
): Compared | null => {
  const partOf = ({ spent }: { spent: Spending }): Total =>
    categories.length === 1
      ? (spent.totalByCategory.get(categories[0]) ?? emptyTotal(spent.currency))
      : sumTotals(
          categories.flatMap(key => spent.totalByCategory.get(key) ?? []),
          spent.currency,
        );
  return comparesCategories(comparison)
    ? compare(partOf(comparison), comparison.earlier.map(partOf))
    : null;
};

export type Changes = {
  /** The categories that changed most, from the largest rise to the largest fall. */
  named: (Compared & { category: string })[];
  /** All the others, but for the `unknown` ones. */
  rest: Compared | null;
  /** The categories that hold money with no rate. */
  unknown: string[];
};

export const changesOf = (comparison: Comparison, most: number): Changes => {
  const rows = (comparesCategories(comparison) ? categoriesIn(comparison) : [])
    .sort()
    .map(category => ({ category, change: changeIn(comparison, [category]) }));
  const known = rows
    .flatMap(({ category, change }) => (change ? { ...change, category } : []))
    .sort((a, b) => Math.abs(b.difference) - Math.abs(a.difference));
  const moved = known.filter(row => row.difference !== 0).length;
  const count = Math.min(moved, most);
  // One category alone is better named than folded.
  const named = known.slice(0, known.length === count + 1 ? count + 1 : count);
  const others = known.slice(named.length).map(row => row.category);
  return {
    named: named.sort((a, b) => b.difference - a.difference),
    rest: others.length > 0 ? changeIn(comparison, others) : null,
    unknown: rows.filter(row => !row.change).map(row => row.category),
  };
};
