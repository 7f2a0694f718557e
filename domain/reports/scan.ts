import { partWithin } from '../costs/prorate';
import {
  type Day,
  type DayRange,
  daysInMonth,
  type Month,
  monthOf,
  overlap,
  weekdayOf,
} from '../dates/days';
import { type Ledger, shelvesOf } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { type Line, type MonthLines, pagesOf, type Sum } from './lines';
import { allOf, among, categoryTest, eventTest, projectTest } from './match';
import { ALL_TIME, daysOf } from './period';
import type { Conditions } from './query';

/** Takes a line, or a sum of lines, with what of it the query counts by each basis. */
type Visit<T> = (item: T, month: Month, mine: number, total: number) => void;

/** The days of a spread line that a query counts. */
export const countedDays = (
  days: DayRange,
  { range = ALL_TIME, weekday }: Conditions,
): Day[] => {
  const within = overlap(days, range);
  return (within ? daysOf(within) : []).filter(
    day => weekday === undefined || weekdayOf(day) === weekday,
  );
};

/**
 * Visits what a query counts, in every currency. Where `visitSum` is given and a
 * page counts whole, its few sums are visited in place of its many lines.
 */
export const scanCosts = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
  visitLine: Visit<Line>,
  visitSum?: Visit<Sum>,
): void => {
  const { range = ALL_TIME, ids, projectId, weekday } = query;
  const lens = {
    userId: viewer.userId,
    currency: query.currency ?? viewer.currency,
    onDate: Boolean(query.onDate),
  };
  const isCategory = categoryTest(query);
  const isEvent = eventTest(query);
  const isListed = ids && among(ids);
  const isProject = projectId && projectTest(ledger, projectId);
  const isLine = allOf<Line>([
    isEvent ? line => Boolean(line.event && isEvent(line.event)) : undefined,
    isListed && (line => isListed(line.cost)),
    isProject && (line => isProject(line.cost)),
    weekday !== undefined &&
      (line => Boolean(line.days) || weekdayOf(line.cost.date) === weekday),
  ]);

  const first = monthOf(range.from);
  const last = monthOf(range.to);
  const cutsFirst = !range.from.endsWith('-01');
  const cutsLast = Number(range.to.slice(8)) < daysInMonth(last);

  const partOf = (month: Month, days: DayRange, amount: number): number => {
    const part = { month, days, amount };
    return weekday === undefined
      ? partWithin(part, range)
      : countedDays(days, query).reduce(
          (sum, day) => sum + partWithin(part, { from: day, to: day }),
          0,
        );
  };

  const scanPage = ({ month, lines, sums }: MonthLines): void => {
    const isCut =
      (cutsFirst && month === first) || (cutsLast && month === last);
    if (visitSum && !isLine && !isCut) {
      for (const sum of sums) {
        if (!isCategory || isCategory(sum.category)) {
          visitSum(sum, month, sum.mine, sum.total);
        }
      }
      return;
    }
    for (const line of lines) {
      if (
        (isCategory && !isCategory(line.category)) ||
        (isLine && !isLine(line))
      ) {
        continue;
      }
      const { days, mine, total, cost } = line;
      if (days && (isCut || weekday !== undefined)) {
        const parts = [mine, total].map(whole => partOf(month, days, whole));
        visitLine(line, month, parts[0], parts[1]);
      } else if (!isCut || (cost.date >= range.from && cost.date <= range.to)) {
        visitLine(line, month, mine, total);
      }
    }
  };

  for (const entry of shelvesOf(ledger.costs)) {
    const reaches =
      (entry.kind === 'spread' && !lens.onDate) ||
      (entry.month >= first && entry.month <= last);
    if (reaches && (entry.kind || !isEvent)) {
      for (const page of pagesOf(ledger, entry, lens)) {
        if (page.month >= first && page.month <= last) {
          scanPage(page);
        }
      }
    }
  }
};
