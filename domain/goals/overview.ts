import { remember } from '../remember';
import { alphabetically } from '../alphabet';
import { addDays, type Day, isWithin } from '../dates/days';
import { type Goal, GOAL_PERIODS } from '../entities/goal';
import { allRecords, findRecord, type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { ALL_TIME } from '../reports/period';
import { routinesOf } from '../tasks/routines';
import { inCurrency } from './counting';
import { withDatesOfRecords } from './dates';
import { type GoalPeriod, periodsWithin } from './history';
import { type GoalPace, goalPaceOf } from './pace';
import { lifeOf, startOfPeriodsAgo } from './periods';

type GoalState = 'active' | 'upcoming' | 'ended' | 'archived';

const stateOf = (ledger: Ledger, stored: Goal, today: Day): GoalState => {
  const goal = isWithin(today, lifeOf(stored))
    ? stored
    : withDatesOfRecords(ledger, stored);
  if (goal.archived) {
    return 'archived';
  }
  if (today < goal.startsOn) {
    return 'upcoming';
  }
  return today > lifeOf(goal).to ? 'ended' : 'active';
};

/** Every goal in a steady order: the most frequent first, then by title. */
export const goalsOf = remember((goals: Ledger['goals']): readonly Goal[] =>
  [...allRecords(goals)].sort(
    (a, b) =>
      GOAL_PERIODS.indexOf(a.period) - GOAL_PERIODS.indexOf(b.period) ||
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
  pace: GoalPace | null;
};

const reportOn = (
  goal: Goal,
  state: GoalState,
  periods: GoalPeriod[],
  viewer: Viewer,
): GoalReport => {
  const latest = periods[periods.length - 1];
  const pace = state === 'active' ? goalPaceOf(goal, latest) : null;
  return { goal: inCurrency(goal, viewer), state, periods, latest, pace };
};

/** A goal's whole history. It reads every month since the goal began, so it is not for Log. */
export const reportOf = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
): GoalReport =>
  reportOn(
    goal,
    stateOf(ledger, goal, viewer.today),
    periodsWithin(ledger, goal, viewer),
    viewer,
  );

/** As many periods as the widest page has signs for. */
const RECENT = 20;

/** For a list of goals: an active one is read back only to its recent periods and the start of its streak. */
export const recentReportOf = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
): GoalReport => {
  const { today, weekStart } = viewer;
  const state = stateOf(ledger, goal, today);
  let periods: GoalPeriod[] = [];
  let to = today;
  for (let count = RECENT; state === 'active'; count *= 2) {
    const from = startOfPeriodsAgo(goal.period, count, today, weekStart);
    if (goal.period === 'once' || from <= goal.startsOn) {
      break;
    }
    periods = periodsWithin(ledger, goal, viewer, { from, to }).concat(periods);
    if (periods.some(({ outcome }) => outcome === 'missed')) {
      return reportOn(goal, state, periods, viewer);
    }
    to = addDays(from, -1);
  }
  const rest = periodsWithin(ledger, goal, viewer, { ...ALL_TIME, to });
  return reportOn(goal, state, rest.concat(periods), viewer);
};

/** How many of the active goals are on track, among those of which that can be told. */
export const onTrackOf = (
  reports: readonly GoalReport[],
): { count: number; total: number } => {
  const standings = reports.flatMap(({ pace }) =>
    pace && pace.standing !== 'noRate' ? pace.standing : [],
  );
  const behind = standings.filter(
    each => each === 'over' || each === 'overLater' || each === 'offPace',
  );
  return { count: standings.length - behind.length, total: standings.length };
};

type LostLink = 'routineGone' | 'routineEnded' | 'eventGone' | 'projectGone';

/** Why nothing new can count toward a goal, if that is so. */
export const lostLinkOf = (
  ledger: Ledger,
  { filter }: Goal,
): LostLink | null => {
  const { seriesId, eventId, projectId } = filter;
  if (seriesId) {
    const routine = routinesOf(ledger.tasks).find(
      each => each.seriesId === seriesId,
    );
    if (!routine || routine.ended) {
      return routine ? 'routineEnded' : 'routineGone';
    }
  }
  if (eventId && !findRecord(ledger.events, eventId)) {
    return 'eventGone';
  }
  return projectId && !findRecord(ledger.projects, projectId)
    ? 'projectGone'
    : null;
};
