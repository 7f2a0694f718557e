import { t } from 'i18next';

import { numberFrom } from '@components';
import {
  type Day,
  dayOf,
  localDateTime,
  timeOf,
  type Weekday,
  weekdayOf,
} from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import {
  type Recurrence,
  recurrenceSchema,
  type Task,
} from '@domain/entities/task';
import { dueAtOn, firstDay } from '@domain/tasks/recurrence';

import type { Link } from '../../links/links';

export type Repeat = Recurrence['type'] | 'none';

export type TaskValues = {
  title: string;
  due: Day;
  /** The day that the user chose, from which a rule's first day is counted. */
  start: Day;
  repeat: Repeat;
  interval: string;
  weekdays: Weekday[];
  monthDay: string;
  reminderTime: string | null;
  link: Link;
  doneOn: Day | null;
};

type Errors = Partial<Record<keyof TaskValues, string>>;

/** A task is due on a day; this is the time that its `dueAt` carries. */
const DUE_TIME = '09:00';

export const SHOWN_AT = {
  dueAt: 'due',
  doneAt: 'doneOn',
  interval: 'interval',
  weekdays: 'weekdays',
  monthDay: 'monthDay',
} as const;

export const valuesOf = (
  task: Partial<Draft<'tasks'>>,
  today: Day,
): TaskValues => {
  const due = task.dueAt ? dayOf(task.dueAt) : today;
  const {
    type = 'none',
    interval = 1,
    weekdays = [],
    monthDay,
  } = task.recurrence ?? {};
  return {
    title: task.title ?? '',
    due,
    start: due,
    repeat: type === 'daily' && interval > 1 ? 'everyNDays' : type,
    interval: String(interval),
    weekdays,
    monthDay: String(monthDay ?? ''),
    reminderTime: task.reminderTime ?? null,
    link: { eventId: task.eventId ?? null, projectId: task.projectId ?? null },
    doneOn: task.doneAt ? dayOf(task.doneAt) : null,
  };
};

/** A newly chosen kind of repeat starts out fitting the due day. */
export const repeatValues = (
  repeat: Repeat,
  start: Day,
): Partial<TaskValues> => ({
  repeat,
  interval: repeat === 'everyNDays' ? '2' : '1',
  weekdays: [weekdayOf(start)],
  monthDay: String(Number(start.slice(8))),
});

const readRule = ({
  repeat,
  ...values
}: TaskValues): { rule: Recurrence | null; errors: Errors } => {
  if (repeat === 'none') {
    return { rule: null, errors: {} };
  }
  const interval = numberFrom(values.interval);
  const monthDay =
    repeat === 'monthly' ? numberFrom(values.monthDay) : undefined;
  return {
    rule: {
      type: repeat,
      interval: interval.value ?? 0,
      weekdays: repeat === 'weekly' ? [...values.weekdays].sort() : [],
      monthDay: monthDay?.value ?? null,
    },
    errors: { interval: interval.error, monthDay: monthDay?.error },
  };
};

/** The rule in the form, once it is whole and valid. */
export const ruleOf = (values: TaskValues): Recurrence | undefined =>
  recurrenceSchema.safeParse(readRule(values).rule).data;

/** A change to the rule, with the due day moved to the first that suits it. */
export const withDue = (
  values: TaskValues,
  patch: Partial<TaskValues>,
): Partial<TaskValues> => {
  const rule = ruleOf({ ...values, ...patch });
  return { ...patch, due: rule ? firstDay(values.start, rule) : values.start };
};

/** A datetime is rewritten only when its day changes. */
const movedTo = (day: Day, moment: string): string =>
  dayOf(moment) === day ? moment : dueAtOn(day, timeOf(moment));

export const draftOf = (
  values: TaskValues,
  existing: Task | undefined,
  now: number,
): Partial<Draft<'tasks'>> | { errors: Errors } => {
  const { rule, errors } = readRule(values);
  const moment = localDateTime(now);
  const { doneOn } = values;
  const doneAt = doneOn && movedTo(doneOn, existing?.doneAt ?? moment);
  if (doneOn && doneAt !== existing?.doneAt && doneOn > dayOf(moment)) {
    errors.doneOn = t('tasks.editor.doneInFuture');
  }
  return Object.values(errors).some(Boolean)
    ? { errors }
    : {
        title: values.title,
        dueAt: existing
          ? movedTo(values.due, existing.dueAt)
          : dueAtOn(values.due, DUE_TIME),
        recurrence: rule,
        reminderTime: values.reminderTime,
        doneAt,
        ...(doneAt && { skipped: false }),
        ...values.link,
      };
};
