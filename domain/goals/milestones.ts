import type { Day } from '../dates/days';
import type { Goal } from '../entities/goal';
import { sumBy } from '../lists';
import { tidy } from './counting';
import type { GoalPeriod } from './history';

/** What milestones mark: the total itself, or for a limit, where more is no feat, its periods met. */
type Measure = 'total' | 'periodsMet';

export type Milestone = { value: number; day: Day };

export type Milestones = {
  measure: Measure;
  /** Oldest first. */
  passed: Milestone[];
  /** Where the measure stands, and the milestone to come. */
  now: number;
  next: number | null;
};

const MOST_PASSED = 5;
const LEAST_SPACING = 5;

/** Each holds until a figure that the next one also marks, so a milestone that was promised is shown. */
const SPACINGS = [
  { size: 1, until: 5 },
  { size: 2.5, until: 15 },
  { size: 5, until: 30 },
];

/** The least round distance at which a value has passed only a few milestones. */
const spacingFor = (value: number): number => {
  for (let power = 1; ; power *= 10) {
    const spacing = SPACINGS.find(
      ({ size, until }) =>
        size * power >= LEAST_SPACING && value < until * power,
    );
    if (spacing) {
      return spacing.size * power;
    }
  }
};

/** The quarters of a one-off target, in whole numbers where it has enough of them. */
const quartersOf = (target: number): number[] => [
  ...new Set(
    [1, 2, 3]
      .map(part => Math.ceil((target * part) / 4))
      .filter(value => value < target),
  ),
  target,
];

/** The round figures that a goal has passed, each with the day since which it has stayed passed. */
export const milestonesOf = (
  goal: Goal,
  periods: readonly GoalPeriod[],
): Milestones | null => {
  const isLimit = goal.kind === 'spend';
  if (isLimit && goal.period === 'once') {
    return null;
  }
  const gains = periods.flatMap(({ added, reachedOn }) => {
    if (!isLimit) {
      return added;
    }
    return reachedOn ? [{ day: reachedOn, amount: 1 }] : [];
  });
  const now = tidy(sumBy(gains, ({ amount }) => amount));
  const spacing = spacingFor(now);
  const values =
    goal.period === 'once'
      ? quartersOf(periods[0].target)
      : Array.from({ length: MOST_PASSED + 1 }, (_, at) => spacing * (at + 1));

  const days = new Map<number, Day>();
  let total = 0;
  for (const { day, amount } of gains) {
    const before = total;
    total = tidy(total + amount);
    for (const value of values) {
      if (before < value && total >= value) {
        days.set(value, day);
      }
    }
  }
  const passed = values
    .filter(value => value <= now)
    .map(value => ({ value, day: days.get(value) as Day }))
    .filter(({ day }, index, all) => all[index + 1]?.day !== day);
  return {
    measure: isLimit ? 'periodsMet' : 'total',
    passed,
    now,
    next: values.find(value => value > now) ?? null,
  };
};
