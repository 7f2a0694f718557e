import { studentt } from 'jstat';
import { quantileSorted, sum } from 'simple-statistics';

import { newestFirst } from '../costs/recent';
import { oneDay } from '../dates/days';
import { sumBy } from '../lists';
import type { Line } from '../reports/lines';
import {
  type CategoryDays,
  enter,
  type Everyday,
  evidenceOf,
} from './everyday';
import type { Sample, Trial, Trials } from './pattern';

const LEAST_COSTS = 15;
const RECENT_DAYS = 31;
const TOP = 3;
const TIMES_MEDIAN = 5;
const TIMES_95TH = 3;
const NEIGHBOURS = 10;

const samplesAround = (
  everyday: Everyday,
  lines: readonly Line[],
  outlier: Line,
): Sample[] => {
  const byDate = [...lines].sort((a, b) => newestFirst(b.cost, a.cost));
  const end = Math.max(byDate.indexOf(outlier), NEIGHBOURS) + NEIGHBOURS + 1;
  return byDate
    .slice(0, end)
    .slice(-2 * NEIGHBOURS - 1)
    .map(line => ({
      days: oneDay(line.cost.date),
      value: line.mine,
      isClaimed: line === outlier,
      ...evidenceOf(everyday, [line]),
    }));
};

const trialsIn = (
  everyday: Everyday,
  tally: CategoryDays,
  weightOf: (line: Line) => number,
): Trial[] => {
  const { category, lines } = tally;
  const amounts = Array.from(
    new Float64Array(lines.map(line => line.mine)).sort(),
  );
  const usual = quantileSorted(amounts, 0.5);
  const floor = Math.max(
    amounts[amounts.length - TOP],
    TIMES_MEDIAN * usual,
    TIMES_95TH * quantileSorted(amounts.slice(0, -1), 0.95),
  );
  const suspects = lines.filter(line => line.mine >= floor);
  if (suspects.length === 0) {
    return [];
  }
  const logs = sumBy(amounts, Math.log);
  const squares = sumBy(amounts, amount => Math.log(amount) ** 2);

  // Grubbs's test on logarithms: each suspect against what the other costs predict.
  return suspects.map((line: Line) => {
    const [log, among] = [Math.log(line.mine), lines.length - 1];
    const mean = (logs - log) / among;
    const variance = (squares - log ** 2 - among * mean ** 2) / (among - 1);
    const error = Math.sqrt(Math.max(variance, 0.01) * (1 + 1 / among));
    const { note, date } = line.cost;
    return {
      p: studentt.cdf((mean - log) / error, among - 1) / weightOf(line),
      confirm: () => ({
        kind: 'outlier',
        category,
        note,
        date,
        amount: line.mine,
        usual: Math.round(usual),
        among,
        samples: samplesAround(everyday, lines, line),
        ...evidenceOf(everyday, [line]),
      }),
    };
  });
};

/**
 * Costs far above their category's usual. Every cost counts as a comparison tried, and
 * the last month's share half of the risk, since those are the news.
 */
export const searchOutliers = (everyday: Everyday): Trials => {
  const tallies = everyday.tallies.filter(
    ({ lines }) => lines.length >= LEAST_COSTS,
  );
  const tried = sum(tallies.map(({ lines }) => lines.length));
  const recent = sum(
    tallies.flatMap(({ counts }) => counts.slice(0, RECENT_DAYS)),
  );
  const weightOf = ({ cost }: Line): number =>
    tried /
    2 /
    (cost.date > everyday.days[RECENT_DAYS] ? recent : tried - recent);
  return {
    trials: tallies.flatMap(tally => trialsIn(everyday, tally, weightOf)),
    tried,
  };
};

/** Takes a cost out, so that it alone makes no weekday or category look dear. */
export const setAside = (
  { tallies, ages }: Everyday,
  category: string,
  id?: string,
): void => {
  const tally = tallies.find(
    each => each.category === category,
  ) as CategoryDays;
  const [line] = tally.lines.splice(
    tally.lines.findIndex(({ cost }) => cost.id === id),
    1,
  );
  enter(tally, ages.get(line.cost.date) as number, line.mine, -1);
};
