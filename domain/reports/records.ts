import { type Day, dayOf } from '../dates/days';
import type { Cost } from '../entities/cost';
import { isOuting, type LifeEvent } from '../entities/event';
import type { GoalEntry } from '../entities/goal';
import type { Task } from '../entities/task';
import { hasBegun } from '../events/list';
import { groupBy } from '../group';
import { eventOf } from '../ledger/links';
import { type Ledger, recordsWithin } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import type { Money } from '../money/currency';
import { tasksDueWithin } from '../tasks/lists';
import { outcomeOf } from '../tasks/outcome';
import { routineDays } from '../tasks/routines';
import { doneWithin } from '../tasks/stored';
import {
  allOf,
  among,
  dayTest,
  eventTest,
  projectTest,
  type Test,
} from './match';
import { ALL_TIME } from './period';
import type { Conditions, Query } from './query';
import { scanCosts } from './scan';
import { searchOf } from './search';

/** What of a cost a query counts, in the query's currency. */
type CostPart = Money & { cost: Cost; approximate: boolean };

export type Found =
  | { of: 'costs'; records: CostPart[] }
  | { of: 'events'; records: LifeEvent[] }
  | { of: 'tasks'; records: Task[] }
  | { of: 'goal-entries'; records: GoalEntry[] };

const newestFirst = <T extends { id: string }>(
  records: readonly T[],
  query: Conditions,
  momentOf: (record: T) => Day,
  tests: Parameters<typeof allOf<T>>[0],
): T[] => {
  const isDay = dayTest(query) ?? undefined;
  const test = allOf<T>([
    query.ids && among(query.ids),
    isDay && (record => isDay(dayOf(momentOf(record)))),
    ...tests,
  ]);
  return (test ? records.filter(test) : [...records]).sort((a, b) =>
    momentOf(a) < momentOf(b) ? 1 : -Number(momentOf(a) > momentOf(b)),
  );
};

/** The costs behind a query's total, newest first. Their amounts add up to it. */
export const costPartsOf = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): CostPart[] => {
  const { currency = viewer.currency, basis = 'mine' } = query;
  const parts: CostPart[] = [];
  const spread = new Map<Cost, CostPart>();
  scanCosts(ledger, viewer, query, line => {
    const { cost, days, approximate } = line;
    if (line[basis] !== 0 && line.currency === currency) {
      const earlier = (days && spread.get(cost)?.amount) ?? 0;
      const amount = earlier + line[basis];
      const part = { cost, amount, currency, approximate };
      days ? spread.set(cost, part) : parts.push(part);
    }
  });
  const byDate = groupBy(
    [...parts, ...spread.values()],
    part => part.cost.date,
  );
  return [...byDate.keys()]
    .sort()
    .reverse()
    .flatMap(date => byDate.get(date) ?? []);
};

/** An event counts on the day that it starts. Planned ones are among them, and no Household is. */
export const eventsOf = (ledger: Ledger, query: Conditions): LifeEvent[] =>
  newestFirst(
    recordsWithin(ledger, 'events', query.range ?? ALL_TIME),
    query,
    event => event.startAt,
    [
      isOuting,
      eventTest(query) ?? undefined,
      query.projectId && projectTest(ledger, query.projectId),
      searchOf(ledger, query)?.event,
    ],
  );

/** The events that have begun, newest first. Planned ones are in no figure. */
export const pastEvents = (
  ledger: Ledger,
  viewer: Viewer,
  query: Conditions,
): LifeEvent[] =>
  eventsOf(ledger, query).filter(event => hasBegun(event, viewer));

const tasksWithin = (
  { tasks }: Ledger,
  today: Day,
  { range = ALL_TIME, done, seriesId }: Conditions,
): Task[] => {
  if (!done) {
    return tasksDueWithin(tasks, today, range, seriesId);
  }
  return seriesId
    ? routineDays(tasks, today, seriesId, range)
        .filter(({ state }) => state === 'done')
        .map(({ task }) => task())
    : doneWithin(tasks, range);
};

/** The day on which a query counts a task. */
export const countedOn = (task: Task, { done, seriesId }: Conditions): Day =>
  dayOf((done && !seriesId && task.doneAt) || task.dueAt);

export const tasksOf = (
  ledger: Ledger,
  { today }: Viewer,
  query: Conditions,
): Task[] => {
  const { outcomes, projectId } = query;
  const isEvent = eventTest(query);
  const hasEvent: Test<Task> = task => {
    const event = eventOf(ledger, task);
    return Boolean(event && isEvent?.(event));
  };
  return newestFirst(
    tasksWithin(ledger, today, query),
    query,
    task => countedOn(task, query),
    [
      outcomes && (task => outcomes.includes(outcomeOf(task, today))),
      projectId && projectTest(ledger, projectId),
      isEvent !== null && hasEvent,
    ],
  );
};

export const entriesOf = (ledger: Ledger, query: Conditions): GoalEntry[] =>
  newestFirst(
    recordsWithin(ledger, 'goal-entries', query.range ?? ALL_TIME),
    query,
    entry => entry.date,
    [query.goalId && (entry => entry.goalId === query.goalId)],
  );

/** The records that a query names, newest first. */
export const recordsOf = (
  ledger: Ledger,
  viewer: Viewer,
  query: Query,
): Found => {
  switch (query.of) {
    case 'costs':
      return { of: query.of, records: costPartsOf(ledger, viewer, query) };
    case 'events':
      return {
        of: query.of,
        records: query.done
          ? pastEvents(ledger, viewer, query)
          : eventsOf(ledger, query),
      };
    case 'tasks':
      return { of: query.of, records: tasksOf(ledger, viewer, query) };
    case 'goal-entries':
      return { of: query.of, records: entriesOf(ledger, query) };
  }
};
