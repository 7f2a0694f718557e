import {
  addDays,
  type Day,
  dayOf,
  type DayRange,
  earlierOf,
  isWithin,
  laterOf,
} from '../dates/days';
import { isOpen, type Task } from '../entities/task';
import { compare } from '../lists';
import { remember, rememberEach } from '../remember';
import { dayAfter, occurrenceOn, scheduledDay } from './occurrence';
import { outcomeOf, type TaskOutcome } from './outcome';
import { daysThrough } from './recurrence';
import { closedAround, openOf, type OpenRoutine, type Tasks } from './stored';

export type DayState = 'done' | 'skipped' | 'missed' | 'toCome';

/** One occurrence of a routine, whether or not it has a record yet. */
export type RoutineDay = {
  /** The day that it is due. */
  day: Day;
  state: DayState;
  /** The state in more detail. */
  outcome: TaskOutcome;
  stored: Task | undefined;
  /** The occurrence as it stands, to show or to change. Making one takes time, so it waits to be asked. */
  task: () => Task;
};

const STATES: Record<TaskOutcome, DayState> = {
  onTime: 'done',
  late: 'done',
  skipped: 'skipped',
  overdue: 'missed',
  missed: 'missed',
  open: 'toCome',
  undated: 'toCome',
};

/** How far past today a routine's days are listed. */
const DAYS_AHEAD = 62;

/** Bounds what a routine that was dated far back by mistake has to catch up on. */
const MOST_MISSED = 1_000;

const byDay = (a: RoutineDay, b: RoutineDay): number => compare(a.day, b.day);

// A closed task's outcome does not depend on the day.
const closedDay = remember((task: Task): RoutineDay => {
  const outcome = outcomeOf(task, '');
  return {
    day: dayOf(task.dueAt),
    state: STATES[outcome],
    outcome,
    stored: task,
    task: () => task,
  };
});

/**
 * An occurrence after `previous`. It takes over the record that waits unseen for its day, and
 * avoids the id of one that a program has rescheduled.
 */
export const occurrenceAfter = (
  latest: OpenRoutine | undefined,
  previous: Task,
  day: Day,
): Task => {
  const task = occurrenceOn(previous, day);
  const waiting = latest?.hidden.find(other => scheduledDay(other) === day);
  if (waiting) {
    return { ...task, id: waiting.id };
  }
  return latest?.records.some(({ id }) => id === task.id)
    ? occurrenceOn({ ...previous, scheduleId: task.id }, day)
    : task;
};

/** The days that a routine's last record leads to, through `until`, and the one after them. */
const unstoredDays = (last: Task | undefined, until: Day): Day[] => {
  if (!last?.recurrence) {
    return [];
  }
  const days = daysThrough(scheduledDay(last), last.recurrence, until);
  const scheduledOn = days[days.length - 1] ?? scheduledDay(last);
  return days.concat(dayAfter({ ...last, scheduledOn }) ?? []);
};

/**
 * A routine's days that are not closed in storage, by due day: its open records, the days that
 * follow them through `until`, and one more. Of those that have come, only the latest is not missed.
 */
export const pendingDays = rememberEach(
  (latest: OpenRoutine, today: Day, until: Day): readonly RoutineDay[] => {
    const { records, last } = latest;
    const unstored = unstoredDays(last, until);
    const past = unstored.filter(day => day < today).length;
    const days = [
      ...records.map(stored => ({ day: dayOf(stored.dueAt), stored })),
      ...unstored
        .slice(Math.max(0, past - MOST_MISSED))
        .map(day => ({ day, stored: undefined })),
    ].sort((a, b) => compare(a.day, b.day));
    const current = days.filter(({ day }) => day <= today).pop();

    return days
      .filter(({ stored }) => !stored || isOpen(stored))
      .map(entry => {
        const { day, stored } = entry;
        const missed = day < today && entry !== current;
        const pending = day < today ? 'overdue' : 'open';
        const outcome = missed ? 'missed' : pending;
        let task = missed ? undefined : stored;
        return {
          day,
          state: STATES[outcome],
          outcome,
          stored,
          task: () =>
            (task ??= {
              ...(stored ?? occurrenceAfter(latest, last as Task, day)),
              missed,
            }),
        };
      });
  },
);

/** `pendingDays` through today, of every routine that has something open. */
export const pendingByRoutine = rememberEach(
  (tasks: Tasks, today: Day): ReadonlyMap<string, readonly RoutineDay[]> =>
    new Map(
      Array.from(openOf(tasks).routines, ([seriesId, latest]) => [
        seriesId,
        pendingDays(latest, today, today),
      ]),
    ),
);

/**
 * The one truth of a routine: each of its days in a range, oldest first. A day to which another
 * occurrence was moved is listed once for each. Days to come are listed for two months.
 */
export const routineDays = (
  tasks: Tasks,
  today: Day,
  seriesId: string,
  range: DayRange,
): RoutineDay[] => {
  const latest = openOf(tasks).routines.get(seriesId);
  const until = laterOf(today, earlierOf(range.to, addDays(today, DAYS_AHEAD)));
  return closedAround(tasks, range)
    .flatMap(({ bySeries }) => bySeries.get(seriesId) ?? [])
    .map(closedDay)
    .concat(latest ? pendingDays(latest, today, until) : [])
    .filter(({ day }) => isWithin(day, range))
    .sort(byDay);
};

export type Routine = {
  seriesId: string;
  /** The last occurrence, whose title and recurrence stand for the routine. */
  latest: Task;
  /** No more days will come. */
  ended: boolean;
};

const byTitle = (a: Routine, b: Routine): number =>
  compare(a.latest.title, b.latest.title) || compare(a.seriesId, b.seriesId);

/** The routines that have not ended, by title. Reads no history. */
export const runningRoutines = remember((tasks: Tasks): readonly Routine[] =>
  Array.from(openOf(tasks).routines)
    .flatMap(([seriesId, { last }]) =>
      last ? [{ seriesId, latest: last, ended: false }] : [],
    )
    .sort(byTitle),
);

/** Every routine, running ones first, then by title. Reads all history. */
export const routinesOf = remember((tasks: Tasks): readonly Routine[] => {
  const lasts = new Map<string, Task>();
  for (const { bySeries } of closedAround(tasks)) {
    bySeries.forEach((records, seriesId) =>
      lasts.set(seriesId, records[records.length - 1]),
    );
  }
  openOf(tasks).routines.forEach(({ records, last }, seriesId) =>
    last
      ? lasts.delete(seriesId)
      : lasts.set(seriesId, lasts.get(seriesId) ?? records[0]),
  );
  return runningRoutines(tasks).concat(
    Array.from(lasts, ([seriesId, latest]) => ({
      seriesId,
      latest,
      ended: true,
    })).sort(byTitle),
  );
});
