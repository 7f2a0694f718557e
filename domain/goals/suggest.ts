import { addDays } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { type GoalPeriod, periodsWithin } from './history';
import { startOfPeriodsAgo } from './periods';

/** How many periods make "recent". */
export const RECENT = { day: 14, week: 12, month: 6, year: 3, once: 0 };

const hadRecords = ({ value, outcome }: GoalPeriod, goal: Goal): boolean =>
  value !== 0 || (goal.kind === 'spend' && outcome !== 'noData');

/**
 * How the recent whole periods would have gone against a target, whenever the goal itself
 * starts. Periods before the first with any record are left out.
 */
export const previewOf = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
  target: number,
): GoalPeriod[] => {
  if (goal.period === 'once') {
    return [];
  }
  const start = (count: number): string =>
    startOfPeriodsAgo(goal.period, count, viewer.today, viewer.weekStart);
  const from = start(RECENT[goal.period]);
  const periods = periodsWithin(
    ledger,
    {
      ...goal,
      startsOn: from,
      endsOn: addDays(start(0), -1),
      targets: [{ from, value: target }],
      archived: false,
      pauses: [],
    },
    viewer,
  );
  const first = periods.findIndex(period => hadRecords(period, goal));
  return first < 0 ? [] : periods.slice(first);
};

export type Suggestion = { target: number; usual: number; from: GoalPeriod };

/** The usual (median) recent period, rounded to two figures; null with too little to go by. */
export const suggestionFor = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
): Suggestion | null => {
  const periods = previewOf(ledger, goal, viewer, 1).filter(
    ({ outcome }) => outcome !== 'noData',
  );
  const values = periods.map(({ value }) => value).sort((a, b) => a - b);
  if (!values.some(value => value > 0)) {
    return null;
  }
  const middle = (values.length - 1) / 2;
  const usual = (values[Math.floor(middle)] + values[Math.ceil(middle)]) / 2;
  const rounded = Number(usual.toPrecision(2));
  const isWhole = goal.kind !== 'checkIn' || goal.currency !== null;
  const isCount = goal.kind === 'events' || goal.kind === 'tasks';
  const target = isWhole
    ? Math.max(isCount ? 1 : 0, Math.ceil(rounded))
    : rounded;
  return target > 0 ? { target, usual, from: periods[0] } : null;
};
