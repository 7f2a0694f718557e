import type { ReactNode } from 'react';

import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  optionsOf,
  ChipsField,
  type Option,
  SelectField,
  SwitchField,
  TextField,
} from '@components';
import { labelChoices, projectChoices } from '@components/choices';
import { format } from '@config/format';
import { dayOf } from '@domain/dates/days';
import { EVENT_KINDS } from '@domain/entities/event';
import { latestEvents } from '@domain/events/list';
import { vocabularyOf } from '@domain/events/suggest';
import { budgetFor } from '@domain/goals/dates';
import { findRecord } from '@domain/ledger/table';
import { routinesOf } from '@domain/tasks/routines';
import { useCategories } from '@hooks/useCategories';
import type { Editor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';

import type { GoalValues } from './values';

type ScopeFieldsProps = { editor: Editor<GoalValues>; isNew: boolean };

const EVENTS_OFFERED = 50;

type Choices = Option<string | null>[];

/** A chosen record that is gone still shows, so that it is not taken for "any". */
const orDeleted = (choices: Choices, chosen: string | null): Choices =>
  chosen && !choices.some(({ value }) => value === chosen)
    ? [...choices, { value: chosen, label: i18next.t('goals.editor.gone') }]
    : choices;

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
          label={t('costs.category')}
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
            ...optionsOf(EVENT_KINDS, 'common.eventKinds'),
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
            ...orDeleted(
              routines.map(({ seriesId, latest }) => ({
                value: seriesId,
                label: latest.title,
              })),
              values.seriesId,
            ),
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

/** Narrows a goal to one event, tag or project, where the log has any. */
export const NarrowingFields = ({
  editor: { field, set, values },
  isNew,
}: ScopeFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const { events, projects } = useLedger();
  const known = vocabularyOf(events).tags;
  const tags = labelChoices(known, values.tag);
  const named = orDeleted(projectChoices(projects), values.projectId);
  const outings = orDeleted(
    latestEvents(events)
      .filter(
        ({ id }, index) => index < EVENTS_OFFERED || id === values.eventId,
      )
      .map(({ id, title, startAt }) => ({
        value: id,
        label: `${title} · ${format.date(dayOf(startAt))}`,
      })),
    values.eventId,
  );
  const any = { value: null, label: t('goals.editor.any') };
  if (values.kind === 'checkIn') {
    return null;
  }

  const handleEvent = (eventId: string | null): void => {
    const event = isNew && findRecord(events, eventId);
    if (event) {
      const { period, startsOn, endsOn } = budgetFor(event);
      set({ period, startsOn, endsOn });
    }
    set({ eventId });
  };

  return (
    <>
      {values.kind === 'spend' && outings.length > 0 && (
        <SelectField
          {...field('eventId')}
          label={t('goals.editor.event')}
          hint={
            values.eventId && values.period === 'once'
              ? t('goals.editor.eventHint')
              : undefined
          }
          options={[any, ...outings]}
          onChange={handleEvent}
        />
      )}
      {tags.length > 0 && (values.kind !== 'tasks' || values.tag !== null) && (
        <SelectField
          {...field('tag')}
          label={t('goals.editor.tag')}
          options={[any, ...tags]}
        />
      )}
      {named.length > 0 && (
        <SelectField
          {...field('projectId')}
          label={t('common.project')}
          options={[any, ...named]}
        />
      )}
    </>
  );
};
