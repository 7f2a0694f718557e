import { type Day, dayOf, type DayRange, earlierOf } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Query } from '../reports/query';
import { countedOn, pastEvents, tasksOf } from '../reports/records';
import { addTo, spendingByDay } from '../reports/spending';
import { type RoutineDay, routineDays } from '../tasks/routines';
import { checkInsWithin } from './checkIn';
import type { Filter } from './filters';
import { lifeOf, spanAt } from './periods';

type Counted = Omit<Goal, 'filter'> & { filter: Filter };

/** A goal as it is shown: a limit always has a currency, and a count of events or tasks never. */
export const inCurrency = (goal: Goal, viewer: Viewer): Goal => {
  const currency = {
    spend: goal.currency ?? viewer.currency,
    events: null,
    tasks: null,
    checkIn: goal.currency,
  }[goal.kind];
  return currency === goal.currency ? goal : { ...goal, currency };
};

/** A routine counts by its due days, so today also stands for the period's later ones that were done early. */
const withDaysDoneEarly = (
  goal: Counted,
  { today, weekStart }: Viewer,
  range: DayRange,
): DayRange => {
  const to = earlierOf(spanAt(goal, today, weekStart).to, lifeOf(goal).to);
  return range.to === today && to > today ? { ...range, to } : range;
};

/** Names the records that count toward a goal in a range. */
export const queryOf = (
  goal: Counted,
  viewer: Viewer,
  range: DayRange,
): Query => {
  const { category, categoryNames } = goal.filter;
  const { tag, eventKind, eventId, projectId, seriesId } = goal.filter;
  const linked = {
    range,
    tag: tag || undefined,
    eventKind: eventKind ?? undefined,
    eventId: eventId ?? undefined,
    projectId: projectId ?? undefined,
  };
  switch (goal.kind) {
    case 'spend':
      return {
        ...linked,
        of: 'costs',
        ...(categoryNames
          ? { categoryNames }
          : { category: category || undefined }),
        currency: goal.currency ?? viewer.currency,
        basis: 'mine',
      };
    case 'events':
      return { ...linked, of: 'events', done: true };
    case 'tasks':
      return {
        ...linked,
        of: 'tasks',
        done: true,
        ...(seriesId && {
          seriesId,
          range: withDaysDoneEarly(goal, viewer, range),
        }),
      };
    case 'checkIn':
      return { of: 'goal-entries', range, goalId: goal.id };
  }
};

/** What each day of a range adds to a goal. Days with nothing are left out. */
export const amountsByDay = (
  ledger: Ledger,
  goal: Counted,
  viewer: Viewer,
  range: DayRange,
): Map<Day, number> => {
  const query = queryOf(goal, viewer, range);
  if (goal.kind === 'spend') {
    return spendingByDay(ledger, viewer, query);
  }
  const amounts = new Map<Day, number>();
  if (goal.kind === 'events') {
    for (const event of pastEvents(ledger, viewer, query)) {
      addTo(amounts, dayOf(event.startAt), 1);
    }
  } else if (goal.kind === 'tasks') {
    for (const task of tasksOf(ledger, viewer, query)) {
      addTo(amounts, earlierOf(countedOn(task, query), range.to), 1);
    }
  } else {
    for (const { date, value } of checkInsWithin(ledger, goal, range)) {
      addTo(amounts, date, value);
    }
  }
  return amounts;
};

/** The days of a range on which a goal's routine was due and not done, oldest first. */
export const undoneDays = (
  ledger: Ledger,
  { kind, filter: { seriesId } }: Counted,
  viewer: Viewer,
  range: DayRange,
): RoutineDay[] =>
  kind === 'tasks' && seriesId
    ? routineDays(ledger.tasks, viewer.today, seriesId, range).filter(
        ({ state }) => state !== 'done',
      )
    : [];

/** Check-ins may have decimals: 0.1 and 0.7 must reach 0.8. */
export const tidy = (sum: number): number => Math.round(sum * 1e6) / 1e6;
