import {
  addDays,
  addMonths,
  type Day,
  dayNumber,
  type DayRange,
  isWithin,
  type Month,
  monthOf,
  monthRange,
} from '../dates/days';
import { isOuting } from '../entities/event';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { emptyTotal, hasMoney, sumTotals, type Total } from '../money/total';
import type { Column } from '../reports/columns';
import { type Doubt, doubtAbout, isWhole } from '../reports/grounds';
import {
  ALL_TIME,
  type Change,
  changeOf,
  daysOf,
  upTo,
} from '../reports/period';
import type { Conditions } from '../reports/query';
import { type Rhythm, rhythmOf } from '../reports/recency';
import { scanCosts } from '../reports/scan';
import { spendingByDay, spendingOf, totalsBy } from '../reports/spending';
import { columnsOfSpan, daysBefore, daysOfSpan, type Span } from './span';
import { loggedMonths, type Monthly, monthlyOf } from './trend';

export type CostColumn = Column & {
  spent: Total;
  /** What of it falls after today. */
  ahead: number;
  /** The same month a year before, where there are grounds to compare. */
  lastYear: Total | null;
  /** The height of the trend's line, which is drawn only where there is a clear one. */
  trend: number | null;
};

/** How often something was paid for. The costs of one event are one time, and a refund is none. */
type Times = { count: number; rhythm: (Rhythm & { last: Day }) | null };

export type CostRecord = Times & {
  range: DayRange;
  spent: Total;
  columns: CostColumn[];
  /** Of the columns' months. Null where money with no rate could change it. */
  monthly: (Monthly & { approximate: boolean }) | null;
  /** For what began among those months and has gone on: the average from its first. */
  sinceFirst: Monthly | null;
  previous: { range: DayRange; change: Change; approximate: boolean } | null;
  doubt: Doubt | null;
};

const LEAST_DAYS = 7;
const MOST_DAYS = 28;

/** What began in the last four weeks is drawn by its days, as months would give it one bar. */
const firstDaysOf = (
  ledger: Ledger,
  viewer: Viewer,
  conditions: Conditions,
): Column[] | null => {
  const { today } = viewer;
  const before = { ...ALL_TIME, to: addDays(today, -MOST_DAYS) };
  if (hasMoney(spendingOf(ledger, viewer, { ...conditions, range: before }))) {
    return null;
  }
  const range = { from: before.to, to: today };
  const days = [
    ...spendingByDay(ledger, viewer, { ...conditions, range }).keys(),
  ];
  const [from] = [...days, addDays(today, 1 - LEAST_DAYS)].sort();
  return days.length === 0
    ? null
    : daysOf({ from, to: today }).map(day => ({
        key: day,
        months: [],
        range: { from: day, to: day },
      }));
};

/** When it was last paid for is told whatever the range. */
const timesOf = (
  ledger: Ledger,
  viewer: Viewer,
  conditions: Conditions,
  range: DayRange,
): Times => {
  const within = new Map<string, Day>();
  let last: Day = '';
  scanCosts(
    ledger,
    viewer,
    { ...conditions, onDate: true, range: upTo(ALL_TIME, viewer.today) },
    ({ cost, event }, _, mine) => {
      if (cost.refund || (mine === 0 && conditions.basis !== 'total')) {
        return;
      }
      last = cost.date > last ? cost.date : last;
      const key = event && isOuting(event) ? event.id : cost.id;
      if (
        isWithin(cost.date, range) &&
        cost.date <= (within.get(key) ?? cost.date)
      ) {
        within.set(key, cost.date);
      }
    },
  );
  const days = [...new Set(within.values())].sort().map(dayNumber);
  return {
    count: within.size,
    rhythm: last
      ? {
          ...rhythmOf(
            days.map(day => [day, day]),
            viewer,
          ),
          daysSince: dayNumber(viewer.today) - dayNumber(last),
          last,
        }
      : null,
  };
};

/** A subject's costs in a span: how much, how often, and where they are heading. */
export const costRecordOf = (
  ledger: Ledger,
  viewer: Viewer,
  conditions: Conditions,
  span: Span,
): CostRecord => {
  const { today } = viewer;
  const currency = conditions.currency ?? viewer.currency;
  const within = (range: DayRange): Total =>
    spendingOf(ledger, viewer, { ...conditions, range });
  const byMonth = totalsBy(ledger, viewer, conditions, ({ days, cost }) =>
    monthOf(days?.from ?? cost.date),
  );
  const of = (month: Month): Total =>
    byMonth.get(month) ?? emptyTotal(currency);

  const filled = [...byMonth.keys()];
  const daily =
    (span.unit === 'pastYear' || span.unit === 'all') &&
    filled.every(month => month >= addMonths(monthOf(today), -1)) &&
    firstDaysOf(ledger, viewer, conditions);
  const columns = daily || columnsOfSpan(span, today, filled);
  const isByMonths = !daily && span.unit !== 'days';
  const logged = loggedMonths(ledger, viewer, columns);
  const unrated = logged.find(month => !isWhole(of(month)));
  const monthly = unrated ? null : monthlyOf(logged, month => of(month).amount);
  const [first] = filled.filter(month => hasMoney(of(month))).sort();
  const sinceFirst =
    monthly && first > logged[0]
      ? monthlyOf(
          logged.filter(month => month >= first),
          month => of(month).amount,
        )
      : null;

  const lastYearOf = ({ range }: Column): Total | null => {
    const month = addMonths(monthOf(range.from), -12);
    return isByMonths &&
      span.unit !== 'all' &&
      range.from <= today &&
      !doubtAbout(ledger, viewer, monthRange(month), of(month))
      ? of(month)
      : null;
  };
  const trendAt = ({ months }: Column): number | null => {
    const trend = monthly?.trend;
    return trend &&
      trend.direction !== 'unclear' &&
      months[0] <= logged[logged.length - 1] &&
      months[months.length - 1] >= logged[0]
      ? Math.max(
          0,
          months.reduce((sum, month) => sum + trend.valueAt(month), 0),
        )
      : null;
  };

  const range = daysOfSpan(span, today);
  const spent = within(range);
  const earlier = daysBefore(span, today);
  const before = earlier && { ...within(earlier), range: earlier };
  const doubt =
    before &&
    (doubtAbout(ledger, viewer, range, spent) ??
      doubtAbout(ledger, viewer, before.range, before));

  return {
    range,
    spent,
    columns: columns.map(column => {
      const whole = isByMonths
        ? sumTotals(column.months.map(of), currency)
        : within(column.range);
      return {
        ...column,
        spent: whole,
        ahead:
          column.range.to > today && hasMoney(whole)
            ? whole.amount - within(upTo(column.range, today)).amount
            : 0,
        lastYear: lastYearOf(column),
        trend: trendAt(column),
      };
    }),
    monthly: monthly && {
      ...monthly,
      approximate: logged.some(month => of(month).approximate),
    },
    sinceFirst: sinceFirst?.isRegular ? sinceFirst : null,
    previous:
      before && !doubt && (hasMoney(spent) || hasMoney(before))
        ? {
            range: before.range,
            change: changeOf(spent.amount, before.amount),
            approximate: spent.approximate || before.approximate,
          }
        : null,
    doubt: unrated ? { reason: 'noRate', range: monthRange(unrated) } : doubt,
    ...timesOf(ledger, viewer, conditions, range),
  };
};
