import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Day } from '@domain/dates/days';
import type { Goal } from '@domain/entities/goal';
import { isFinished, type Task } from '@domain/entities/task';
import { checkInsWithin } from '@domain/goals/checkIn';
import { dueOn, type Habit } from '@domain/log/week';
import { routineDays } from '@domain/tasks/routines';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

import { goalAmount } from '../../goals/words';
import { useTaskActions } from '../../tasks/useTaskActions';

type Action = (habit: Habit, day: Day) => void;

type HabitActions = {
  /** Ticks or unticks a routine's day. For a goal it checks in, or opens the check-in that the day has. */
  tick: Action;
  skip: Action;
};

/** `onLeave` runs before another screen opens. */
export const useHabitActions = (onLeave: () => void): HabitActions => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { today } = useViewer();
  const tasks = useTaskActions();
  const records = useRecordWriter();
  const { report, offerUndo } = useRecordActions();

  const taskOn = ({ id }: Habit, day: Day): Task | undefined =>
    dueOn(
      routineDays(ledger.tasks, today, id, { from: day, to: day }),
      day,
    )?.task();

  const checkIn = async (
    goal: Goal,
    date: Day,
    value: number,
  ): Promise<void> => {
    const draft = { goalId: goal.id, date, value };
    const result = await records.save('goal-entries', draft);
    if (report(result) && result.ok) {
      tap();
      const amount = goalAmount(goal, value);
      offerUndo(
        t('goals.checkIn.done', { amount, title: goal.title }),
        async () => report(await records.remove('goal-entries', result.record)),
      );
    }
  };

  return {
    tick: (habit, day) => {
      if (habit.routine) {
        const task = taskOn(habit, day);
        return task && (isFinished(task) ? tasks.toggle : tasks.tick)(task);
      }
      const { goal } = habit.progress;
      const isDone = habit.cells.some(
        cell => cell.day === day && cell.state === 'done',
      );
      if (!isDone && habit.offered !== null) {
        return checkIn(goal, day, habit.offered);
      }
      const entry = checkInsWithin(ledger, goal, { from: day, to: day }).pop();
      onLeave();
      navigation.navigate(
        'CheckIn',
        entry ? { id: entry.id } : { draft: { goalId: goal.id, date: day } },
      );
    },
    skip: (habit, day) => {
      const task = taskOn(habit, day);
      return task && tasks.skip(task);
    },
  };
};
