import type { DayRange } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Viewer } from '../ledger/viewer';
import { openSince } from './periods';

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
