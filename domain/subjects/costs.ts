import { remember } from '../remember';
import {
  addDays,
  addMonths,
  type Day,
  dayNumber,
  type DayRange,
  daysBetween,
  laterOf,
  type Month,
  monthOf,
  monthRange,
  oneDay,
  overlap,
} from '../dates/days';
import { isOuting } from '../entities/event';
import { type Ledger, monthsWithRecords } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { sumBy } from '../lists';
import { emptyTotal, hasMoney, sumTotals, type Total } from '../money/total';
import type { Column } from '../reports/columns';
import { type Doubt, doubtAbout, isWhole } from '../reports/grounds';
import type { MonthLines } from '../reports/lines';
import {
  ALL_TIME,
  type Change,
  changeOf,
  daysOf,
  upTo,
} from '../reports/period';
import type { Basis, Conditions } from '../reports/query';
import { type Gaps, gapsOf } from '../reports/recency';
import { countedMonths } from '../reports/scan';
import { spendingByDay, spendingOf, totalsByMonth } from '../reports/spending';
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
type Times = { count: number; rhythm: (Gaps & { last: Day }) | null };

export type CostHistory = Times & {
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
        range: oneDay(day),
      }));
};

/** Of a month's payments: how many are on no outing, their days, and each outing's payments. */
const paymentsBy = (basis: Basis) =>
  remember(({ lines }: MonthLines) => {
    const days = new Set<Day>();
    const onOutings: [id: string, Day][] = [];
    let count = 0;
    for (const { cost, event, mine } of lines) {
      if (cost.refund || (mine === 0 && basis === 'mine')) {
        continue;
      }
      if (event && isOuting(event)) {
        onOutings.push([event.id, cost.date]);
      } else {
        count += 1;
        days.add(cost.date);
      }
    }
    return { count, days: [...days], onOutings };
  });

const PAYMENTS = { mine: paymentsBy('mine'), total: paymentsBy('total') };

/** When it was last paid for is told whatever the range. */
const timesOf = (
  ledger: Ledger,
  viewer: Viewer,
  conditions: Conditions,
  range: DayRange,
): Times => {
  const soFar = upTo(ALL_TIME, viewer.today);
  const paid = { ...conditions, onDate: true as const };
  const paymentsOf = PAYMENTS[conditions.basis ?? 'mine'];
  const paymentsIn = (some: DayRange) =>
    countedMonths(ledger, viewer, { ...paid, range: some }).map(paymentsOf);
  let last: Day = '';
  const months = monthsWithRecords(ledger.costs, { range: soFar });
  for (const month of months.reverse()) {
    last ||= paymentsIn(upTo(monthRange(month), viewer.today))
      .flatMap(each => each.days.concat(each.onOutings.map(([, day]) => day)))
      .reduce(laterOf, '');
  }
  const past = overlap(range, soFar);
  const within = past ? paymentsIn(past) : [];
  const outings = new Map<string, Day>();
  for (const [id, day] of within.flatMap(each => each.onOutings)) {
    if (day <= (outings.get(id) ?? day)) {
      outings.set(id, day);
    }
  }
  const days = [
    ...new Set([...within.flatMap(each => each.days), ...outings.values()]),
  ]
    .sort()
    .map(dayNumber);
  return {
    count: within.reduce((sum, { count }) => sum + count, outings.size),
    rhythm: last
      ? {
          ...gapsOf(
            days.map(day => [day, day]),
            viewer,
          ),
          daysSince: daysBetween(last, viewer.today),
          last,
        }
      : null,
  };
};

/** A subject's costs in a span: how much, how often, and where they are heading. */
export const costHistoryOf = (
  ledger: Ledger,
  viewer: Viewer,
  conditions: Conditions,
  span: Span,
): CostHistory => {
  const { today } = viewer;
  const currency = conditions.currency ?? viewer.currency;
  const within = (range: DayRange): Total =>
    spendingOf(ledger, viewer, { ...conditions, range });
  const byMonth = totalsByMonth(ledger, viewer, conditions);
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
      ? Math.max(0, sumBy(months, trend.valueAt))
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
