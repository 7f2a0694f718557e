import { type Day, type DayRange, isWithin } from '../dates/days';
import type { Goal } from '../entities/goal';
import { allRecords, type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { inCurrency } from './counting';
import { type GoalPeriod, periodsWithin } from './history';

export type Reached = { goal: Goal; period: GoalPeriod; day: Day };

/** Each time in a range that a goal was reached, archived goals included. */
export const reachedWithin = (
  ledger: Ledger,
  viewer: Viewer,
  range: DayRange,
  goals: readonly Goal[] = allRecords(ledger.goals),
): Reached[] =>
  goals.flatMap(goal =>
    periodsWithin(ledger, goal, viewer, range).flatMap(period =>
      period.reachedOn && isWithin(period.reachedOn, range)
        ? [{ goal: inCurrency(goal, viewer), period, day: period.reachedOn }]
        : [],
    ),
  );
