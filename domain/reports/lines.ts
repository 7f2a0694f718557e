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
import type { Basis } from './query';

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
};

/** What some `costs` put into one month, cost by cost and summed. */
export type MonthLines = {
  month: Month;
  costs: readonly Cost[];
  /** In the order of `costs`, unless they are spread. */
  lines: Line[];
  sums: Sum[];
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

/** Adds each line to a total: by the viewer's share, unless `basis` says otherwise. */
export const addLines = (
  total: Total,
  lines: readonly Line[],
  basis: Basis = 'mine',
): Total => {
  for (const line of lines) {
    total.isShared ||= line.mine !== line.total;
    addToTotal(total, line[basis], line);
  }
  return total;
};

/** One sum for each category and currency. Most lines are in `usual`, and need no key built. */
const sumsOf = (lines: readonly Line[], usual: string): Sum[] => {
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

/** The lines of the selected costs. They outlive any edit in another month, and of an event or rate unless they use one. */
export const linesByMonth = (
  ledger: Pick<Ledger, 'categories' | 'costs' | 'events' | 'rates'>,
  counter: Counter,
  selection: Selection,
): MonthLines[] =>
  countedSoFar(ledger.costs, selection).flatMap(
    ({ costs, month, kind, counted }) => {
      const spreads = kind === 'spread' && !counter.onDate;
      const events = kind ? ledger.events : undefined;
      const key = `${counter.userId} ${counter.currency} ${spreads}`;
      const aliases = aliasesOf(ledger.categories);
      const known = counted.get(key);
      if (
        known?.aliases === aliases &&
        known.events === events &&
        (known.rates ?? ledger.rates) === ledger.rates
      ) {
        return known.months;
      }
      const byId = events && recordsById(events);
      const whole = costs.map(cost =>
        lineOf(ledger, cost, byId?.get(cost.eventId ?? ''), counter),
      );
      const months = Array.from(
        spreads
          ? groupBy(
              whole.flatMap(spreadOut),
              ({ days }) => days && monthOf(days.from),
            )
          : new Map([[month, whole]]),
        ([of, lines]) => ({
          month: of,
          costs,
          lines,
          sums: sumsOf(lines, counter.currency),
        }),
      );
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
