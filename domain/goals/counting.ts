import { type Day, dayOf, type DayRange, monthOf } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { Goal } from '../entities/goal';
import { type Ledger, remember, type Shelf, shelvesOf } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Query } from '../reports/query';
import { entriesOf, eventsOf, tasksOf } from '../reports/records';
import { addTo, spendingByDay } from '../reports/spending';

type Counted = Pick<Goal, 'id' | 'kind' | 'filter' | 'currency'>;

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

/** Names the records that count toward a goal in a range. */
export const queryOf = (
  goal: Counted,
  viewer: Viewer,
  range: DayRange,
): Query => {
  const { category, tag, eventKind, projectId, seriesId } = goal.filter;
  const linked = {
    range,
    tag: tag || undefined,
    eventKind: eventKind ?? undefined,
    projectId: projectId ?? undefined,
  };
  switch (goal.kind) {
    case 'spend':
      return {
        ...linked,
        of: 'costs',
        category: category || undefined,
        currency: goal.currency ?? viewer.currency,
        basis: 'mine',
      };
    case 'events':
      return { ...linked, of: 'events' };
    case 'tasks':
      return {
        ...linked,
        of: 'tasks',
        done: true,
        seriesId: seriesId ?? undefined,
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
    for (const event of eventsOf(ledger, query)) {
      addTo(amounts, dayOf(event.startAt), 1);
    }
  } else if (goal.kind === 'tasks') {
    for (const task of tasksOf(ledger, viewer, query)) {
      addTo(amounts, dayOf(task.doneAt ?? task.dueAt), 1);
    }
  } else {
    for (const entry of entriesOf(ledger, query)) {
      addTo(amounts, entry.date, entry.value);
    }
  }
  return amounts;
};

const datesOn = remember((shelf: Shelf<Cost>) => [
  ...new Set(shelf.rows.map(cost => cost.date)),
]);

/** The days with a cost of any kind, in the months that a range touches, oldest first. */
export const daysWithCosts = (ledger: Ledger, range: DayRange): Day[] => {
  const first = monthOf(range.from);
  const last = monthOf(range.to);
  return shelvesOf(ledger.costs)
    .flatMap(({ month, shelf }) =>
      month >= first && month <= last ? datesOn(shelf) : [],
    )
    .sort();
};

/** Check-ins may have decimals: 0.1 and 0.7 must reach 0.8. */
export const tidy = (sum: number): number => Math.round(sum * 1e6) / 1e6;
