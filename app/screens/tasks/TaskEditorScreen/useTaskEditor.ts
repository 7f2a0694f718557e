import { useState } from 'react';

import { useFeedback } from '@components';
import { checkRecord, type Draft } from '@domain/entities';
import { isOpen, type Task } from '@domain/entities/task';
import { beforeDeleting, check } from '@domain/tasks/changes';
import { type Editor, useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useSavedFor } from '@hooks/useSavedFor';
import { useViewer } from '@hooks/useViewer';

import { useTaskActions } from '../useTaskActions';
import { draftOf, SHOWN_AT, type TaskValues, valuesOf } from './form';

/** `useEditor`, with a routine's successor kept in step on saving and deleting. */
export const useTaskEditor = (
  existing: Task | undefined,
  draft: Partial<Draft<'tasks'>> = {},
): Editor<TaskValues> => {
  const { tasks } = useLedger();
  const { today } = useViewer();
  const records = useRecordWriter();
  const { report } = useRecordActions();
  const { write } = useTaskActions();
  const { notify } = useFeedback();
  const savedFor = useSavedFor();
  const [base] = useState(existing);

  const editor = useEditor({
    entity: 'tasks',
    existing,
    initial: valuesOf({ ...existing, ...draft }, today),
    toDraft: values => ({
      ...draft,
      ...draftOf(values, existing, records.now()),
    }),
    shownAt: SHOWN_AT,
    onSaved: saved => {
      const notice = !base && savedFor(saved.dueAt);
      if (notice) {
        notify(notice);
      }
    },
    save: async edited => {
      if (!edited.doneAt || !existing || !isOpen(existing)) {
        return records.save('tasks', edited, { base });
      }
      // Giving an open task its day done checks it.
      const checked = checkRecord('tasks', edited);
      if (!checked.ok) {
        return checked;
      }
      const result = await write(check(tasks, checked.record, edited.doneAt));
      return result.ok ? checked : result;
    },
  });

  const remove = async (task: Task): Promise<void> => {
    const writes = beforeDeleting(tasks, task);
    if (writes.length === 0 || report(await write(writes))) {
      await editor.remove?.();
    }
  };

  return { ...editor, remove: existing && (() => remove(existing)) };
};
