import { useTranslation } from 'react-i18next';

import { useFeedback } from '@components';
import { dayOf, localDateTime } from '@domain/dates/days';
import { isOpen, type Task } from '@domain/entities/task';
import {
  check,
  skipToToday,
  type TaskWrite,
  uncheck,
} from '@domain/tasks/changes';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

type SaveAll = ReturnType<typeof useRecordWriter>['saveAll'];

type TaskActions = {
  /** Stores a task together with its successor, or neither. */
  write: (writes: TaskWrite[], base?: Task) => ReturnType<SaveAll>;
  toggle: (task: Task) => Promise<void>;
  skip: (task: Task) => Promise<void>;
};

export const useTaskActions = (): TaskActions => {
  const { t } = useTranslation();
  const { tasks } = useLedger();
  const { today } = useViewer();
  const { saveAll, now } = useRecordWriter();
  const { report } = useRecordActions();
  const { notify } = useFeedback();
  const format = useFormat();

  const write: TaskActions['write'] = (writes, base) =>
    saveAll(
      writes.map(({ task, derived }) => ({
        entity: 'tasks',
        draft: task,
        options: { derived, base },
      })),
    );

  // Undo may come after an edit, so it writes only what unchecking changes.
  const reopen = async (task: Task): Promise<void> => {
    report(await write(uncheck(task), task));
  };

  const close = async (
    writes: TaskWrite[],
    how: 'done' | 'skipped',
  ): Promise<void> => {
    const [closed, next] = writes.map(({ task }) => task);
    tap();
    if (report(await write(writes))) {
      notify(
        next && isOpen(next)
          ? t(`tasks.${how}Next`, { day: format.day(dayOf(next.dueAt)) })
          : t(`tasks.${how}`),
        { label: t('common.undo'), onPress: () => reopen(closed) },
      );
    }
  };

  return {
    write,
    toggle: task =>
      isOpen(task)
        ? close(check(tasks, task, localDateTime(now())), 'done')
        : reopen(task),
    skip: task => close(skipToToday(tasks, task, today), 'skipped'),
  };
};
