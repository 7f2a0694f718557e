import {
  type Day,
  type DayRange,
  daysBetween,
  lengthOf,
  type Month,
  monthRange,
  monthsOf,
  overlap,
} from '../dates/days';
import type { Cost } from '../entities/cost';
import { NO_SPLIT, type Split } from '../entities/split';
import { roundHalfUp, shareOut } from '../money/shareOut';

/** What falls on one month's days of a period. */
export type MonthPart = { month: Month; days: DayRange; amount: number };

/** The days that a cost is spread over, if it is prorated. */
export const periodOf = (cost: Pick<Cost, 'splits'>): DayRange | null => {
  const row = cost.splits.find(split => split.mode === 'period');
  return row?.periodStart && row.periodEnd
    ? { from: row.periodStart, to: row.periodEnd }
    : null;
};

export const monthParts = (amount: number, period: DayRange): MonthPart[] => {
  const months = monthsOf(period);
  const spans = months.map(
    month => overlap(period, monthRange(month)) as DayRange,
  );
  return shareOut(amount, spans.map(lengthOf)).map((part, index) => ({
    month: months[index],
    days: spans[index],
    amount: part,
  }));
};

/** A difference of rounded running totals, so that neighbouring ranges add up exactly. */
export const partWithin = (
  part: Omit<MonthPart, 'month'>,
  range: DayRange,
): number => {
  const days = overlap(part.days, range);
  if (!days) {
    return 0;
  }
  const after = (count: number): number =>
    roundHalfUp((part.amount * count) / lengthOf(part.days));
  return (
    after(daysBetween(part.days.from, days.to) + 1) -
    after(daysBetween(part.days.from, days.from))
  );
};

export const periodRow = (periodStart: Day, periodEnd: Day): Split => ({
  ...NO_SPLIT,
  mode: 'period',
  periodStart,
  periodEnd,
});
