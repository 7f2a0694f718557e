import type { Axis, ColumnMark } from '@components/charts';
import { rangeName } from '@components/reportWords';
import { format } from '@config/format';
import { monthOf } from '@domain/dates/days';
import type { Column } from '@domain/reports/columns';
import type { Report } from '@hooks/useReport';

/** A day's, month's or year's names, for its bar. */
export const namesOf = ({
  key,
  months,
  range,
}: Column): Omit<ColumnMark, 'text'> => {
  const title = rangeName(range);
  if (months.length === 0) {
    return {
      key,
      title,
      tick: key.slice(8).replace(/^0/, ''),
      era: format.monthShort(key),
    };
  }
  return months.length > 1
    ? { key, title, tick: key }
    : { key, title, tick: format.monthShort(key), era: key.slice(0, 4) };
};

/** The bar to pick at first: the month in view, or else the present one where it is shown. */
export const focusOf = (
  columns: readonly Column[],
  { period, viewer }: Report,
): string | undefined => {
  const month = period.unit === 'month' ? period.anchor : monthOf(viewer.today);
  return columns.find(({ months }) => months.includes(month))?.key;
};

export const moneyAxis = (currency: string): Axis => ({
  format: amount => format.compactMoney(amount, currency),
  leastStep: 10,
});

export const NUMBER_AXIS: Axis = { format: format.compact };
