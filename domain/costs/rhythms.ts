import { type Day, weekdayOf } from '../dates/days';
import type { Recurrence } from '../entities/task';

const RULES = {
  week: { type: 'weekly', interval: 1 },
  twoWeeks: { type: 'weekly', interval: 2 },
  month: { type: 'monthly', interval: 1 },
  twoMonths: { type: 'monthly', interval: 2 },
  quarter: { type: 'monthly', interval: 3 },
  halfYear: { type: 'monthly', interval: 6 },
  year: { type: 'monthly', interval: 12 },
} as const;

/** How often the app offers to repeat a cost. */
export type Rhythm = keyof typeof RULES;

export const RHYTHMS = Object.keys(RULES) as Rhythm[];

/** The rule that falls on the weekday or date of `day`. */
export const ruleOn = (day: Day, rhythm: Rhythm): Recurrence => {
  const isWeekly = RULES[rhythm].type === 'weekly';
  return {
    ...RULES[rhythm],
    weekdays: isWeekly ? [weekdayOf(day)] : [],
    monthDay: isWeekly ? null : Number(day.slice(8)),
  };
};

/** None for a rule that only the API can make. */
export const rhythmOf = (rule: Recurrence): Rhythm | undefined =>
  RHYTHMS.find(
    rhythm =>
      RULES[rhythm].type === rule.type &&
      RULES[rhythm].interval === rule.interval &&
      rule.weekdays.length <= 1,
  );

export const timesAYear = ({
  type,
  interval,
  weekdays,
}: Recurrence): number => {
  if (type === 'weekly') {
    return (52 * weekdays.length) / interval;
  }
  return (type === 'monthly' ? 12 : 365) / interval;
};
