import { type Day, lengthOf } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { tidy } from './counting';
import { type GoalPeriod, periodsWithin } from './history';
import { NO_END, spansOver } from './periods';

type Step = {
  day: Day;
  /** Everything up to that day; null for a day that has yet to come. */
  total: number | null;
  /** Where an even pace would be, or with no deadline the target. */
  even: number;
};

const unitFor = (days: number): Goal['period'] => {
  if (days <= 31) {
    return 'day';
  }
  if (days <= 140) {
    return 'week';
  }
  return days <= 1_100 ? 'month' : 'year';
};

/** A one-off goal's running total, in steps that suit its length. */
export const climbOf = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
  { range, counted, target }: GoalPeriod,
): { unit: Goal['period']; steps: Step[] } => {
  const hasDeadline = range.to !== NO_END;
  const shown = hasDeadline ? range : counted;
  const stepped = { ...goal, period: unitFor(lengthOf(shown)) };
  const past = periodsWithin(ledger, stepped, viewer);
  let total = 0;
  const steps = spansOver(stepped, shown, viewer.weekStart).map(
    ({ to }, index) => {
      const day = past[index]?.counted.to ?? (to < shown.to ? to : shown.to);
      const gone = lengthOf({ from: shown.from, to: day }) / lengthOf(shown);
      total = tidy(total + (past[index]?.value ?? 0));
      return {
        day,
        total: past[index] ? total : null,
        even: hasDeadline ? target * gone : target,
      };
    },
  );
  return { unit: stepped.period, steps };
};
