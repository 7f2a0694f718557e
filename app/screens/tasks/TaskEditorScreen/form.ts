import { t } from 'i18next';

import { numberFrom } from '@components';
import { ruleOn } from '@domain/costs/rhythms';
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
import {
  dueAtOn,
  firstDay,
  isYearly,
  ruleMovedTo,
} from '@domain/tasks/recurrence';
import type { Editor, EditorValues } from '@hooks/useEditor';

import { type Link, linkOf } from '../../links/links';

export type Repeat = Recurrence['type'] | 'yearly' | 'none';

type RuleValues = {
  repeat: Repeat;
  interval: string;
  weekdays: Weekday[];
  monthDay: string;
};

export type TaskValues = RuleValues & {
  /** Null for a task with no day. */
  due: Day | null;
  /** The day that the user chose last, from which a rule's first day is counted. */
  start: Day;
  /** Later occurrences count from the due day. Otherwise a routine keeps its schedule. */
  movesLater: boolean;
  hasGoal: boolean;
  link: Link;
  doneOn: Day | null;
};

export type TaskEditor = Editor<EditorValues<'tasks', TaskValues>>;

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

const ruleValues = (given: Draft<'tasks'>['recurrence']): RuleValues => {
  const rule = recurrenceSchema.safeParse(given).data;
  if (!rule) {
    return { repeat: 'none', interval: '1', weekdays: [], monthDay: '' };
  }
  const { type, interval, weekdays, monthDay } = rule;
  const repeat = type === 'daily' && interval > 1 ? 'everyNDays' : type;
  return {
    repeat: isYearly(rule) ? 'yearly' : repeat,
    interval: String(interval),
    weekdays,
    monthDay: String(monthDay ?? ''),
  };
};

export const valuesOf = (
  task: Partial<Draft<'tasks'>>,
  today: Day,
): TaskValues => {
  const start = task.dueAt && !task.undated ? dayOf(task.dueAt) : today;
  return {
    ...ruleValues(task.recurrence),
    due: task.undated ? null : start,
    start,
    movesLater: !(task.id && task.recurrence),
    hasGoal: false,
    link: linkOf(task),
    doneOn: task.doneAt ? dayOf(task.doneAt) : null,
  };
};

/** A newly chosen kind of repeat starts out fitting the due day. */
export const repeatValues = (repeat: Repeat, start: Day): RuleValues =>
  repeat === 'yearly'
    ? ruleValues(ruleOn(start, 'year'))
    : {
        repeat,
        interval: repeat === 'everyNDays' ? '2' : '1',
        weekdays: [weekdayOf(start)],
        monthDay: String(Number(start.slice(8))),
      };

const readRule = ({
  repeat,
  ...values
}: RuleValues): { rule: Recurrence | null; errors: Errors } => {
  if (repeat === 'none') {
    return { rule: null, errors: {} };
  }
  const type = repeat === 'yearly' ? 'monthly' : repeat;
  const interval = numberFrom(values.interval);
  const monthDay = type === 'monthly' ? numberFrom(values.monthDay) : undefined;
  return {
    rule: {
      type,
      interval: interval.value ?? 0,
      weekdays: type === 'weekly' ? [...values.weekdays].sort() : [],
      monthDay: monthDay?.value ?? null,
    },
    errors: { interval: interval.error, monthDay: monthDay?.error },
  };
};

/** The rule in the form, once it is whole and valid. */
export const ruleOf = (values: RuleValues): Recurrence | undefined =>
  recurrenceSchema.safeParse(readRule(values).rule).data;

/** A change to the rule, with the due day moved to the first that suits it. */
export const withRule = (
  values: TaskValues,
  patch: Partial<RuleValues>,
): Partial<TaskValues> => {
  const rule = ruleOf({ ...values, ...patch });
  const due = rule ? firstDay(values.start, rule) : values.start;
  return { ...patch, due, movesLater: true };
};

/** A change of the due day. The rule follows it, unless the routine keeps its schedule. */
export const withDue = (
  values: TaskValues,
  due: Day | null,
): Partial<TaskValues> => {
  if (!due) {
    return { due, repeat: 'none' };
  }
  const rule = values.movesLater && ruleOf(values);
  return { ...(rule && ruleValues(ruleMovedTo(due, rule))), due, start: due };
};

/** Makes later occurrences follow a moved one, or gives the routine its schedule back. */
export const withLater = (
  values: TaskValues,
  movesLater: boolean,
  existing: Task,
): Partial<TaskValues> => ({
  ...(movesLater
    ? withDue({ ...values, movesLater }, values.due)
    : ruleValues(existing.recurrence)),
  movesLater,
});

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
  const { due, doneOn } = values;
  const doneAt = doneOn && movedTo(doneOn, existing?.doneAt ?? moment);
  if (doneOn && doneAt !== existing?.doneAt && doneOn > dayOf(moment)) {
    errors.doneOn = t('goals.checkIn.future');
  }
  const filedAt = existing?.dueAt ?? dueAtOn(dayOf(moment), DUE_TIME);
  return Object.values(errors).some(Boolean)
    ? { errors }
    : {
        dueAt: due ? movedTo(due, filedAt) : filedAt,
        undated: !due,
        ...(!due && { reminderTime: null }),
        ...(values.movesLater && { recurrence: rule }),
        doneAt,
        ...values.link,
      };
};
