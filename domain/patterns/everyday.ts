import { periodOf } from '../costs/prorate';
import { addDays, type Day } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { doubtAbout } from '../reports/grounds';
import type { Line } from '../reports/lines';
import { scanCosts } from '../reports/scan';
import type { Evidence } from './pattern';

const WEEKS = 52;
export const DAYS = WEEKS * 7;

/** One category's costs. The arrays are by age in days: 0 is today. */
export type CategoryDays = {
  category: string;
  lines: Line[];
  counts: number[];
  sums: number[];
  /** Sums of the amounts' logarithms. */
  logs: number[];
};

/** The viewer's share in the logged weeks of the last 52, without trips, prorated costs and repeating charges. */
export type Everyday = {
  days: Day[];
  ages: Map<Day, number>;
  /** Only the categories whose money all has a rate. */
  tallies: CategoryDays[];
  /** No category is missing for want of a rate. */
  isWhole: boolean;
};

const zeros = (length: number): number[] => new Array(length).fill(0);

/** Counts a cost in, or with a `sign` of -1 takes it out of the figures. */
export const enter = (
  tally: CategoryDays,
  age: number,
  amount: number,
  sign: 1 | -1,
): void => {
  tally.counts[age] += sign;
  tally.sums[age] += sign * amount;
  tally.logs[age] += sign * Math.log(amount);
};

export const everydayOf = (
  ledger: Ledger,
  viewer: Viewer,
  repeating: ReadonlySet<Cost>,
): Everyday => {
  const days = zeros(DAYS).map((_, age) => addDays(viewer.today, -age));
  const ages = new Map(days.map((day, age) => [day, age]));
  const tallies = new Map<string, CategoryDays>();
  const range = { from: days[DAYS - 1], to: viewer.today };

  const isLogged = zeros(WEEKS).map(
    (_, week) =>
      !doubtAbout(ledger, viewer, {
        from: days[week * 7 + 6],
        to: days[week * 7],
      }),
  );
  const unrated = new Set<string>();

  scanCosts(ledger, viewer, { range, onDate: true }, line => {
    const { cost, category, event, mine: amount } = line;
    const age = ages.get(cost.date) as number;
    if (
      amount <= 0 ||
      !isLogged[Math.floor(age / 7)] ||
      event?.kind === 'trip' ||
      cost.repeatingId ||
      repeating.has(cost) ||
      (cost.splits.length > 0 && periodOf(cost))
    ) {
      return;
    }
    if (line.currency !== viewer.currency) {
      unrated.add(category);
      return;
    }
    let tally = tallies.get(category);
    if (!tally) {
      tally = {
        category,
        lines: [],
        counts: zeros(DAYS),
        sums: zeros(DAYS),
        logs: zeros(DAYS),
      };
      tallies.set(category, tally);
    }
    tally.lines.push(line);
    enter(tally, age, amount, 1);
  });
  unrated.forEach(category => tallies.delete(category));
  return {
    days,
    ages,
    tallies: [...tallies.values()],
    isWhole: unrated.size === 0,
  };
};

/** By age: how much dearer than usual the day's costs were, as a sum of logarithms. */
export const dearnessOf = ({ logs, counts, lines }: CategoryDays): number[] => {
  const usual = logs.reduce((total, log) => total + log) / lines.length;
  return logs.map((log, age) => log - usual * counts[age]);
};

/** Adds up arrays that are by age. */
export const across = (series: readonly (readonly number[])[]): number[] => {
  const totals = zeros(DAYS);
  for (const values of series) {
    for (let age = 0; age < DAYS; age += 1) {
      totals[age] += values[age];
    }
  }
  return totals;
};

/** Sums by age in weeks. */
export const weekly = (values: readonly number[]): number[] => {
  const totals = zeros(WEEKS);
  for (let age = 0; age < DAYS; age += 1) {
    totals[Math.floor(age / 7)] += values[age];
  }
  return totals;
};

/** The weeks in which anything was logged, by age. The others say nothing about spending. */
export const loggedWeeks = (weeklyCounts: readonly number[]): number[] =>
  weeklyCounts.flatMap((count, week) => (count > 0 ? [week] : []));

/** The records behind a finding, and whether a rate went into them. */
export const evidenceOf = (
  { days }: Everyday,
  lines: readonly Line[],
  from: Day = days[DAYS - 1],
  to: Day = days[0],
): Evidence => ({
  query: {
    of: 'costs',
    ids: lines.flatMap(({ cost }) => (cost.date >= from ? cost.id : [])),
    range: { from, to },
    onDate: true,
  },
  approximate: lines.some(line => line.approximate),
});
