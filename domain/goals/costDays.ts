import { periodOf } from '../costs/prorate';
import { type DayRange, oneDay } from '../dates/days';
import type { Cost } from '../entities/cost';
import { groupBy } from '../group';
import { type Ledger, remember, summarize } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { compare } from '../lists';
import type { MonthLines } from '../reports/lines';
import type { Query } from '../reports/query';
import { countedMonths } from '../reports/scan';

const daysOfCosts = summarize((costs: readonly Cost[]): DayRange[] => [
  ...[...new Set(costs.map(cost => cost.date))].sort().map(oneDay),
  ...costs.flatMap(cost => periodOf(cost) ?? []),
]);

/** Tells whether any of some ranges touches another. Ask it about ranges in the order of time. */
const toucher = (ranges: DayRange[]): ((range: DayRange) => boolean) => {
  ranges.sort((a, b) => compare(a.from, b.from));
  let next = 0;
  let reach = '';
  return ({ from, to }) => {
    for (; next < ranges.length && ranges[next].from <= to; next += 1) {
      reach = ranges[next].to > reach ? ranges[next].to : reach;
    }
    return reach >= from;
  };
};

/** For the periods of a range, oldest first: whether a cost of any kind, or a share of one, falls in it. */
export const costFinder = (
  ledger: Ledger,
  range: DayRange,
): ((period: DayRange) => boolean) =>
  toucher(daysOfCosts(ledger.costs, { range, withSpread: true }).flat());

/** A month's lines by the currency that they were paid in. */
const byCurrency = remember(({ lines }: MonthLines) => [
  ...groupBy(lines, ({ cost }) => cost.currency),
]);

/** For the periods of a query's range, oldest first: whether it counts a cost paid in another currency. */
export const foreignFinder = (
  ledger: Ledger,
  viewer: Viewer,
  query: Query,
): ((period: DayRange) => boolean) =>
  toucher(
    countedMonths(ledger, viewer, query)
      .flatMap(byCurrency)
      .flatMap(([currency, lines]) =>
        currency === query.currency ? [] : lines,
      )
      .map(({ cost, days }) => days ?? oneDay(cost.date)),
  );
