import { type Day, dayOf, isWithin } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { GoalEntry } from '../entities/goal';
import type { Task } from '../entities/task';
import { eventOf } from '../ledger/links';
import { type Ledger, recordsWithin, recordsIn } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { isVisible, outcomeOf, seriesOf } from '../tasks/outcome';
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
import { type CostPart, costPartsOf } from './spending';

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

/** An event counts on the day that it starts. To leave out planned ones, end the range today. */
export const eventsOf = (ledger: Ledger, query: Conditions): LifeEvent[] =>
  newestFirst(
    recordsWithin(ledger, 'events', query.range ?? ALL_TIME),
    query,
    event => event.startAt,
    [
      eventTest(query) ?? undefined,
      query.projectId && projectTest(ledger, query.projectId),
    ],
  );

/** By the day that they are due, or with `done` the day that they were done. */
export const tasksOf = (
  ledger: Ledger,
  { today }: Viewer,
  query: Conditions,
): Task[] => {
  const { range = ALL_TIME, done, outcomes, seriesId, projectId } = query;
  const isEvent = eventTest(query);
  const hasEvent: Test<Task> = task => {
    const event = eventOf(ledger, task);
    return Boolean(event && isEvent?.(event));
  };
  return newestFirst(
    done
      ? recordsIn(ledger.tasks, {
          range,
          kinds: ['', 'spread'],
          withSpread: true,
        })
      : recordsWithin(ledger, 'tasks', range),
    query,
    task => (done && task.doneAt) || task.dueAt,
    [
      done && (task => !!task.doneAt && isWithin(dayOf(task.doneAt), range)),
      !done && (task => isVisible(ledger.tasks, task)),
      outcomes && (task => outcomes.includes(outcomeOf(task, today))),
      seriesId && (task => seriesOf(task) === seriesId),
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
      return { of: query.of, records: eventsOf(ledger, query) };
    case 'tasks':
      return { of: query.of, records: tasksOf(ledger, viewer, query) };
    case 'goal-entries':
      return { of: query.of, records: entriesOf(ledger, query) };
  }
};
