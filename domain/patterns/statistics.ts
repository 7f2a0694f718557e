import { combinationln, hypgeom, normal, stdev, sum } from 'jstat';

import { sumBy } from '../lists';

/** How far a group's scores sum above what chance gives, and the variance of that under shuffling. */
export type Contrast = { excess: number; variance: number };

export const contrastOf = (
  group: readonly number[],
  all: readonly number[],
): Contrast => {
  const average = sum(all) / all.length;
  const squares = sumBy(all, score => (score - average) ** 2);
  const pairs = group.length * (all.length - group.length);
  return {
    excess: sum(group) - group.length * average,
    variance: pairs && (pairs * squares) / (all.length * (all.length - 1)),
  };
};

/** The chance of an excess at least this far above zero. */
export const upperTail = ({ excess, variance }: Contrast): number =>
  variance > 1e-9 ? normal.cdf(-excess, 0, Math.sqrt(variance)) : 1;

/** Pulls scores around zero in to 2.5 standard deviations, so that no single one decides a test. */
export const winsorised = (scores: readonly number[]): number[] => {
  const limit = 2.5 * stdev(scores);
  return scores.map(score => Math.max(-limit, Math.min(limit, score)));
};

/** Fisher's exact test: the chance of `hits` or fewer in `size` draws from both samples pooled. */
export const fewerHits = (
  hits: number,
  size: number,
  otherHits: number,
  otherSize: number,
): number => hypgeom.cdf(hits, size + otherSize, hits + otherHits, size);

/**
 * The exact chance that `size` draws total `total` or more, from a pool that holds
 * `counts[value]` of each whole value. Its time grows quickly with `size`.
 */
export const exactUpperTail = (
  counts: readonly number[],
  size: number,
  total: number,
): number => {
  const logWays = counts.map(count =>
    Array.from({ length: Math.min(count, size) + 1 }, (_, taken) =>
      combinationln(count, taken),
    ),
  );
  const draw = (
    value: number,
    left: number,
    needed: number,
    log: number,
  ): number => {
    if (needed > value * left) {
      return 0;
    }
    if (value === 0) {
      return left <= counts[0] ? Math.exp(log + logWays[0][left]) : 0;
    }
    let chance = 0;
    for (let taken = Math.min(left, counts[value]); taken >= 0; taken -= 1) {
      chance += draw(
        value - 1,
        left - taken,
        needed - taken * value,
        log + logWays[value][taken],
      );
    }
    return chance;
  };
  return draw(
    counts.length - 1,
    size,
    total,
    -combinationln(sum(counts), size),
  );
};
