import { remember } from '../remember';
import { type DayRange, isWithin } from '../dates/days';
import type { Goal } from '../entities/goal';
import { type GoalPeriod, periodsWithin } from '../goals/history';
import { goalsOf } from '../goals/overview';
import { trackRecordOf } from '../goals/streaks';
import { type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';

/** A goal's periods up to the end of a range. */
export type GoalPast = {
  goal: Goal;
  before: GoalPeriod[];
  during: GoalPeriod[];
};

export type GoalTally = {
  goal: Goal;
  met: number;
  missed: number;
  periods: GoalPeriod[];
};

/** A period belongs to the day that settled it, so that a week across two months counts in one. */
const settledOn = ({ reachedOn, counted }: GoalPeriod): string =>
  reachedOn ?? counted.to;

/** Every review reads all of each goal's past, so stepping between them reads it once. */
const historiesOf = remember((ledger: Ledger) =>
  remember((viewer: Viewer) =>
    goalsOf(ledger.goals).map(goal => ({
      goal,
      periods: periodsWithin(ledger, goal, viewer),
    })),
  ),
);

export const goalPasts = (
  ledger: Ledger,
  viewer: Viewer,
  range: DayRange,
): GoalPast[] =>
  historiesOf(ledger)(viewer).map(({ goal, periods }) => ({
    goal,
    before: periods.filter(period => settledOn(period) < range.from),
    during: periods.filter(period => isWithin(settledOn(period), range)),
  }));

export const goalTallies = (pasts: readonly GoalPast[]): GoalTally[] =>
  pasts.flatMap(({ goal, during }) => {
    const { met, missed } = trackRecordOf(during);
    return met + missed > 0 ? { goal, met, missed, periods: during } : [];
  });
