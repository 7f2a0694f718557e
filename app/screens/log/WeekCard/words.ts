import { t } from 'i18next';

import { format } from '@config/format';
import type { Day } from '@domain/dates/days';
import type { StreakLength } from '@domain/goals/streaks';
import type { GoalProgress } from '@domain/log/progress';
import type { Habit, HabitDay } from '@domain/log/week';
import { digitsOf } from '@domain/money/currency';

import { goalAmount, standingNowText, streakText } from '../../goals/words';

/** `7 km to go this week · Streak: 3 weeks` */
export const summaryOf = (
  progress: GoalProgress | null,
  streak: StreakLength | undefined,
): string =>
  [
    progress && standingNowText(progress.goal, progress.period),
    streak?.count &&
      (progress
        ? t('goals.streakOf', { span: streakText(progress.goal, streak) })
        : t('log.week.streaks.routine', { count: streak.count })),
  ]
    .filter(Boolean)
    .join(' · ');

/** `+5` or `+30k`, to fit a cell. */
export const offerText = ({ routine, progress, offered }: Habit): string => {
  if (routine) {
    return '';
  }
  const { currency } = progress.goal;
  const unit = currency ? 10 ** digitsOf(currency) : 1;
  return offered === null ? '+' : `+${format.compact(offered / unit)}`;
};

/** What a screen reader calls a cell. */
export const cellName = (
  { title, routine, progress, offered }: Habit,
  { day, state }: HabitDay,
  today: Day,
): string => {
  let name = title;
  if (!routine && state !== 'done') {
    name =
      offered === null
        ? t('goals.checkIn.named', { title })
        : t('goals.checkIn.quick', {
            title,
            amount: goalAmount(progress.goal, offered),
          });
  }
  return day === today ? name : `${format.weekdayDate(day)}: ${name}`;
};

export const checkedOf = ({
  state,
}: Pick<HabitDay, 'state'>): boolean | 'mixed' =>
  state === 'skipped' || state === 'partly' ? 'mixed' : state === 'done';
