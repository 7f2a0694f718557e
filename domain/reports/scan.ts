import { type MonthPart, partWithin } from '../costs/prorate';
import {
  type Day,
  daysInMonth,
  type Month,
  monthOf,
  overlap,
} from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { type Line, linesByMonth, type MonthLines, type Sum } from './lines';
import { allOf, categoryTest, costTest, dayTest, eventTest } from './match';
import { ALL_TIME, daysOf } from './period';
import type { Conditions } from './query';

/** Takes a line, or a sum of lines, with what of it the query counts by each basis. */
type Visit<T> = (item: T, month: Month, mine: number, total: number) => void;

/** The days of a spread line that a query counts. */
export const countedDays = ({ days, cost }: Line, query: Conditions): Day[] => {
  const within = days && overlap(days, query.range ?? ALL_TIME);
  const all = within ? daysOf(within) : [];
  const isDay = allOf<Day>([
    dayTest(query) ?? undefined,
    dayTest({ exceptDays: query.exceptDaysOf?.[cost.id] }) ?? undefined,
  ]);
  return isDay ? all.filter(isDay) : all;
};

/**
 * Visits what a query counts, in every currency. Where `visitSum` is given and a
 * month counts whole, its few sums are visited in place of its many lines.
 */
export const scanCosts = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
  visitLine: Visit<Line>,
  visitSum?: Visit<Sum>,
): void => {
  const { range = ALL_TIME, onDate } = query;
  const picksDays = dayTest(query) !== null || Boolean(query.exceptDaysOf);
  const isCounted = costTest(ledger, query);
  const isCategory = categoryTest(ledger, query);
  const asksBeyondCategory = costTest(ledger, {
    ...query,
    category: undefined,
    exceptCategories: undefined,
  });

  const first = monthOf(range.from);
  const last = monthOf(range.to);
  const cutsFirst = !range.from.endsWith('-01');
  const cutsLast = Number(range.to.slice(8)) < daysInMonth(last);

  const partOf = (line: Line, part: MonthPart): number =>
    !picksDays
      ? partWithin(part, range)
      : countedDays(line, query).reduce(
          (sum, day) => sum + partWithin(part, { from: day, to: day }),
          0,
        );

  const scanMonth = ({ month, lines, sums }: MonthLines): void => {
    const isCut =
      (cutsFirst && month === first) || (cutsLast && month === last);
    if (visitSum && !asksBeyondCategory && !isCut) {
      for (const sum of sums) {
        if (!isCategory || isCategory(sum.category)) {
          visitSum(sum, month, sum.mine, sum.total);
        }
      }
      return;
    }
    for (const line of lines) {
      if (isCounted && !isCounted(line)) {
        continue;
      }
      const { days, mine, total, cost } = line;
      if (days && (isCut || picksDays)) {
        const parts = [mine, total].map(amount =>
          partOf(line, { month, days, amount }),
        );
        visitLine(line, month, parts[0], parts[1]);
      } else if (!isCut || (cost.date >= range.from && cost.date <= range.to)) {
        visitLine(line, month, mine, total);
      }
    }
  };

  linesByMonth(
    ledger,
    { ...viewer, currency: query.currency ?? viewer.currency, onDate },
    {
      range,
      withSpread: !onDate,
      kinds: eventTest(query) ? ['event', 'spread'] : undefined,
    },
  )
    .filter(({ month }) => month >= first && month <= last)
    .forEach(scanMonth);
};
