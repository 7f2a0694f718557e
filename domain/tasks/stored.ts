import {
  type Day,
  dayOf,
  type DayRange,
  isWithin,
  type Month,
  monthOf,
} from '../dates/days';
import { isOpen, type Task } from '../entities/task';
import { groupBy } from '../group';
import {
  type Ledger,
  monthsWithRecords,
  recordsIn,
  summarize,
} from '../ledger/table';
import { compare } from '../lists';
import { remember, rememberEach } from '../remember';
import { ALL_TIME } from '../reports/period';
import { bySchedule, isUntouched, scheduledDay, seriesOf } from './occurrence';

export type Tasks = Ledger['tasks'];

/** Made by the app, and taken back before its turn came. */
const isWithdrawn = (task: Task): boolean =>
  task.skipped && !task.doneAt && isUntouched(task);

const isEnd = (task: Task): boolean => task.ended && !task.doneAt;

/** Lower says more. */
const rankOf = (task: Task): number =>
  [task.doneAt, task.skipped, task.missed, !isUntouched(task), true].findIndex(
    Boolean,
  );

/** Ids from 1.1 do not derive from the day, so two devices can each have a record for one. */
const givesWay = (task: Task, other: Task): boolean =>
  other !== task &&
  (rankOf(other) - rankOf(task) || compare(other.id, task.id)) < 0 &&
  Boolean(task.scheduledOn ?? other.scheduledOn) &&
  task.previousId !== other.id &&
  other.previousId !== task.id;

/** One routine's records in order, with the one that says most for each day. */
const oneForEachDay = (records: readonly Task[]): Task[] =>
  [...groupBy(records, scheduledDay).values()]
    .flatMap(day =>
      day.filter(task => !day.some(other => givesWay(task, other))),
    )
    .sort(bySchedule);

/** What is done, skipped or missed of the tasks that were due in one month. */
export type ClosedTasks = {
  tasks: readonly Task[];
  /** Each routine's, in order. */
  bySeries: ReadonlyMap<string, readonly Task[]>;
  /** The marks that ended routines leave. */
  ends: readonly Task[];
};

const NONE: readonly Task[] = [];

const unwithdrawnIn = summarize((records: readonly Task[]): readonly Task[] =>
  records.filter(task => !isWithdrawn(task)),
);

const closedOf = remember((plain: readonly Task[]) =>
  remember((spread: readonly Task[]): ClosedTasks => {
    const records = [...plain, ...spread];
    const shown = records.filter(task => !isEnd(task));
    const bySeries = new Map(
      Array.from(groupBy(shown, seriesOf), ([seriesId, occurrences]) => [
        seriesId,
        oneForEachDay(occurrences),
      ]),
    );
    return {
      tasks: shown.filter(task => !seriesOf(task)).concat(...bySeries.values()),
      bySeries,
      ends: records.filter(isEnd),
    };
  }),
);

/** It keeps its identity until one of the month's closed tasks changes. */
export const closedIn = rememberEach(
  (tasks: Tasks, month: Month): ClosedTasks => {
    const [plain = NONE] = unwithdrawnIn(tasks, { month, kinds: [''] });
    const [spread = NONE] = unwithdrawnIn(tasks, { month, kinds: ['spread'] });
    return closedOf(plain)(spread);
  },
);

/** For the whole of each month that a range touches, oldest first. */
export const closedAround = (tasks: Tasks, range?: DayRange): ClosedTasks[] =>
  monthsWithRecords(tasks, { range, kinds: ['', 'spread'] }).map(month =>
    closedIn(tasks, month),
  );

const shownIn = remember(({ tasks }: ClosedTasks) => new Set(tasks));

/** The tasks that were done in a range, whenever they were due. */
export const doneWithin = (tasks: Tasks, range: DayRange): Task[] => {
  const dueElsewhere = recordsIn(tasks, { kinds: ['spread'] }).filter(
    ({ dueAt }) =>
      monthOf(dueAt) < monthOf(range.from) ||
      monthOf(dueAt) > monthOf(range.to),
  );
  return dueElsewhere
    .concat(...closedAround(tasks, range).map(closed => closed.tasks))
    .filter(({ doneAt }) => doneAt && isWithin(dayOf(doneAt), range));
};

export const since = (from: Day): DayRange => ({ ...ALL_TIME, from });

/** The stored end of a routine that has something open. */
export type OpenRoutine = {
  /** Its records from the month of the oldest open one, in order, with the mark of its end. */
  records: readonly Task[];
  /** The last of them, from which the routine goes on. None once it has ended. */
  last: Task | undefined;
  /** Open records that wait unseen, such as an untouched successor of a task that is open again. */
  hidden: readonly Task[];
};

const isSame = (a: readonly Task[], b: readonly Task[]): boolean =>
  a.length === b.length && a.every((task, index) => task === b[index]);

/** By a routine's last record, so that what is remembered of it outlives edits of the others. */
const knownLatest = new WeakMap<Task, OpenRoutine>();

const latestOf = (
  tasks: Tasks,
  seriesId: string,
  open: Task[],
): OpenRoutine => {
  const [from] = open
    .flatMap(task => [dayOf(task.dueAt), scheduledDay(task)])
    .sort();
  const records = oneForEachDay(
    open.concat(
      ...closedAround(tasks, since(from)).map(({ bySeries, ends }) => [
        ...(bySeries.get(seriesId) ?? []),
        ...ends.filter(task => task.seriesId === seriesId),
      ]),
    ),
  );
  const openIds = new Set<string | null>(open.map(task => task.id));
  const waits = ([before, task]: Task[]): boolean =>
    task !== undefined &&
    isOpen(before) &&
    isOpen(task) &&
    isUntouched(task) &&
    openIds.has(task.previousId);
  while (waits(records.slice(-2))) {
    records.pop();
  }
  const last = records[records.length - 1];
  const hidden = open.filter(task => !records.includes(task));
  const known = knownLatest.get(last);
  if (known && isSame(known.records, records) && isSame(known.hidden, hidden)) {
    return known;
  }
  const latest = { records, last: isOpen(last) ? last : undefined, hidden };
  knownLatest.set(last, latest);
  return latest;
};

type Open = {
  /** Tasks that belong to no routine. */
  single: readonly Task[];
  routines: ReadonlyMap<string, OpenRoutine>;
};

/** Reads nothing from before the oldest open task of a routine. */
export const openOf = remember((tasks: Tasks): Open => {
  const open = recordsIn(tasks, { kinds: ['open'] });
  return {
    single: open.filter(task => !seriesOf(task)),
    routines: new Map(
      Array.from(groupBy(open, seriesOf), ([seriesId, records]) => [
        seriesId,
        latestOf(tasks, seriesId, records),
      ]),
    ),
  };
});

/** A hidden record belongs in no list, count or export. */
export const isVisible = (tasks: Tasks, task: Task): boolean =>
  isOpen(task)
    ? !openOf(tasks)
        .routines.get(seriesOf(task) ?? '')
        ?.hidden.includes(task)
    : shownIn(closedIn(tasks, monthOf(task.dueAt))).has(task);
