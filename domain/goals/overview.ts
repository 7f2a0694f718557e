import { alphabetically } from '../alphabet';
import type { Day } from '../dates/days';
import type { Goal } from '../entities/goal';
import { allRecords, type Ledger, remember } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { inCurrency } from './counting';
import { withDatesOfRecords } from './dates';
import { type GoalPeriod, periodsWithin } from './history';
import { type Pace, paceOf } from './pace';
import { lifeOf } from './periods';
import { type TrackRecord, trackRecordOf } from './streaks';

type GoalState = 'active' | 'upcoming' | 'ended' | 'archived';

const stateOf = (goal: Goal, today: Day): GoalState => {
  if (goal.archived) {
    return 'archived';
  }
  if (today < goal.startsOn) {
    return 'upcoming';
  }
  return today > lifeOf(goal).to ? 'ended' : 'active';
};

const PERIOD_ORDER = { day: 0, week: 1, month: 2, year: 3, once: 4 };

/** Every goal in a steady order: the most frequent first, then by title. */
export const goalsOf = remember((goals: Ledger['goals']): readonly Goal[] =>
  [...allRecords(goals)].sort(
    (a, b) =>
      PERIOD_ORDER[a.period] - PERIOD_ORDER[b.period] ||
      alphabetically(a.title, b.title),
  ),
);

export type GoalReport = {
  goal: Goal;
  state: GoalState;
  /** Oldest first. */
  periods: GoalPeriod[];
  /** Today's period, or the last one of a goal that is over. */
  latest: GoalPeriod | undefined;
  /** Only while the goal is active. */
  pace: Pace | null;
  record: TrackRecord;
};

/** A goal's whole history. It reads every shelf since the goal began, so it is not for Log. */
export const reportOf = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
): GoalReport => {
  const state = stateOf(withDatesOfRecords(ledger, goal), viewer.today);
  const periods = periodsWithin(ledger, goal, viewer);
  const latest = periods[periods.length - 1];
  const pace = state === 'active' ? paceOf(goal, latest) : null;
  const record = trackRecordOf(periods);
  return {
    goal: inCurrency(goal, viewer),
    state,
    periods,
    latest,
    pace,
    record,
  };
};

/** How many of the active goals are on track, among those of which that can be told. */
export const onTrackOf = (
  reports: readonly GoalReport[],
): { count: number; total: number } => {
  const standings = reports.flatMap(({ pace }) =>
    pace && pace.standing !== 'noRate' ? pace.standing : [],
  );
  const behind = standings.filter(
    each => each === 'over' || each === 'offPace',
  );
  return { count: standings.length - behind.length, total: standings.length };
};
