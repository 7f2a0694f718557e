import { linearRegression, mean, sampleCorrelation } from 'simple-statistics';

import {
  type DayRange,
  isWithin,
  type Month,
  monthNumber,
  monthRange,
} from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Column } from '../reports/columns';
import { doubtAbout } from '../reports/grounds';

const LEAST_TO_AVERAGE = 2;
const LEAST_FOR_TREND = 6;
/** A smaller change is called steady. */
const LEAST_CHANGE = 0.1;
/** A slope this many standard errors from level is seldom chance. */
const SURE = 2;

export type Direction = 'rising' | 'falling' | 'steady' | 'unclear';

/** The averages of the first and the last `count` of some values. */
export type Halves = { count: number; earlier: number; later: number };

export type Trend = Halves & {
  direction: Direction;
  /** The straight line that fits the months best. */
  valueAt: (month: Month) => number;
};

export type Monthly = {
  /** Those that are averaged, oldest first. */
  months: Month[];
  average: number;
  /** At least half of the months hold something, so "a month" describes it. */
  isRegular: boolean;
  trend: Trend | null;
};

/** The months that lie whole in some columns, are over, and were really logged. */
export const loggedMonths = (
  ledger: Ledger,
  viewer: Viewer,
  columns: readonly Column[],
): Month[] => {
  const isLogged = (range: DayRange, within: DayRange): boolean =>
    isWithin(range.from, within) &&
    isWithin(range.to, within) &&
    !doubtAbout(ledger, viewer, range);
  return columns.flatMap(({ months, range }) =>
    months.filter(month => isLogged(monthRange(month), range)),
  );
};

export const halvesOf = (oldestFirst: number[]): Halves | null => {
  const count = Math.floor(oldestFirst.length / 2);
  return oldestFirst.length < LEAST_FOR_TREND
    ? null
    : {
        count,
        earlier: mean(oldestFirst.slice(0, count)),
        later: mean(oldestFirst.slice(-count)),
      };
};

/** It rises or falls only if the halves differ and the months between agree, so one dear month is no trend. */
const trendOf = (months: Month[], values: number[]): Trend | null => {
  const halves = halvesOf(values);
  if (!halves || values.filter(Boolean).length < LEAST_FOR_TREND / 2) {
    return null;
  }
  const times = months.map(monthNumber);
  const { m, b } = linearRegression(
    times.map((time, index) => [time, values[index]]),
  );
  const difference = halves.later - halves.earlier;
  const fit = sampleCorrelation(times, values) ** 2;
  const isSure =
    m * difference > 0 && fit * (values.length - 2) >= SURE ** 2 * (1 - fit);
  const way = difference > 0 ? 'rising' : 'falling';
  const isSteady =
    Math.abs(difference) <= LEAST_CHANGE * Math.abs(halves.earlier);
  return {
    ...halves,
    direction: isSteady ? 'steady' : isSure ? way : 'unclear',
    valueAt: month => m * monthNumber(month) + b,
  };
};

/** The average month of a figure, and where it is heading. */
export const monthlyOf = (
  months: Month[],
  valueOf: (month: Month) => number,
): Monthly | null => {
  const values = months.map(valueOf);
  return months.length < LEAST_TO_AVERAGE || !values.some(Boolean)
    ? null
    : {
        months,
        average: mean(values),
        isRegular:
          values.filter(Boolean).length >=
          Math.max(LEAST_TO_AVERAGE, values.length / 2),
        trend: trendOf(months, values),
      };
};
