import {
  addDays,
  type DateTime,
  type Day,
  dayOf,
  laterOf,
  timeOf,
} from '../dates/days';
import { isOpen, type Task } from '../entities/task';
import {
  bySchedule,
  dayAfter,
  isUntouched,
  scheduledDay,
  seriesOf,
} from './occurrence';
import { dueAtOn } from './recurrence';
import { occurrenceAfter, pendingDays, routineDays } from './routines';
import { closedAround, openOf, since, type Tasks } from './stored';

/** With `before`, the user's edit of a task. Without, a record that the app derives, stamped in 1970. */
type TaskWrite = { task: Task; before?: Task };

export type TaskChange = {
  /** To be stored all or not at all, in order. */
  writes: TaskWrite[];
  /** The day on which the routine is then next due. */
  next: Day | null;
};

/** Which task is changed, and when. */
export type ChangeTarget = { tasks: Tasks; today: Day; task: Task };

type Patch = Partial<Task>;

type Occurrence = { task: Task; stored: Task | undefined };

/** The target, and its routine's pending days through `until`. */
const occurrencesOf = (
  { tasks, today, task }: ChangeTarget,
  until: Day,
): Occurrence[] => {
  const latest = openOf(tasks).routines.get(seriesOf(task) ?? '');
  const all = (latest ? pendingDays(latest, today, until) : [])
    .filter(({ day, stored }) => stored || day <= until)
    .map(({ task: taskOf, stored }) => ({ task: taskOf(), stored }));
  return all.some(other => other.task.id === task.id)
    ? all
    : [...all, { task, stored: task }];
};

// A record is made first and edited after, so that only the edited fields get the user's stamp.
const writesOf = ({ task, stored }: Occurrence, patch?: Patch): TaskWrite[] => {
  const made = stored ? [] : [{ task }];
  if (patch) {
    const after = { ...task, ...patch };
    const seriesId = seriesOf(task) ?? seriesOf(after);
    return [...made, { task: { ...after, seriesId }, before: stored ?? task }];
  }
  if (stored && stored.missed !== task.missed) {
    return [isUntouched(stored) ? { task } : { task, before: stored }];
  }
  return made;
};

/**
 * Patches a task and others of its routine. The days that the routine has missed are stored
 * along with it, and so is the next occurrence once no later one is open.
 */
const change = (
  target: ChangeTarget,
  patchOf: (task: Task) => Patch | undefined,
): TaskChange => {
  const { tasks, today, task } = target;
  const seriesId = seriesOf(task);
  const latest = openOf(tasks).routines.get(seriesId ?? '');
  const { last, hidden = [] } = latest ?? {};
  const until = laterOf(today, scheduledDay(task));
  const occurrences = occurrencesOf(target, until)
    .sort((a, b) => bySchedule(a.task, b.task))
    .map(each => ({ ...each, patch: patchOf(each.task) }));
  const writes = occurrences.flatMap(each => writesOf(each, each.patch));
  const after = occurrences.map(each => ({ ...each.task, ...each.patch }));

  const tip = after[after.length - 1];
  const goesOn = seriesId ? Boolean(last) : isOpen(task);
  const day = goesOn && !isOpen(tip) && !tip.ended && dayAfter(tip);
  if (day) {
    const successor = occurrenceAfter(latest, tip, day);
    writes.push({ task: successor });
    after.push(successor);
  }
  // A deletion would be stamped now, and no occurrence from 1970 could ever replace it.
  const open = after.filter(isOpen);
  if (!open.some(({ id }) => id === last?.id)) {
    writes.push(
      ...hidden
        .filter(isUntouched)
        .filter(({ id }) => !after.some(other => other.id === id))
        .map(other => ({ task: { ...other, skipped: true } })),
    );
  }
  const [next = null] = open.map(({ dueAt }) => dayOf(dueAt)).sort();
  return { writes, next };
};

const changeOne = (target: ChangeTarget, patch: Patch): TaskChange =>
  change(target, ({ id }) => (id === target.task.id ? patch : undefined));

/** `doneAt` says when. A missed day that is ticked afterwards was done on that day. */
export const check = (target: ChangeTarget, doneAt: DateTime): TaskChange =>
  changeOne(target, { doneAt, skipped: false, missed: false });

const SKIPPED: Patch = { doneAt: null, skipped: true, missed: false };

export const skip = (target: ChangeTarget): TaskChange =>
  changeOne(target, SKIPPED);

/** Skips every day that a routine has fallen behind by. */
export const skipToToday = (target: ChangeTarget): TaskChange =>
  change(target, task =>
    dayOf(task.dueAt) < target.today ? SKIPPED : undefined,
  );

