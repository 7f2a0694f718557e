import { rememberBySources } from '../remember';
import type { Goal } from '../entities/goal';
import { inCurrency } from '../goals/counting';
import { currentPeriod, type GoalPeriod } from '../goals/history';
import { type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';

/** A goal as it is shown, with today's period. */
export type GoalProgress = { goal: Goal; period: GoalPeriod };

/** The tables that a goal's figures are worked out from. */
const sourcesOf = (ledger: Ledger, { kind }: Goal): object[] => {
  const { costs, events, tasks, projects, rates, categories } = ledger;
  return {
    spend: [costs, events, projects, rates, categories],
    events: [events, projects],
    tasks: [tasks, events, projects],
    checkIn: [ledger['goal-entries']],
  }[kind];
};

type OfGoal<Result> = (ledger: Ledger, viewer: Viewer, goal: Goal) => Result;

/** Remembers a result for each goal until a table that it counts changes, so that a save works out only what it can reach. */
export const rememberByGoal = <Result>(
  compute: OfGoal<Result>,
): OfGoal<Result> => {
  const remembered = rememberBySources<Result>();
  return (ledger, viewer, goal) =>
    remembered(goal, [viewer, ...sourcesOf(ledger, goal)], () =>
      compute(ledger, viewer, goal),
    );
};

/** Null unless the goal is active. */
export const progressOf = rememberByGoal(
  (ledger, viewer, goal): GoalProgress | null => {
    const period = currentPeriod(ledger, goal, viewer);
    return period && { goal: inCurrency(goal, viewer), period };
  },
);
