import { remember } from '../remember';
import { periodOf } from '../costs/prorate';
import {
  type Day,
  dayOf,
  type DayRange,
  earlierOf,
  oneDay,
} from '../dates/days';
import type { Cost } from '../entities/cost';
import type { Goal } from '../entities/goal';
import { groupBy } from '../group';
import { type Ledger, summarize } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { compare } from '../lists';
import type { MonthLines } from '../reports/lines';
import type { Query } from '../reports/query';
import { countedOn, pastEvents, tasksOf } from '../reports/records';
import { countedMonths } from '../reports/scan';
import { addTo, spendingByDay } from '../reports/spending';
import { type RoutineDay, routineDays } from '../tasks/routines';
import { checkInsWithin } from './checkIn';
import { lifeOf, spanAt } from './periods';
import type { Filter } from './terms';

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

const daysOfCosts = summarize((costs: readonly Cost[]): DayRange[] => [
  ...[...new Set(costs.map(cost => cost.date))].sort().map(oneDay),
  ...costs.flatMap(cost => periodOf(cost) ?? []),
]);

/** Tells whether any of some ranges touches another. Ask it about ranges in the order of time. */
const toucher = (ranges: DayRange[]): ((range: DayRange) => boolean) => {
  ranges.sort((a, b) => compare(a.from, b.from));
  let next = 0;
  let reach = '';
  return ({ from, to }) => {
    for (; next < ranges.length && ranges[next].from <= to; next += 1) {
      reach = ranges[next].to > reach ? ranges[next].to : reach;
    }
    return reach >= from;
  };
};

/** For the periods of a range, oldest first: whether a cost of any kind, or a share of one, falls in it. */
export const costFinder = (
  ledger: Ledger,
  range: DayRange,
): ((period: DayRange) => boolean) =>
  toucher(daysOfCosts(ledger.costs, { range, withSpread: true }).flat());

/** A month's lines by the currency that they were paid in. */
const byCurrency = remember(({ lines }: MonthLines) => [
  ...groupBy(lines, ({ cost }) => cost.currency),
]);

/** For the periods of a query's range, oldest first: whether it counts a cost paid in another currency. */
export const foreignFinder = (
  ledger: Ledger,
  viewer: Viewer,
  query: Query,
): ((period: DayRange) => boolean) =>
  toucher(
    countedMonths(ledger, viewer, query)
      .flatMap(byCurrency)
      .flatMap(([currency, lines]) =>
        currency === query.currency ? [] : lines,
      )
      .map(({ cost, days }) => days ?? oneDay(cost.date)),
  );
