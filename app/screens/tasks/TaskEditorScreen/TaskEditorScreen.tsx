import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DateField,
  FormScreen,
  Gone,
  IconButton,
  Stack,
  Text,
  TextField,
  TimeField,
} from '@components';
import { dayOf, localInstant } from '@domain/dates/days';
import { isFinished, isOpen } from '@domain/entities/task';
import { findTask } from '@domain/tasks/lists';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { LinkField } from '../../links/LinkField';
import { askPermission, usePermission } from '../usePermission';
import { DueFields } from './DueFields';
import { RepeatFields } from './RepeatFields';
import { useTaskEditor } from './useTaskEditor';

export const TaskEditorScreen = ({
  route,
}: ScreenProps<'TaskEditor'>): ReactNode => {
  const { id, draft } = route.params ?? {};
  const { t } = useTranslation();
  const { today } = useViewer();
  const { permission, turnOn } = usePermission();
  const { tasks } = useLedger();
  const existing = useMemo(
    () => findTask(tasks, today, id),
    [tasks, today, id],
  );
  const [isGone] = useState(Boolean(id) && !existing && !draft);
  const editor = useTaskEditor(existing, draft);
  const { values, field } = editor;
  const { due, reminderTime } = values;

  const isPending = !existing || isOpen(existing);
  const hasPassed =
    due !== null &&
    reminderTime !== null &&
    values.repeat === 'none' &&
    localInstant(due, reminderTime) < new Date();

  const setReminder = (time: string): void => {
    editor.set({ reminderTime: time });
    askPermission();
  };

  const markDone = (): void => {
    const day = existing?.missed ? dayOf(existing.dueAt) : today;
    editor.set({ doneOn: values.doneOn ?? day });
    editor.submit();
  };

  const skip = (): void => {
    editor.set({ skipped: true });
    editor.submit();
  };

  if (isGone) {
    return <Gone />;
  }

  return (
    <FormScreen
      title={t(id ? 'tasks.editor.edit' : 'tasks.editor.new')}
      editor={editor}
      actions={
        existing &&
        !isFinished(existing) && (
          <IconButton
            icon="checkmark-circle-outline"
            label={t('tasks.editor.markDone')}
            onPress={markDone}
          />
        )
      }>
      <TextField
        {...field('title')}
        label={t('tasks.editor.title')}
        placeholder={t('tasks.editor.titleExample')}
        autoFocus={!id}
        returnKeyType="done"
      />
      <DueFields editor={editor} existing={existing} />
      {isPending && <RepeatFields editor={editor} existing={existing} />}
      {isPending && due && (
        <>
          <TimeField
            {...field('reminderTime')}
            onChange={setReminder}
            onClear={() => editor.set({ reminderTime: null })}
            label={t('tasks.editor.reminder')}
            placeholder={t('tasks.editor.noReminder')}
            hint={hasPassed ? t('tasks.editor.reminderPassed') : undefined}
          />
          {reminderTime !== null && permission === 'denied' && (
            <Banner
              icon="notifications-off-outline"
              text={t('tasks.notifications.ask')}
              action={{
                label: t('tasks.notifications.turnOn'),
                onPress: turnOn,
              }}
            />
          )}
        </>
      )}
      <LinkField {...field('link')} />
      <TextField {...field('note')} label={t('tasks.editor.note')} multiline />
      {existing && (
        <DateField
          {...field('doneOn')}
          onClear={() => editor.set({ doneOn: null })}
          label={t('tasks.editor.doneOn')}
          placeholder={t(
            existing.skipped ? 'tasks.skipped' : 'tasks.editor.notDone',
          )}
        />
      )}
      {existing?.recurrence && !isFinished(existing) && (
        <Button kind="plain" label={t('tasks.editor.skip')} onPress={skip} />
      )}
      {editor.end && (
        <Stack gap={0} align="center">
          <Button
            kind="danger"
            label={t('tasks.editor.end')}
            onPress={editor.end}
          />
          <Text variant="caption" tone="muted" align="center">
            {t('tasks.editor.endHint')}
          </Text>
        </Stack>
      )}
    </FormScreen>
  );
};
