import type { DayRange } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Viewer } from '../ledger/viewer';
import { openSince, type Schedule, spanAt } from './periods';

type Targets = Goal['targets'];

/** The latest target set by the end of a period, or the first one for periods before it. */
export const targetFor = (targets: Targets, { to }: DayRange): number => {
  let first = targets[0];
  let latest: Targets[number] | undefined;
  for (const target of targets) {
    if (target.from < first.from) {
      first = target;
    }
    if (target.from <= to && (!latest || target.from >= latest.from)) {
      latest = target;
    }
  }
  return (latest ?? first).value;
};

/** The target of today's period, or of the first if the goal has yet to start. */
export const targetNow = (
  goal: Schedule & Pick<Goal, 'targets'>,
  { today, weekStart }: Viewer,
): number => {
  const day = today < goal.startsOn ? goal.startsOn : today;
  const span = spanAt(goal, day, weekStart);
  return targetFor(goal.targets, span.to < day ? { ...span, to: day } : span);
};

/** A new target applies from the current period on; past periods keep theirs. */
export const withTarget = (
  goal: Schedule & Pick<Goal, 'targets'>,
  value: number,
  viewer: Viewer,
): Targets => {
  if (goal.targets.length > 0 && targetNow(goal, viewer) === value) {
    return goal.targets;
  }
  const from = openSince(goal, viewer.today, viewer.weekStart);
  const past = goal.targets.filter(target => target.from < from);
  if (from <= goal.startsOn || goal.targets.length === 0) {
    return [{ from: goal.startsOn, value }];
  }
  // A goal whose start was moved back has a past, though no target dates from then.
  const kept =
    past.length > 0
      ? past
      : [{ from: goal.startsOn, value: goal.targets[0].value }];
  // Dated today, so that it stays in today's week whichever day weeks later start on.
  return [...kept, { from: viewer.today, value }];
};
