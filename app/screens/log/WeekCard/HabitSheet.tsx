import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row, Sheet, Stack, Text, Touch } from '@components';
import type { StreakLength } from '@domain/goals/streaks';
import type { Habit, HabitDay } from '@domain/log/week';
import { openTasks } from '@domain/tasks/lists';
import { seriesOf } from '@domain/tasks/occurrence';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { DayDot } from './DayDot';
import { styles } from './styles';
import { useHabitActions } from './useHabitActions';
import { cellName, checkedOf, offerText, summaryOf } from './words';

type HabitSheetProps = {
  habit: Habit;
  streak: StreakLength | undefined;
  onClose: () => void;
};

/** A habit's days at full size, where they can also be skipped, and the ways to its own pages. */
export const HabitSheet = ({
  habit,
  streak,
  onClose,
}: HabitSheetProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { tasks } = useLedger();
  const { today } = useViewer();
  const actions = useHabitActions(onClose);
  const { id, routine, progress } = habit;
  const summary = summaryOf(progress, streak);

  const handleEdit = (): void => {
    onClose();
    if (routine) {
      const next = openTasks(tasks, today).find(task => seriesOf(task) === id);
      navigation.navigate('TaskEditor', { id: (next ?? routine).id });
    } else {
      navigation.navigate('CheckIn', { draft: { goalId: id } });
    }
  };

  const handleGoal = (goalId: string): void => {
    onClose();
    navigation.navigate('Goal', { id: goalId });
  };

  const renderDay = (cell: HabitDay): ReactNode => {
    const { day, state } = cell;
    return (
      <Row
        flat
        key={day}
        title={format.day(day)}
        subtitle={
          state === 'free' ? '' : t(`log.week.states.${state as 'due'}`)
        }
        trailing={
          <>
            {routine && (state === 'due' || state === 'missed') && (
              <Button
                kind="plain"
                label={t('log.week.skip')}
                accessibilityLabel={`${t('log.week.skip')}: ${format.day(day)}`}
                onPress={() => actions.skip(habit, day)}
              />
            )}
            <Touch
              {...(routine && {
                role: 'checkbox',
                'aria-checked': checkedOf(cell),
              })}
              aria-label={cellName(habit, cell, today)}
              onPress={() => actions.tick(habit, day)}
              style={styles.column(true)}>
              <DayDot state={state} offer={offerText(habit)} />
            </Touch>
          </>
        }
      />
    );
  };

  return (
    <Sheet visible title={habit.title} onClose={onClose}>
      {!!summary && <Text tone="muted">{summary}</Text>}
      <Stack row wrap>
        {progress && (
          <Button
            icon="flag-outline"
            label={t('log.week.openGoal')}
            onPress={() => handleGoal(progress.goal.id)}
          />
        )}
        <Button
          icon={routine ? 'create-outline' : 'add'}
          label={t(routine ? 'log.week.editRoutine' : 'goals.checkIn.title')}
          onPress={handleEdit}
        />
      </Stack>
      <Stack gap={0}>
        {habit.cells
          .filter(({ state }) => state !== 'off')
          .reverse()
          .map(renderDay)}
      </Stack>
    </Sheet>
  );
};
