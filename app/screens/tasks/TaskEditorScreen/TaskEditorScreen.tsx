import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Chip,
  DateField,
  FormScreen,
  Gone,
  IconButton,
  Stack,
  Text,
  TextField,
  TimeField,
} from '@components';
import { addDays, type Day, localInstant } from '@domain/dates/days';
import { isOpen } from '@domain/entities/task';
import { findRecord } from '@domain/ledger/table';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { LinkField } from '../../links/LinkField';
import { askPermission, usePermission } from '../usePermission';
import { RepeatFields } from './RepeatFields';
import { useTaskEditor } from './useTaskEditor';

const NEAR_DAYS = ['today', 'tomorrow'] as const;

export const TaskEditorScreen = ({
  route,
}: ScreenProps<'TaskEditor'>): ReactNode => {
  const { id, draft } = route.params ?? {};
  const { t } = useTranslation();
  const { today } = useViewer();
  const { permission, turnOn } = usePermission();
  const existing = findRecord(useLedger().tasks, id);
  const [isGone] = useState(Boolean(id) && !existing && !draft);
  const editor = useTaskEditor(existing, draft);
  const { values, field } = editor;
  const { due, reminderTime } = values;

  const isPending = !existing || isOpen(existing);
  const hasPassed =
    reminderTime !== null &&
    values.repeat === 'none' &&
    localInstant(due, reminderTime) < new Date();

  const setDue = (day: Day): void => editor.set({ due: day, start: day });

  const setReminder = (time: string): void => {
    editor.set({ reminderTime: time });
    askPermission();
  };

  const markDone = (): void => {
    editor.set({ doneOn: values.doneOn ?? today });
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
        isPending && (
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
      <Stack>
        <DateField
          {...field('due')}
          onChange={setDue}
          label={t('tasks.editor.due')}
        />
        {isPending && (
          <Stack row wrap role="radiogroup" aria-label={t('tasks.editor.due')}>
            {NEAR_DAYS.map((name, offset) => (
              <Chip
                key={name}
                role="radio"
                label={t(`common.${name}`)}
                selected={due === addDays(today, offset)}
                onPress={() => setDue(addDays(today, offset))}
              />
            ))}
          </Stack>
        )}
      </Stack>
      {isPending && (
        <>
          <RepeatFields editor={editor} />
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
      {isPending &&
        existing?.recurrence &&
        existing.seriesId &&
        editor.remove && (
          <Stack gap={0} align="center">
            <Button
              kind="danger"
              label={t('tasks.editor.end')}
              onPress={editor.remove}
            />
            <Text variant="caption" tone="muted" align="center">
              {t('tasks.editor.endHint')}
            </Text>
          </Stack>
        )}
    </FormScreen>
  );
};
