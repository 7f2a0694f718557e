import {
  addDays,
  type Day,
  dayOf,
  type DayRange,
  overlap,
} from '../dates/days';
import type { Goal } from '../entities/goal';
import { NO_END } from './periods';

type Pause = Goal['pauses'][number];

/** `archived` decides. Where a caller set it and not `pauses`, the day of that write stands in. */
export const pausesOf = (goal: Goal): Pause[] => {
  const written = dayOf(goal.updatedAt);
  if (!goal.archived) {
    return goal.pauses.map(({ from, to }) => ({ from, to: to ?? written }));
  }
  return goal.pauses.some(({ to }) => to === null)
    ? goal.pauses
    : [...goal.pauses, { from: written, to: null }];
};

export const archivedOn = (goal: Goal): Day | null =>
  pausesOf(goal).find(({ to }) => to === null)?.from ?? null;

/** The days that count neither way. The day of archiving and the day of resuming both count. */
export const pausedDays = (goal: Goal): DayRange[] =>
  pausesOf(goal)
    .map(({ from, to }) => ({
      from: addDays(from, 1),
      to: to ? addDays(to, -1) : NO_END,
    }))
    .filter(({ from, to }) => from <= to);

export const partsWithin = (
  ranges: readonly DayRange[],
  within: DayRange,
): DayRange[] => ranges.flatMap(range => overlap(range, within) ?? []);

export const archiveGoal = (goal: Goal, today: Day): Goal =>
  goal.archived
    ? goal
    : {
        ...goal,
        archived: true,
        pauses: [...pausesOf(goal), { from: today, to: null }],
      };

/** The days in the archive stay on record, so that they never turn into misses. */
export const restoreGoal = (goal: Goal, today: Day): Goal => ({
  ...goal,
  archived: false,
  pauses: pausesOf(goal)
    .map(({ from, to }) => ({ from, to: to ?? today }))
    .filter(({ from, to }) => from < to),
});
