import { useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@components';
import { checkRecord, type Draft } from '@domain/entities';
import { isFinished, isOpen, type Task } from '@domain/entities/task';
import { newId } from '@domain/ids';
import { edit, savingsOf } from '@domain/tasks/changes';
import { goalFor } from '@domain/tasks/habit';
import { runningRoutines } from '@domain/tasks/routines';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import {
  resultOf,
  type SaveResult,
  useRecordWriter,
} from '@hooks/useRecordWriter';
import { useSavedFor } from '@hooks/useSavedFor';
import { useViewer } from '@hooks/useViewer';

import { useTaskActions } from '../useTaskActions';
import { draftOf, SHOWN_AT, type TaskEditor, valuesOf } from './form';

const editedFields = (base: Task, saved: Task): Partial<Task> =>
  Object.fromEntries(
    Object.entries(saved).filter(
      ([name, value]) => !isEqual(value, base[name as keyof Task]),
    ),
  );

/** `useEditor`, with the rest of a routine kept in step. `end` is there while the routine runs. */
export const useTaskEditor = (
  existing: Task | undefined,
  draft: Partial<Draft<'tasks'>> = {},
): TaskEditor & { end?: () => Promise<void> } => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tasks } = useLedger();
  const { today } = useViewer();
  const records = useRecordWriter();
  const actions = useTaskActions();
  const { remove } = useRecordActions();
  const { notify } = useFeedback();
  const savedFor = useSavedFor();
  const [base] = useState(existing);

  const saveNew = async (given: Draft<'tasks'>): Promise<SaveResult<Task>> => {
    const task = { ...given, id: given.id ?? newId() };
    const goal = editor.values.hasGoal && goalFor(task);
    const result = await records.saveAll([
      { entity: 'tasks', draft: task },
      ...(goal ? [{ entity: 'goals' as const, draft: goal }] : []),
    ]);
    return resultOf(result);
  };

  const save = async (given: Draft<'tasks'>): Promise<SaveResult<Task>> => {
    if (!base || !existing) {
      return saveNew(given);
    }
    const checked = checkRecord('tasks', given);
    if (!checked.ok) {
      return checked;
    }
    const change = edit(
      { tasks, today, task: existing },
      editedFields(base, checked.record),
      editor.values.movesLater,
    );
    const result = await records.saveAll(savingsOf(change));
    return result.ok ? checked : result;
  };

  const editor: TaskEditor = useEditor({
    entity: 'tasks',
    existing,
    initial: valuesOf({ ...existing, ...draft }, today),
    toDraft: values => draftOf(values, base, records.now()),
    shownAt: SHOWN_AT,
    save,
    onSaved: ({ undated, dueAt }) => {
      const notice = undated ? t('tasks.savedUndated') : savedFor(dueAt);
      if (!base && notice) {
        notify(notice);
      }
    },
  });

  if (!existing?.seriesId) {
    return editor;
  }
  const thenLeave = (action: () => Promise<boolean>) => async () => {
    if (await action()) {
      navigation.goBack();
    }
  };
  const running = runningRoutines(tasks).find(
    ({ seriesId }) => seriesId === existing.seriesId,
  );
  // Once a routine has a history, a day still to do is skipped, or the routine ended.
  const removeUnstarted =
    running && !running.latest.seriesId
      ? thenLeave(() => remove('tasks', running.latest))
      : undefined;
  return {
    ...editor,
    end:
      running || isOpen(existing)
        ? thenLeave(() => actions.end(existing))
        : undefined,
    remove: isFinished(existing) ? editor.remove : removeUnstarted,
  };
};
