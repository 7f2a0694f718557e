import type { DayRange } from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { rangeOf, upTo } from '../reports/period';
import { countDone, routineHistories } from '../reports/tasks';
import { type Best, eventBest, goalBests, spendingBest } from './bests';
import { type EventStory, eventStory } from './events';
import { goalPasts, goalTallies, type GoalTally } from './goals';
import { isUnfinished, type ReviewPeriod } from './periods';
import { type SpendingStory, spendingStory } from './spending';

/** `kept` of `due` were done on their day. Skipped ones count neither way. */
export type RoutineTally = {
  seriesId: string;
  title: string;
  kept: number;
  due: number;
  skipped: number;
};

export type Review = {
  period: ReviewPeriod;
  /** The period's days so far. */
  range: DayRange;
  isUnfinished: boolean;
  isEmpty: boolean;
  spending: SpendingStory | null;
  events: EventStory | null;
  goals: GoalTally[];
  /** Best kept first. */
  routines: RoutineTally[];
  tasksDone: number;
  bests: Best[];
};

export const reviewOf = (
  ledger: Ledger,
  viewer: Viewer,
  period: ReviewPeriod,
): Review => {
  const range = upTo(rangeOf(period), viewer.today);
  const spending = spendingStory(ledger, viewer, period);
  const events = eventStory(ledger, viewer, range);
  const pasts = goalPasts(ledger, viewer, range);
  const goals = goalTallies(pasts);
  const routines = routineHistories(ledger, viewer, range)
    .map(({ seriesId, latest, rates, tally }) => ({
      seriesId,
      title: latest.title,
      kept: tally.onTime,
      due: rates.counted,
      skipped: tally.skipped,
    }))
    .sort((a, b) => b.kept / (b.due || 1) - a.kept / (a.due || 1));
  const tasksDone = countDone(ledger, range);

  return {
    period,
    range,
    isUnfinished: isUnfinished(period, viewer.today),
    isEmpty:
      !spending && !events && goals.length + routines.length + tasksDone === 0,
    spending,
    events,
    goals,
    routines,
    tasksDone,
    bests: [
      ...(spending ? spendingBest(ledger, viewer, period, spending) : []),
      ...(events ? eventBest(ledger, viewer, period, events.count) : []),
      ...pasts.flatMap(goalBests),
    ],
  };
};
