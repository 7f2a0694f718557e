import { useTranslation } from 'react-i18next';

import { addDays, dayOf, localDateTime } from '@domain/dates/days';
import { isFinished, isOpen, type Task } from '@domain/entities/task';
import {
  type ChangeTarget,
  check,
  endRoutine,
  moveTo,
  savingsOf,
  skip,
  skipToToday,
  type TaskChange,
  uncheck,
  undo,
} from '@domain/tasks/changes';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

/** Resolves to whether it was saved. Any day of a routine is a task: see `routineDays`. */
type Action = (task: Task) => Promise<boolean>;

type TaskActions = {
  /** Checks a task as of now, a missed one as of its own day, or takes a check or skip back. */
  toggle: Action;
  /** Checks a task as of its own day, or as of now if that has not passed. */
  tick: Action;
  skip: Action;
  skipToToday: Action;
  postpone: Action;
  end: Action;
};

/** What a tap does to a task. Each says what it did, and offers Undo. */
export const useTaskActions = (): TaskActions => {
  const { t } = useTranslation();
  const { tasks } = useLedger();
  const { today } = useViewer();
  const { now } = useRecordWriter();
  const { saveAll, offerUndo } = useRecordActions();
  const format = useFormat();

  const target = (task: Task): ChangeTarget => ({ tasks, today, task });

  const save = (change: TaskChange): Promise<boolean> =>
    saveAll(savingsOf(change));

  const act = async (change: TaskChange, message: string): Promise<boolean> => {
    tap();
    const isSaved = await save(change);
    if (isSaved) {
      offerUndo(message, () => save(undo(change)));
    }
    return isSaved;
  };

  const close = (
    task: Task,
    change: TaskChange,
    how: 'done' | 'skipped',
  ): Promise<boolean> =>
    act(
      change,
      isOpen(task) && change.next
        ? t(`tasks.${how}Next`, { day: format.day(change.next) })
        : t(`tasks.${how}`),
    );

  const checkAt = (task: Task, doneAt: string): Promise<boolean> =>
    close(task, check(target(task), doneAt), 'done');

  const tick: Action = task =>
    checkAt(
      task,
      dayOf(task.dueAt) < today ? task.dueAt : localDateTime(now()),
    );

  return {
    tick,
    toggle: task => {
      if (isFinished(task)) {
        return save(uncheck(target(task)));
      }
      return task.missed ? tick(task) : checkAt(task, localDateTime(now()));
    },
    skip: task => close(task, skip(target(task)), 'skipped'),
    skipToToday: task => close(task, skipToToday(target(task)), 'skipped'),
    postpone: task =>
      act(moveTo(target(task), addDays(today, 1)), t('tasks.postponed')),
    end: task => act(endRoutine(target(task)), t('tasks.ended')),
  };
};
