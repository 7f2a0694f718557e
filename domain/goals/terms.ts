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

type PastFilters = Goal['pastFilters'];

type Calendar = Pick<Viewer, 'today' | 'weekStart'>;

/** What a period counts. */
export type Filter = Omit<PastFilters[number], 'replacedOn'>;

const CONDITIONS = [
  'category',
  'tag',
  'eventKind',
  'eventId',
  'projectId',
  'seriesId',
] as const;

const isSame = (a: Filter, b: Filter): boolean =>
  CONDITIONS.every(key => (a[key] || null) === (b[key] || null));

/** The filter that held when a period ended. */
export const filterFor = (goal: Goal, { to }: DayRange): Filter =>
  goal.pastFilters.find(({ replacedOn }) => replacedOn > to) ?? goal.filter;

/** Puts today's filter on record for the closed periods that have none of their own yet. */
const closeFilter = (
  goal: Goal,
  { today, weekStart }: Calendar,
): PastFilters => {
  const since = openSince(goal, today, weekStart);
  return since <= goal.startsOn ||
    goal.pastFilters.some(({ replacedOn }) => replacedOn >= since)
    ? goal.pastFilters
    : [...goal.pastFilters, { ...goal.filter, replacedOn: today }];
};

/** A goal's past filters once it takes a new one, which applies from the current period on. */
export const pastFiltersBefore = (
  goal: Goal,
  filter: Filter,
  calendar: Calendar,
): PastFilters =>
  isSame(goal.filter, filter) ? goal.pastFilters : closeFilter(goal, calendar);

/**
 * A goal's past filters with the names written out that their categories stand for. Save them
 * along with a renaming or merging, with `namesOf` as it answered before that change.
 */
export const pastFiltersNamed = (
  goal: Goal,
  namesOf: (category: string) => string[],
  viewer: Viewer,
): PastFilters =>
  (goal.filter.category ? closeFilter(goal, viewer) : goal.pastFilters).map(
    past =>
      past.category && !past.categoryNames
        ? { ...past, categoryNames: namesOf(past.category) }
        : past,
  );
