import { rememberBySources, remember } from '../remember';
import { aliasesOf, resolveCategory } from '../costs/categories';
import { monthParts, periodOf } from '../costs/prorate';
import { countedAmount, owedBy } from '../costs/shares';
import { type DayRange, type Month, monthOf } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import { groupBy } from '../group';
import {
  type Ledger,
  recordsById,
  type Selection,
  summarize,
} from '../ledger/table';
import { convert } from '../money/rates';
import { addToTotal, type Total } from '../money/total';
import { eventRatesFor, ownRates, rateFor } from '../rates/conversion';
import type { Basis, Conditions } from './query';

/** An amount of one category, by both bases. */
export type Sum = {
  category: string;
  currency: string;
  mine: number;
  total: number;
  /** Converted by a rate. */
  approximate: boolean;
};

/** What one cost puts into one month: on its date, or spread over `days`. */
export type Line = Sum & {
  cost: Cost;
  event: LifeEvent | undefined;
  days: DayRange | null;
  /** A query counts only some of the `days`, and the amounts are theirs. */
  cut?: { whole: Line; query: Conditions };
};

/** What some `costs` put into one month. Their lines are all spread, or none is. */
export type MonthLines = {
  month: Month;
  costs: readonly Cost[];
  /** In the order of `costs`, unless they are spread or a query has picked among them. */
  lines: Line[];
};

/** Who counts, in which currency, and whether prorating is set aside. */
type Counter = { userId: string; currency: string; onDate?: boolean };

/** A whole cost. It is shared, then converted, and only then spread, so its parts add up. */
export const lineOf = (
  ledger: Pick<Ledger, 'categories' | 'rates'>,
  cost: Cost,
  event: LifeEvent | undefined,
  { userId, currency }: Counter,
): Line => {
  const line: Line = {
    category: resolveCategory(ledger, cost.category),
    currency: cost.currency,
    mine: owedBy(userId, cost, event),
    total: countedAmount(cost),
    approximate: false,
    cost,
    event,
    days: null,
  };
  const rate =
    cost.currency !== currency &&
    rateFor(
      cost,
      currency,
      eventRatesFor(userId, event),
      ownRates(ledger.rates),
    );
  if (rate) {
    line.mine = convert({ amount: line.mine, currency: cost.currency }, rate);
    line.total = convert({ amount: line.total, currency: cost.currency }, rate);
    line.currency = currency;
    line.approximate = true;
  }
  return line;
};

export const addLine = (total: Total, line: Sum, basis: Basis): void => {
  total.isShared ||= line.mine !== line.total;
  addToTotal(total, line[basis], line);
};

/** Adds each line or sum to a total: by the viewer's share, unless `basis` says otherwise. */
export const addLines = (
  total: Total,
  lines: readonly Sum[],
  basis: Basis = 'mine',
): Total => {
  lines.forEach(line => addLine(total, line, basis));
  return total;
};

/** One sum for each category and currency. Most lines are in the first's, and need no key built. */
export const sumsOf = (lines: readonly Line[]): Sum[] => {
  const usual = lines[0]?.currency;
  const sums = new Map<string, Sum>();
  for (const { category, currency, mine, total, approximate } of lines) {
    const key = currency === usual ? category : `${currency}\n${category}`;
    const sum = sums.get(key);
    if (sum) {
      sum.mine += mine;
      sum.total += total;
      sum.approximate ||= approximate;
    } else {
      sums.set(key, { category, currency, mine, total, approximate });
    }
  }
  return [...sums.values()];
};

export const sumsOfMonth = remember(({ lines }: MonthLines) => sumsOf(lines));

/** A prorated cost's line for each month of its period. */
const spreadOut = (line: Line): Line[] => {
  const period = periodOf(line.cost) as DayRange;
  const totals = monthParts(line.total, period);
  const mine =
    line.mine === line.total ? totals : monthParts(line.mine, period);
  return totals.map(({ days, amount }, index) => ({
    ...line,
    days,
    total: amount,
    mine: mine[index].amount,
  }));
};

const spreadMonths = (costs: readonly Cost[], wholes: Line[]): MonthLines[] =>
  Array.from(
    groupBy(
      wholes.flatMap(spreadOut),
      ({ days }) => days && monthOf(days.from),
    ),
    ([month, lines]) => ({ month, costs, lines }),
  );

/** Lines, with the tables that they depend on. */
type Counted = Partial<Pick<Ledger, 'events' | 'rates'>> & {
  aliases: ReturnType<typeof aliasesOf>;
  months: MonthLines[];
};

const countedSoFar = summarize((costs: readonly Cost[], month, kind) => ({
  costs,
  month,
  kind,
  counted: new Map<string, Counted>(),
}));

type Sources = Pick<Ledger, 'categories' | 'costs' | 'events' | 'rates'>;

/** The lines of the selected costs. They outlive any edit in another month, and of an event or rate unless they use one. */
export const linesByMonth = (
  ledger: Sources,
  counter: Counter,
  selection: Selection,
): MonthLines[] => {
  const aliases = aliasesOf(ledger.categories);
  const dated = `${counter.userId} ${counter.currency}`;
  const spread = counter.onDate ? dated : `${dated} spread`;
  return countedSoFar(ledger.costs, selection).flatMap(
    ({ costs, month, kind, counted }) => {
      const key = kind === 'spread' ? spread : dated;
      const events = kind ? ledger.events : undefined;
      const known = counted.get(key);
      if (
        known?.aliases === aliases &&
        known.events === events &&
        (known.rates ?? ledger.rates) === ledger.rates
      ) {
        return known.months;
      }
      const byId = events && recordsById(events);
      const lines = costs.map(cost =>
        lineOf(ledger, cost, byId?.get(cost.eventId ?? ''), counter),
      );
      const months =
        key === dated ? [{ month, costs, lines }] : spreadMonths(costs, lines);
      const isForeign = costs.some(cost => cost.currency !== counter.currency);
      counted.set(key, {
        aliases,
        events,
        rates: isForeign ? ledger.rates : undefined,
        months,
      });
      return months;
    },
  );
};

const lastSpread = rememberBySources<MonthLines[][]>();

/** What prorated costs put into the months of a range, whenever they were paid. */
export const spreadLinesWithin = (
  ledger: Sources,
  counter: Counter,
  range: DayRange,
): MonthLines[] => {
  const { costs, categories, events, rates } = ledger;
  const sources = [counter.userId, counter.currency, categories, events, rates];
  const byMonth = lastSpread(costs, sources, () => [
    ...groupBy(
      linesByMonth(
        ledger,
        { ...counter, onDate: false },
        { kinds: ['spread'] },
      ),
      ({ month }) => month,
    ).values(),
  ]);
  const [first, last] = [monthOf(range.from), monthOf(range.to)];
  return byMonth
    .filter(months => months[0].month >= first && months[0].month <= last)
    .flat();
};
