import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Hint,
  Banner,
  Button,
  Chip,
  DateField,
  FormScreen,
  Gone,
  IconButton,
  Stack,
  SwitchField,
  TextField,
  TimeField,
} from '@components';
import { addDays, type Day, dayOf, localInstant } from '@domain/dates/days';
import { isFinished, isOpen, type Task } from '@domain/entities/task';
import { findTask } from '@domain/tasks/lists';
import { seriesOf } from '@domain/tasks/occurrence';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { LinkField } from '../../links/LinkField';
import { askPermission, usePermission } from '../usePermission';
import { type TaskEditor, withDue, withLater } from './form';
import { RepeatFields } from './RepeatFields';
import { useTaskEditor } from './useTaskEditor';

type DueFieldsProps = { editor: TaskEditor; existing: Task | undefined };

/** The due day, and for a routine's task whether later ones move with it. */
const DueFields = ({ editor, existing }: DueFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const { today } = useViewer();
  const { values, field } = editor;

  const isPending = !existing || isOpen(existing);
  const choices = [
    { label: t('common.today'), day: today },
    { label: t('common.tomorrow'), day: addDays(today, 1) },
    ...(existing && seriesOf(existing)
      ? []
      : [{ label: t('tasks.noDay'), day: null }]),
  ];

  const setDue = (day: Day | null): void => editor.set(withDue(values, day));

  return (
    <Stack>
      <DateField
        {...field('due')}
        onChange={setDue}
        label={t('tasks.editor.due')}
        placeholder={t('tasks.noDay')}
      />
      {isPending && (
        <Stack row wrap role="radiogroup" aria-label={t('tasks.editor.due')}>
          {choices.map(({ label, day }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={values.due === day}
              onPress={() => setDue(day)}
            />
          ))}
        </Stack>
      )}
      {isPending &&
        existing?.recurrence &&
        values.repeat !== 'none' &&
        values.due !== dayOf(existing.dueAt) && (
          <SwitchField
            {...field('movesLater')}
            onChange={isOn => editor.set(withLater(values, isOn, existing))}
            label={t('tasks.editor.movesLater')}
          />
        )}
    </Stack>
  );
};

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
        label={t('common.title')}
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
      <TextField {...field('note')} label={t('common.note')} multiline />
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
          <Hint align="center">{t('tasks.editor.endHint')}</Hint>
        </Stack>
      )}
    </FormScreen>
  );
};
