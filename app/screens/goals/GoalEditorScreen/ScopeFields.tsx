import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { ChipsField, SelectField, SwitchField, TextField } from '@components';
import { labelChoices, projectChoices } from '@components/choices';
import { EVENT_KINDS } from '@domain/entities/event';
import { vocabularyOf } from '@domain/events/suggest';
import { routinesOf } from '@domain/tasks/outcome';
import { useCategories } from '@hooks/useCategories';
import type { Editor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';

import type { GoalValues } from './values';

type ScopeFieldsProps = { editor: Editor<GoalValues>; isNew: boolean };

/** What a goal of each kind counts. */
export const ScopeFields = ({
  editor: { field, values },
  isNew,
}: ScopeFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const categories = useCategories();

  switch (values.kind) {
    case 'spend':
      return (
        <SelectField
          {...field('category')}
          label={t('goals.editor.category')}
          options={[
            { value: null, label: t('goals.editor.anyCategory') },
            ...labelChoices(categories.all, values.category, categories.label),
          ]}
        />
      );
    case 'events':
      return (
        <ChipsField
          {...field('eventKind')}
          label={t('goals.editor.eventKind')}
          options={[
            { value: null, label: t('goals.editor.any') },
            ...EVENT_KINDS.map(value => ({
              value,
              label: t(`common.eventKinds.${value}`),
            })),
          ]}
        />
      );
    case 'tasks': {
      const routines = routinesOf(ledger.tasks).filter(
        ({ ended, seriesId }) => !ended || seriesId === values.seriesId,
      );
      return (
        <SelectField
          {...field('seriesId')}
          label={t('goals.editor.routine')}
          hint={routines.length > 0 ? undefined : t('goals.editor.noRoutines')}
          options={[
            { value: null, label: t('goals.editor.anyTask') },
            ...routines.map(({ seriesId, latest }) => ({
              value: seriesId,
              label: latest.title,
            })),
          ]}
        />
      );
    }
    case 'checkIn':
      return (
        <>
          {isNew && (
            <SwitchField
              {...field('isMoney')}
              label={t('goals.editor.isMoney')}
            />
          )}
          {!values.isMoney && (
            <TextField
              {...field('unit')}
              label={t('goals.editor.unit')}
              placeholder={t('goals.editor.unitExample')}
              autoCapitalize="none"
            />
          )}
        </>
      );
  }
};

/** Narrows a goal to one tag or project, where the log has any. */
export const NarrowingFields = ({
  editor: { field, values },
}: Pick<ScopeFieldsProps, 'editor'>): ReactNode => {
  const { t } = useTranslation();
  const { events, projects } = useLedger();
  const known = vocabularyOf(events).tags;
  const tags = labelChoices(known, values.tag);
  const named = projectChoices(projects);
  const any = { value: null, label: t('goals.editor.any') };
  if (values.kind === 'checkIn') {
    return null;
  }

  return (
    <>
      {tags.length > 0 && (values.kind !== 'tasks' || values.tag !== null) && (
        <SelectField
          {...field('tag')}
          label={t('goals.editor.tag')}
          options={[any, ...tags]}
        />
      )}
      {(named.length > 0 || values.projectId !== null) && (
        <SelectField
          {...field('projectId')}
          label={t('common.project')}
          options={[any, ...named]}
        />
      )}
    </>
  );
};
