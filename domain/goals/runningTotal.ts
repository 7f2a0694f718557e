import {
  addDays,
  type Day,
  type DayRange,
  laterOf,
  lengthOf,
  overlap,
} from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Viewer } from '../ledger/viewer';
import { tidy } from './counting';
import { isBudget } from './dates';
import type { GoalPeriod } from './history';
import { NO_END, spansOver } from './periods';
import { startOfStep, type Step, stepFor } from './steps';
import { daysCounted } from './sum';

type Point = {
  day: Day;
  /** Everything up to that day; null for a day that has yet to come. */
  total: number | null;
  /** For a one-off goal: where an even pace would be, or with none its target. */
  aim: number | null;
};

const MOST_POINTS = { once: 24, repeating: 45 };
const LEAST_DAYS = 7;

export const hasEvenPace = (goal: Goal): boolean =>
  goal.period === 'once' && goal.endsOn !== null && !isBudget(goal);

/** A goal's days so far, up to a one-off goal's deadline, and never so few that a line has no room. */
const daysShown = (goal: Goal, periods: readonly GoalPeriod[]): DayRange => {
  const { from, to } = daysCounted(periods);
  const { range } = periods[0];
  if (goal.period === 'once' && range.to !== NO_END) {
    return range;
  }
  return { from, to: laterOf(to, addDays(from, LEAST_DAYS - 1)) };
};

/** A goal's running total over its whole life, in steps that suit its length. */
export const runningTotalOf = (
  goal: Goal,
  periods: readonly GoalPeriod[],
  { weekStart }: Viewer,
): { step: Step; points: Point[] } => {
  const counted = daysCounted(periods);
  const shown = daysShown(goal, periods);
  const step = stepFor(
    shown,
    MOST_POINTS[goal.period === 'once' ? 'once' : 'repeating'],
  );
  const period = step === 'quarter' ? 'month' : step;
  const spans = spansOver({ ...goal, period }, shown, weekStart);
  const ends = new Map(
    spans.map(span => [
      startOfStep(step, span.from, weekStart),
      (overlap(span, shown) as DayRange).to,
    ]),
  );
  const added = periods.flatMap(each => each.added);
  const { target } = periods[0];
  let next = 0;
  let total = 0;
  const points = Array.from(ends, ([start, end]): Point => {
    const hasCome = start <= counted.to;
    const day = hasCome && end > counted.to ? counted.to : end;
    for (; next < added.length && added[next].day <= day; next += 1) {
      total = tidy(total + added[next].amount);
    }
    const gone = lengthOf({ from: shown.from, to: day }) / lengthOf(shown);
    const aim = hasEvenPace(goal) ? target * gone : target;
    return {
      day,
      total: hasCome ? total : null,
      aim: goal.period === 'once' ? aim : null,
    };
  });
  return { step, points };
};
