import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip, DateField, Stack, SwitchField } from '@components';
import { addDays, type Day, dayOf } from '@domain/dates/days';
import { isOpen, type Task } from '@domain/entities/task';
import { seriesOf } from '@domain/tasks/occurrence';
import { useViewer } from '@hooks/useViewer';

import { type TaskEditor, withDue, withLater } from './form';

type DueFieldsProps = { editor: TaskEditor; existing: Task | undefined };

/** The due day, and for a routine's task whether later ones move with it. */
export const DueFields = ({ editor, existing }: DueFieldsProps): ReactNode => {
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