/** A past day is missed if a later one has come, or if its routine has ended. */
const reopened = ({ tasks, today, task }: ChangeTarget): Patch => {
  const seriesId = seriesOf(task);
  const range = { from: addDays(dayOf(task.dueAt), 1), to: today };
  const missed =
    seriesId !== null &&
    range.from <= today &&
    (routineDays(tasks, today, seriesId, range).length > 0 ||
      (task.recurrence !== null &&
        !openOf(tasks).routines.get(seriesId)?.last));
  return { doneAt: null, skipped: false, ended: false, missed };
};

/** Deletes nothing: an untouched successor is hidden for as long as the task is open. */
export const uncheck = (target: ChangeTarget): TaskChange =>
  changeOne(target, reopened(target));

const ENDED: Patch = { skipped: true, ended: true };

/** Ends the routine of any of its tasks. Its history stays, and so do the days that it missed. */
export const endRoutine = (target: ChangeTarget): TaskChange => {
  const { tasks, today, task } = target;
  const latest = openOf(tasks).routines.get(seriesOf(task) ?? '');
  const days = latest ? pendingDays(latest, today, today) : [];
  const coming = days.find(({ day }) => day >= today)?.task() ?? task;
  return change({ ...target, task: coming }, other => {
    if (!isOpen(other)) {
      return undefined;
    }
    return dayOf(other.dueAt) < today ? { missed: true } : ENDED;
  });
};

/** The schedule restarts from a day, though never before an earlier occurrence. */
const rescheduled = (target: ChangeTarget, day: Day): Patch => {
  const { tasks, today, task } = target;
  const was = scheduledDay(task);
  if (day >= was) {
    return { scheduledOn: day };
  }
  const taken = closedAround(tasks, since(day))
    .flatMap(({ bySeries }) => bySeries.get(seriesOf(task) ?? '') ?? [])
    .concat(occurrencesOf(target, today).map(other => other.task))
    .map(scheduledDay)
    .filter(other => other < was)
    .map(other => addDays(other, 1));
  return { scheduledOn: [day, ...taken].sort().pop(), scheduleId: task.id };
};

const INHERITED = [
  'title',
  'note',
  'recurrence',
  'reminderTime',
  'eventId',
  'projectId',
] as const;

/**
 * Saves the fields of a task that were edited. Later occurrences follow an open one, but keep
 * their days unless `movesLater` says that the schedule restarts from its due day.
 */
export const edit = (
  target: ChangeTarget,
  edited: Patch,
  movesLater: boolean = false,
): TaskChange => {
  const { task } = target;
  const { dueAt, doneAt, recurrence } = { ...task, ...edited };
  const patch: Patch = {
    ...edited,
    ...(doneAt && { skipped: false, missed: false }),
    ...(task.doneAt && !doneAt && reopened(target)),
    ...(edited.skipped && SKIPPED),
  };
  if (seriesOf(task) && dayOf(dueAt) !== dayOf(task.dueAt)) {
    patch.scheduledOn = scheduledDay(task);
    if (dayOf(dueAt) >= target.today) {
      patch.missed = false;
    }
  }
  if (seriesOf(task) && movesLater) {
    Object.assign(patch, rescheduled(target, dayOf(dueAt)));
  }
  const inherited = Object.fromEntries(
    INHERITED.filter(field => field in edited).map(field => [
      field,
      edited[field],
    ]),
  );
  const follows = (other: Task): boolean =>
    isOpen(task) &&
    isOpen(other) &&
    bySchedule(task, other) < 0 &&
    Object.keys(inherited).length > 0;
  return change(target, other => {
    if (other.id === task.id) {
      return patch;
    }
    return follows(other) ? (recurrence ? inherited : ENDED) : undefined;
  });
};

/** Whether a task can move to tomorrow, which it cannot if its routine is due again by then. */
export const canPostpone = (task: Task, today: Day): boolean => {
  const next = dayAfter(task);
  return !next || next > addDays(today, 1);
};

export const moveTo = (target: ChangeTarget, day: Day): TaskChange =>
  edit(target, { dueAt: dueAtOn(day, timeOf(target.task.dueAt)) });

/** Takes back the user's part of a change. What the app derived stays, unseen where it no longer holds. */
export const undo = ({ writes }: TaskChange): TaskChange => ({
  writes: writes.flatMap(({ task, before }) =>
    before ? [{ task: before, before: task }] : [],
  ),
  next: null,
});

type TaskSaving = {
  entity: 'tasks';
  draft: Task;
  options: { base: Task } | { derived: true };
};

/** A change as the store takes it. An edit writes only the fields that it changed. */
export const savingsOf = ({ writes }: TaskChange): TaskSaving[] =>
  writes.map(({ task, before }) => ({
    entity: 'tasks',
    draft: task,
    options: before ? { base: before } : { derived: true },
  }));
