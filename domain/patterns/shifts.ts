import { sum } from 'simple-statistics';

import { groupBy } from '../group';
import {
  across,
  type CategoryDays,
  dearnessOf,
  type Everyday,
  evidenceOf,
  loggedWeeks,
  weekly,
} from './everyday';
import type { Sample, Trial, Trials } from './pattern';
import { contrastOf, fewerHits, upperTail, winsorised } from './statistics';

/** A shift may have begun this many weeks ago. */
const BEGINNINGS = [8, 13, 26];
const LEAST_WEEKS = 6;
const LEAST_COSTS = 15;
const LEAST_DAYS = 8;
const LEAST_RATIO = 1.25;
/** Frequency and size, each up or down. */
const TESTS = 4;

type Sides = { recent: number[]; earlier: number[] };
/** The p-values of a rise and of a fall. */
type Tails = [number, number];

const over = (weeks: readonly number[], values: readonly number[]): number =>
  weeks.reduce((total, week) => total + values[week], 0);

/**
 * Compares the category's share of all costs logged, which logging more or less of
 * everything leaves alone. Counts are discounted by how much they bunch into weeks.
 */
const frequencyTails = (
  { recent, earlier }: Sides,
  own: readonly number[],
  all: readonly number[],
): Tails => {
  let pearson = 0;
  for (const weeks of [recent, earlier]) {
    const share = over(weeks, own) / over(weeks, all);
    for (const week of share > 0 && share < 1 ? weeks : []) {
      pearson +=
        (own[week] - share * all[week]) ** 2 /
        (all[week] * share * (1 - share));
    }
  }
  const bunching = Math.max(1, pearson / (recent.length + earlier.length - 2));
  const [hits, size, otherHits, otherSize] = [recent, earlier]
    .flatMap(weeks => [over(weeks, own), over(weeks, all)])
    .map(count => Math.round(count / bunching));
  // Only the tail that the counts lean towards can be small.
  return hits * otherSize > otherHits * size
    ? [fewerHits(otherHits, otherSize, hits, size), 1]
    : [1, fewerHits(hits, size, otherHits, otherSize)];
};

/** Compares how dear each day's costs were. `scores` run from the newest day. */
const sizeTails = (scores: readonly number[], recentDays: number): Tails => {
  if (Math.min(recentDays, scores.length - recentDays) < LEAST_DAYS) {
    return [1, 1];
  }
  const { excess, variance } = contrastOf(scores.slice(0, recentDays), scores);
  return [
    upperTail({ excess, variance }),
    upperTail({ excess: -excess, variance }),
  ];
};

const samplesOf = (
  everyday: Everyday,
  { lines, sums }: CategoryDays,
  weeks: readonly number[],
  beginning: number,
): Sample[] => {
  const { days, ages } = everyday;
  const totals = weekly(sums);
  const byWeek = groupBy(lines, ({ cost }) =>
    Math.floor((ages.get(cost.date) as number) / 7),
  );
  return [...weeks].reverse().map(week => {
    const [from, to] = [days[week * 7 + 6], days[week * 7]];
    return {
      days: { from, to },
      value: totals[week],
      isClaimed: week < beginning,
      ...evidenceOf(everyday, byWeek.get(week) ?? [], from, to),
    };
  });
};

const trialsIn = (
  everyday: Everyday,
  tally: CategoryDays,
  all: readonly number[],
): Trial[] => {
  const { category, counts, lines } = tally;
  const own = weekly(counts);
  const sums = weekly(tally.sums);
  const weeks = loggedWeeks(all);
  const ages = counts.map((_, age) => age).filter(age => counts[age] > 0);
  const dearness = dearnessOf(tally);
  const scores = winsorised(
    ages.map(age => dearness[age] / Math.sqrt(counts[age])),
  );

  return BEGINNINGS.flatMap(beginning => {
    const recent = weeks.filter(week => week < beginning);
    const earlier = weeks.slice(recent.length);
    if (Math.min(recent.length, earlier.length) < LEAST_WEEKS) {
      return [];
    }
    const [now, before] = [recent, earlier].map(side =>
      Math.round(over(side, sums) / side.length),
    );
    const direction = now > before ? 0 : 1;
    const since = everyday.days[beginning * 7 - 1];
    const recentDays = ages.filter(age => age < beginning * 7).length;
    return {
      p: Math.min(
        frequencyTails({ recent, earlier }, own, all)[direction],
        sizeTails(scores, recentDays)[direction],
      ),
      confirm: () =>
        Math.max(now, before) < LEAST_RATIO * Math.min(now, before)
          ? null
          : {
              kind: 'shift',
              category,
              since,
              weeks: recent.length,
              now,
              before,
              samples: samplesOf(everyday, tally, weeks, beginning),
              ...evidenceOf(everyday, lines, since),
            },
    };
  });
};

/**
 * Categories whose weekly spending has moved, each by its clearest beginning. The risk
 * is shared out by their numbers of costs, since a thin category can show little anyway.
 */
export const searchShifts = (everyday: Everyday): Trials => {
  const all = weekly(across(everyday.tallies.map(tally => tally.counts)));
  const tallies = everyday.tallies.filter(
    ({ lines }) => lines.length >= LEAST_COSTS,
  );
  const usualCount =
    sum(tallies.map(({ lines }) => lines.length)) / tallies.length;
  const trials = tallies.flatMap(tally =>
    trialsIn(everyday, tally, all)
      .sort((a, b) => a.p - b.p)
      .slice(0, 1)
      .map(trial => ({
        ...trial,
        p: (trial.p * usualCount) / tally.lines.length,
      })),
  );
  return { trials, tried: trials.length * BEGINNINGS.length * TESTS };
};
