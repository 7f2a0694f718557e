import { t } from 'i18next';

import { format } from '@config/format';
import { type Day, dayOf, type Weekday } from '@domain/dates/days';
import type { Recurrence, Task } from '@domain/entities/task';
import { outcomeOf } from '@domain/tasks/outcome';
import { isYearly } from '@domain/tasks/recurrence';

export const weekFrom = (weekStart: Weekday): Weekday[] =>
  Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);

/** `Every Mon, Thu`. `from` is one of the rule's days. */
export const ruleText = (
  rule: Recurrence,
  from: Day,
  weekStart: Weekday,
): string => {
  if (isYearly(rule)) {
    return t('tasks.rule.year', { day: format.monthDay(from) });
  }
  const { interval } = rule;
  const isEach = interval === 1;
  if (rule.type === 'weekly') {
    const weekdays = weekFrom(weekStart)
      .filter(weekday => rule.weekdays.includes(weekday))
      .map(weekday => format.weekday(weekday, 'short'))
      .join(t('tasks.rule.separator'));
    return t(isEach ? 'tasks.rule.week' : 'tasks.rule.weeks', {
      interval,
      weekdays,
    });
  }
  if (rule.type === 'monthly') {
    return t(isEach ? 'tasks.rule.month' : 'tasks.rule.months', {
      interval,
      day: rule.monthDay,
    });
  }
  return t(isEach ? 'tasks.rule.day' : 'tasks.rule.days', { interval });
};

/** Where a task stands: `Overdue`, `Yesterday`. */
export const statusWords = (
  task: Task,
  today: Day,
  dayText: (day: Day) => string,
): string[] => {
  const outcome = outcomeOf(task, today);
  if (task.doneAt) {
    const late = outcome === 'late' ? [t('insights.outcomes.late')] : [];
    return [t('tasks.done'), dayText(dayOf(task.doneAt)), ...late];
  }
  const due = dayText(dayOf(task.dueAt));
  if (outcome === 'undated') {
    return [];
  }
  if (outcome === 'skipped' || outcome === 'overdue' || outcome === 'missed') {
    return [t(`tasks.${outcome}`), due];
  }
  return [task.reminderTime ? `${due} ${format.time(task.reminderTime)}` : due];
};
