import { addDays, type Day } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Line } from '../reports/lines';
import type { Query } from '../reports/query';
import { forEachCounted } from '../reports/spending';
import { periodOf } from '../costs/prorate';

const WEEKS = 52;
export const DAYS = WEEKS * 7;

/** One category's costs. The arrays are by age in days: 0 is today. */
export type Tally = {
  category: string;
  lines: Line[];
  counts: number[];
  sums: number[];
  /** Sums of the amounts' logarithms. */
  logs: number[];
};

/** The last 52 weeks of the viewer's share, without trips, prorated costs and repeating charges. */
export type Everyday = {
  days: Day[];
  ages: Map<Day, number>;
  tallies: Tally[];
};

const zeros = (length: number): number[] => new Array(length).fill(0);

/** Counts a cost in, or with a `sign` of -1 takes it out of the figures. */
export const enter = (
  tally: Tally,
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
  const tallies = new Map<string, Tally>();
  const range = { from: days[DAYS - 1], to: viewer.today };

  forEachCounted(ledger, viewer, { range, onDate: true }, (line, amount) => {
    const { cost, category, event } = line;
    if (
      amount < 0 ||
      event?.kind === 'trip' ||
      repeating.has(cost) ||
      (cost.splits.length > 0 && periodOf(cost))
    ) {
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
    enter(tally, ages.get(cost.date) as number, amount, 1);
  });
  return { days, ages, tallies: [...tallies.values()] };
};

/** By age: how much dearer than usual the day's costs were, as a sum of logarithms. */
export const dearnessOf = ({ logs, counts, lines }: Tally): number[] => {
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

export const queryOf = ({ days }: Everyday, lines: readonly Line[]): Query => ({
  of: 'costs',
  ids: lines.map(line => line.cost.id),
  range: { from: days[DAYS - 1], to: days[0] },
  onDate: true,
});
