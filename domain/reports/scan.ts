import { remember } from '../remember';
import { LruMap } from 'toad-cache';

import { partWithin } from '../costs/prorate';
import {
  type Day,
  type DayRange,
  isWithin,
  monthOf,
  monthRange,
  overlap,
} from '../dates/days';
import type { ShelfKind } from '../entities';
import { type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import {
  type Line,
  linesByMonth,
  type MonthLines,
  spreadLinesWithin,
} from './lines';
import { allOf, costTest, dayTest, eventTest } from './match';
import { ALL_TIME, daysOf } from './period';
import type { Conditions } from './query';
import { linesFound, searchOf } from './search';

/** What a query picks of each month is kept while it is among this many last asked. */
const KEPT_QUERIES = 64;

/** The tables are those that a cost's test reads, and that its line does not follow. */
type Picked = Pick<Ledger, 'projects' | 'repeating-costs'> & {
  months: WeakMap<MonthLines, MonthLines>;
};

const pickedByQuery = new LruMap<Picked>(KEPT_QUERIES);

/** Narrows a month to the lines that meet a query, its range aside. */
const pickerOf = (
  ledger: Ledger,
  query: Conditions,
): ((month: MonthLines) => MonthLines) => {
  const key = JSON.stringify({
    ...query,
    of: undefined,
    range: undefined,
    basis: undefined,
    currency: undefined,
    onDate: undefined,
  });
  if (key === '{}') {
    return month => month;
  }
  const { projects, 'repeating-costs': repeating } = ledger;
  const known = pickedByQuery.get(key);
  const months =
    known?.projects === projects && known['repeating-costs'] === repeating
      ? known.months
      : new WeakMap<MonthLines, MonthLines>();
  pickedByQuery.set(key, { projects, 'repeating-costs': repeating, months });

  const search = searchOf(ledger, query);
  const passes = costTest(ledger, { ...query, text: undefined });
  return month => {
    let picked = months.get(month);
    if (!picked) {
      const found = search ? linesFound(search, month) : month.lines;
      picked = { ...month, lines: passes ? found.filter(passes) : found };
      months.set(month, picked);
    }
    return picked;
  };
};

/** The days of a spread line that a query counts. */
const countedDays = ({ days, cost }: Line, query: Conditions): Day[] => {
  const within = days && overlap(days, query.range ?? ALL_TIME);
  const all = within ? daysOf(within) : [];
  const isDay = allOf<Day>([
    dayTest(query) ?? undefined,
    dayTest({ exceptDays: query.exceptDaysOf?.[cost.id] }) ?? undefined,
  ]);
  return isDay ? all.filter(isDay) : all;
};

const picksDays = (query: Conditions): boolean =>
  dayTest(query) !== null || Boolean(query.exceptDaysOf);

/** What each counted day of a spread line takes of it. */
export const dayPartsOf = (
  line: Line,
  basis: 'mine' | 'total',
): [Day, number][] => {
  const { whole, query } = line.cut ?? { whole: line, query: {} };
  const part = { days: whole.days as DayRange, amount: whole[basis] };
  return countedDays(whole, query).map(day => [
    day,
    partWithin(part, { from: day, to: day }),
  ]);
};

/** A spread line with just what a query's days take of it. */
const cutLine = (whole: Line, query: Conditions, range: DayRange): Line => {
  const line = { ...whole, cut: { whole, query } };
  for (const basis of ['mine', 'total'] as const) {
    line[basis] = picksDays(query)
      ? dayPartsOf(line, basis).reduce((sum, [, part]) => sum + part, 0)
      : partWithin(
          { days: whole.days as DayRange, amount: whole[basis] },
          range,
        );
  }
  return line;
};

const cutsOf = remember((_: MonthLines) => new Map<string, MonthLines>());

/** Narrows what a query has picked of a month to the days that it counts. */
const cutMonth = (month: MonthLines, query: Conditions): MonthLines => {
  const range = overlap(monthRange(month.month), query.range ?? ALL_TIME);
  if (!range) {
    return { ...month, lines: [] };
  }
  const key = range.from + range.to;
  const cut = cutsOf(month).get(key) ?? {
    ...month,
    lines: month.lines[0]?.days
      ? month.lines.map(line => cutLine(line, query, range))
      : month.lines.filter(({ cost }) => isWithin(cost.date, range)),
  };
  cutsOf(month).set(key, cut);
  return cut;
};

/**
 * What a query counts, in every currency, oldest month first and spread costs last. A month is
 * the very same object until one of its costs changes, so `remember` what you work out from it.
 */
export const countedMonths = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): MonthLines[] => {
  const { range = ALL_TIME, onDate } = query;
  const cutFirst = !range.from.endsWith('-01') && monthOf(range.from);
  const last = monthOf(range.to);
  const cutLast = range.to < monthRange(last).to && last;
  const cutsAll = picksDays(query);
  const pick = pickerOf(ledger, query);
  const counter = {
    ...viewer,
    currency: query.currency ?? viewer.currency,
    onDate,
  };
  const kinds: ShelfKind[] = eventTest(query) ? ['event'] : ['', 'event'];
  const months = onDate
    ? linesByMonth(ledger, counter, { range, kinds: [...kinds, 'spread'] })
    : linesByMonth(ledger, counter, { range, kinds }).concat(
        spreadLinesWithin(ledger, counter, range),
      );
  return months.map(month =>
    cutsAll || month.month === cutFirst || month.month === cutLast
      ? cutMonth(pick(month), query)
      : pick(month),
  );
};

/** Visits each line that a query counts, in every currency. */
export const scanCosts = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
  visit: (line: Line) => void,
): void =>
  countedMonths(ledger, viewer, query).forEach(({ lines }) =>
    lines.forEach(visit),
  );
