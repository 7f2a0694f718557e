import { type Day, dayOf } from '../dates/days';
import type { Goal } from '../entities/goal';

export type Pause = Goal['pauses'][number];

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
