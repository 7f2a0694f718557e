import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { Text, Touch } from '@components';
import type { Day, Weekday } from '@domain/dates/days';
import type { StreakLength } from '@domain/goals/streaks';
import type { Habit } from '@domain/log/week';
import { scheduledDay } from '@domain/tasks/occurrence';

import { ruleText } from '../../tasks/describe';
import { DayDot } from './DayDot';
import { Standing } from './Standing';
import { styles } from './styles';
import { cellName, checkedOf, offerText, summaryOf } from './words';

/** Yesterday and today have room for a thumb. A tap on the earlier days opens them at full size. */
export const TAPPED_DAYS = 2;

type HabitRowProps = {
  habit: Habit;
  streak: StreakLength | undefined;
  /** How many of its last days are drawn. */
  days: number;
  today: Day;
  weekStart: Weekday;
  /** Both keep their identity, so that a tick draws only its own row again. */
  onOpen: (id: string) => void;
  onTick: (id: string, day: Day) => void;
};

const Row = ({
  habit,
  streak,
  days,
  today,
  weekStart,
  onOpen,
  onTick,
}: HabitRowProps): ReactNode => {
  const { t } = useTranslation();
  const { id, title, routine, progress, isOverdue } = habit;
  const rule =
    routine?.recurrence &&
    ruleText(routine.recurrence, scheduledDay(routine), weekStart);

  return (
    <View style={styles.row}>
      <Touch
        aria-label={[
          title,
          isOverdue && t('tasks.overdue'),
          rule,
          summaryOf(progress, streak),
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(id)}
        style={[styles.row, styles.grow]}>
        <View style={styles.name}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {isOverdue ? (
            <Text variant="caption" tone="danger">
              {t('tasks.overdue')}
            </Text>
          ) : (
            <Standing
              progress={progress}
              streak={streak}
              otherwise={rule ?? ''}
            />
          )}
        </View>
        {habit.cells.slice(-days, -TAPPED_DAYS).map(({ day, state }) => (
          <View key={day} style={styles.column(false)}>
            <DayDot state={state} size={14} />
          </View>
        ))}
      </Touch>
      {habit.cells.slice(-TAPPED_DAYS).map(cell => {
        const { day, state } = cell;
        const mark =
          day === today ? (
            <DayDot state={state} offer={offerText(habit)} />
          ) : (
            <DayDot state={state} size={24} />
          );
        if (state === 'off') {
          return (
            <View key={day} style={styles.column(true)}>
              {mark}
            </View>
          );
        }
        return (
          <Touch
            key={day}
            {...(routine && {
              role: 'checkbox',
              'aria-checked': checkedOf(cell),
            })}
            aria-label={cellName(habit, cell, today)}
            onPress={() => onTick(id, day)}
            style={styles.column(true)}>
            {mark}
          </Touch>
        );
      })}
    </View>
  );
};

export const HabitRow = memo(Row, isEqual);
