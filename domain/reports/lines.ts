import { categoryKey } from '../costs/categories';
import { monthParts, periodOf } from '../costs/prorate';
import { owedBy } from '../costs/shares';
import type { DayRange, Month } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import {
  type Ledger,
  remember,
  recordsById,
  type Shelf,
  type ShelfEntry,
} from '../ledger/table';
import { convert, rateOf } from './rates';

/** An amount of one category, by both bases. */
export type Sum = {
  category: string;
  currency: string;
  mine: number;
  total: number;
  /** Converted by an event's rate. */
  approximate: boolean;
};

/** What one cost puts into one month: on its date, or spread over `days`. */
export type Line = Sum & {
  cost: Cost;
  event: LifeEvent | undefined;
  days: DayRange | null;
};

/** What a shelf puts into one month, cost by cost and summed. */
export type MonthLines = { month: Month; lines: Line[]; sums: Sum[] };

/** Who counts, in which currency, and whether prorating is set aside. */
type CountingOptions = { userId: string; currency: string; onDate: boolean };

/** A whole cost. It is shared, then converted, and only then spread, so its parts add up. */
export const lineOf = (
  cost: Cost,
  event: LifeEvent | undefined,
  { userId, currency }: Pick<CountingOptions, 'userId' | 'currency'>,
): Line => {
  const line: Line = {
    category: categoryKey(cost.category),
    currency: cost.currency,
    mine: owedBy(userId, cost, event),
    total: cost.amount,
    approximate: false,
    cost,
    event,
    days: null,
  };
  const rate =
    event && cost.currency !== currency
      ? rateOf(event.rates, cost.currency, currency)
      : null;
  if (rate !== null) {
    line.mine = convert(line.mine, cost.currency, currency, rate);
    line.total = convert(line.total, cost.currency, currency, rate);
    line.currency = currency;
    line.approximate = true;
  }
  return line;
};

const sumsOf = (lines: readonly Line[]): Sum[] => {
  const categories = new Map<string, Sum[]>();
  for (const { category, currency, mine, total, approximate } of lines) {
    const sums = categories.get(category);
    let sum = sums?.[0];
    if (sum && sum.currency !== currency) {
      sum = sums?.find(other => other.currency === currency);
    }
    if (sum) {
      sum.mine += mine;
      sum.total += total;
      sum.approximate ||= approximate;
    } else {
      const first = { category, currency, mine, total, approximate };
      categories.set(category, [...(sums ?? []), first]);
    }
  }
  return [...categories.values()].flat();
};

const spreadOut = (lines: readonly Line[]): Map<Month, Line[]> => {
  const months = new Map<Month, Line[]>();
  for (const line of lines) {
    const period = periodOf(line.cost) as DayRange;
    const totals = monthParts(line.total, period);
    const mine =
      line.mine === line.total ? totals : monthParts(line.mine, period);
    totals.forEach(({ month, days, amount }, index) => {
      const page = months.get(month) ?? [];
      months.set(month, page);
      page.push({ ...line, days, total: amount, mine: mine[index].amount });
    });
  }
  return months;
};

type CachedMonths = { events: Ledger['events'] | null; pages: MonthLines[] };

const cacheFor = remember((_: Shelf<Cost>) => new Map<string, CachedMonths>());

/** A shelf's pages. They outlive any edit elsewhere, and those of plain costs any event's too. */
export const pagesOf = (
  ledger: Pick<Ledger, 'events'>,
  { month, kind, shelf }: ShelfEntry<Cost>,
  options: CountingOptions,
): MonthLines[] => {
  const spreads = kind === 'spread' && !options.onDate;
  const events = kind ? ledger.events : null;
  const key = kind
    ? `${options.userId} ${options.currency} ${spreads}`
    : options.userId;
  const kept = cacheFor(shelf).get(key);
  if (kept && kept.events === events) {
    return kept.pages;
  }
  const byId = events && recordsById(events);
  const lines = shelf.rows.map(cost =>
    lineOf(cost, byId?.get(cost.eventId ?? ''), options),
  );
  const months = spreads ? spreadOut(lines) : new Map([[month, lines]]);
  const pages = [...months].map(([pageMonth, pageLines]) => ({
    month: pageMonth,
    lines: pageLines,
    sums: sumsOf(pageLines),
  }));
  cacheFor(shelf).set(key, { events, pages });
  return pages;
};
