import { median } from 'simple-statistics';

import { addDays } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { doubtAbout } from '../reports/grounds';
import { type GoalPeriod, periodsWithin } from './history';
import { startOfPeriodsAgo } from './periods';

/** How many periods make "recent". */
const RECENT = { day: 14, week: 12, month: 6, year: 3, once: 0 };

const hadRecords = ({ value, outcome }: GoalPeriod, goal: Goal): boolean =>
  value !== 0 || (goal.kind === 'spend' && outcome !== 'noData');

/**
 * How the recent whole periods would have gone against a target, whenever the goal itself
 * starts. Periods before the first with any record are left out.
 */
export const recentPeriodsAgainst = (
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
      pastFilters: [],
    },
    viewer,
    { from, to: viewer.today },
  );
  const first = periods.findIndex(period => hadRecords(period, goal));
  return first < 0 ? [] : periods.slice(first);
};

export type Suggestion = { target: number; usual: number };

/** The usual (median) recent period that was really logged, rounded to two figures; null with too little to go by, or money left out. */
export const suggestionFor = (
  ledger: Ledger,
  goal: Goal,
  viewer: Viewer,
): Suggestion | null => {
  const periods = recentPeriodsAgainst(ledger, goal, viewer, 1);
  if (periods.some(({ leftOut }) => leftOut.length > 0)) {
    return null;
  }
  const values = periods
    .filter(
      ({ outcome, counted }) =>
        outcome !== 'noData' &&
        !(goal.kind === 'spend' && doubtAbout(ledger, viewer, counted)),
    )
    .map(({ value }) => value);
  const usual = values.length > 0 ? median(values) : 0;
  const rounded = Number(usual.toPrecision(2));
  const hasDecimals = goal.kind === 'checkIn' && !goal.currency;
  const target = hasDecimals ? rounded : Math.ceil(rounded);
  return target > 0 ? { target, usual } : null;
};
