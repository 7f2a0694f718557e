import { quantile, sum } from 'simple-statistics';

import { oneDay, weekdayOf } from '../dates/days';
import { groupBy } from '../group';
import {
  across,
  dearnessOf,
  type Everyday,
  evidenceOf,
  loggedWeeks,
  weekly,
} from './everyday';
import type { Pattern, Trials } from './pattern';
import { contrastOf, upperTail } from './statistics';

const LEAST_WEEKS = 8;
const LEAST_RATIO = 1.3;
const OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** So that one extreme day decides nothing. */
const capped = (values: number[]): number[] => {
  const cap = quantile(
    values.filter(value => value > 0),
    0.97,
  );
  return values.map(value => Math.min(value, cap));
};

/**
 * A day can cost more by more costs, by dearer ones for their category, or in all.
 * Each is compared within its own week, so that spells of keen logging cancel out.
 */
export const searchWeekdays = (everyday: Everyday): Trials => {
  const { days, ages, tallies } = everyday;
  const counts = across(tallies.map(tally => tally.counts));
  const weeks = loggedWeeks(weekly(counts));
  if (weeks.length < LEAST_WEEKS || !everyday.isWhole) {
    return { trials: [] };
  }
  const sums = across(tallies.map(tally => tally.sums));

  const dearness = across(tallies.map(dearnessOf));
  const measures = [
    capped(counts),
    dearness.map((excess, age) => excess / Math.sqrt(counts[age] || 1)),
    capped(sums).map(Math.sqrt),
  ];

  const totalOn = (offset: number): number =>
    sum(weeks.map(week => sums[week * 7 + offset]));

  const describe = (offset: number): Pattern | null => {
    const total = totalOn(offset);
    const average = Math.round(total / weeks.length);
    const others = Math.round((sum(sums) - total) / (weeks.length * 6));
    if (average < LEAST_RATIO * others) {
      return null;
    }
    const lines = groupBy(
      tallies.flatMap(tally => tally.lines),
      ({ cost }) => (ages.get(cost.date) as number) % 7,
    );
    const samples = OFFSETS.map(each => ({
      days: oneDay(days[each]),
      value: Math.round(totalOn(each) / weeks.length),
      isClaimed: each === offset,
      ...evidenceOf(everyday, lines.get(each) ?? []),
    }));
    return {
      kind: 'weekday',
      weekday: weekdayOf(days[offset]),
      average,
      others,
      weeks: weeks.length,
      samples,
      ...evidenceOf(everyday, lines.get(offset) ?? []),
    };
  };

  const blocks = measures.map(scores => {
    const rows = weeks.map(week => scores.slice(week * 7, week * 7 + 7));
    return {
      rows,
      expected: sum(rows.map(sum)) / 7,
      variance: sum(rows.map(row => contrastOf([row[0]], row).variance)),
    };
  });
  return {
    tried: OFFSETS.length * measures.length,
    trials: OFFSETS.map(offset => ({
      p: Math.min(
        ...blocks.map(({ rows, expected, variance }) =>
          upperTail({
            excess: sum(rows.map(row => row[offset])) - expected,
            variance,
          }),
        ),
      ),
      confirm: () => describe(offset),
    })),
  };
};
