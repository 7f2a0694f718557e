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

type HabitRowProps = {
  habit: Habit;
  streak: StreakLength | undefined;
  today: Day;
  weekStart: Weekday;
  /** Both keep their identity, so that a tick draws only its own row again. */
  onOpen: (id: string) => void;
  onTick: (id: string, day: Day) => void;
};

const Row = ({
  habit,
  streak,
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
        style={styles.name}>
        <Text variant="label" numberOfLines={1}>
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
      </Touch>
      {habit.cells.map(cell => {
        const { day, state } = cell;
        const isToday = day === today;
        const mark = (
          <DayDot
            state={state}
            isToday={isToday}
            offer={isToday ? offerText(habit) : undefined}
          />
        );
        if (state === 'off') {
          return (
            <View key={day} style={styles.column(isToday)}>
              {mark}
            </View>
          );
        }
        // The name opens the same days at full size, so Tab passes over the narrow ones.
        return (
          <Touch
            key={day}
            {...(routine && {
              role: 'checkbox',
              'aria-checked': checkedOf(cell),
            })}
            {...(!isToday && { testID: 'past-day', tabIndex: -1 })}
            aria-label={cellName(habit, cell, today)}
            onPress={() => onTick(id, day)}
            style={styles.column(isToday)}>
            {mark}
          </Touch>
        );
      })}
    </View>
  );
};

export const HabitRow = memo(Row, isEqual);
