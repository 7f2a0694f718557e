import { dayOf } from '../dates/days';
import type { Draft } from '../entities';
import type { Goal } from '../entities/goal';
import { type Recurrence, recurrenceSchema } from '../entities/task';
import { isYearly } from './recurrence';

type Aim = { period: Goal['period']; value: number };

/** What keeping a routine comes to in each period. None where its days fit no period, such as every third day. */
export const aimOf = (rule: Recurrence): Aim | null => {
  if (rule.interval > 1) {
    return isYearly(rule) ? { period: 'year', value: 1 } : null;
  }
  if (rule.type === 'weekly') {
    return { period: 'week', value: new Set(rule.weekdays).size };
  }
  return { period: rule.type === 'monthly' ? 'month' : 'day', value: 1 };
};

/** The goal of keeping the routine that a new task starts. */
export const goalFor = (
  task: Draft<'tasks'> & { id: string },
): Draft<'goals'> | null => {
  const rule = recurrenceSchema.safeParse(task.recurrence).data;
  const aim = rule && aimOf(rule);
  const startsOn = dayOf(task.dueAt);
  return aim
    ? {
        title: task.title,
        kind: 'tasks',
        period: aim.period,
        startsOn,
        filter: { seriesId: task.id },
        targets: [{ from: startsOn, value: aim.value }],
      }
    : null;
};
