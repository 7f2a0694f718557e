import { type ReactNode, useDeferredValue } from 'react';

import { useTranslation } from 'react-i18next';

import {
  ChipsField,
  Field,
  FormScreen,
  SelectField,
  SwitchField,
  TextField,
  useFeedback,
} from '@components';
import { KIND_ICONS } from '@components/eventKinds';
import { EVENT_KINDS } from '@domain/entities/event';
import { endForStart } from '@domain/events/moments';
import { suggest, vocabularyOf } from '@domain/events/suggest';
import { allRecords, findRecord } from '@domain/ledger/table';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useSavedFor } from '@hooks/useSavedFor';
import type { ScreenProps } from '@routes/types';

import { useGoalEffect } from '../../goals/useGoalEffect';
import { useDebtGuard } from '../../partner/useDebtGuard';
import { AlbumField } from '../../photos/AlbumField';
import { Stars } from '../Stars/Stars';
import { DimensionsField } from './DimensionsField';
import { MomentField } from './MomentField';
import { TagsField } from './TagsField';
import { draftOf, valuesOf } from './values';

export const EventEditorScreen = ({
  route: { params },
}: ScreenProps<'EventEditor'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { now } = useRecordWriter();
  const { partnerId, nameOf } = usePeople();
  const { notify } = useFeedback();
  const goalEffectOf = useGoalEffect();
  const savedFor = useSavedFor();
  const event = findRecord(ledger.events, params?.id);
  const editor = useEditor({
    entity: 'events',
    existing: event,
    initial: valuesOf({ ...event, ...params?.draft }, now(), partnerId),
    toDraft: draftOf,
    onSaved: saved => {
      const notice = !event && (goalEffectOf(saved) ?? savedFor(saved.startAt));
      if (notice) {
        notify(notice);
      }
    },
  });
  const guarded = useDebtGuard(editor, event);
  const { values, field, set } = editor;
  // The fields below the first screenful follow it.
  const isDrawn = useDeferredValue(true, false);
  const vocabulary = vocabularyOf(ledger.events);
  const projects = allRecords(ledger.projects).filter(
    project => !project.archived || project.id === values.projectId,
  );

  return (
    <FormScreen
      title={t(event ? 'events.edit' : 'events.new')}
      editor={guarded}>
      <TextField
        {...field('title')}
        label={t('common.title')}
        placeholder={t('events.titlePlaceholder')}
        autoFocus={!event}
      />
      <ChipsField
        {...field('kind')}
        label={t('events.kind')}
        options={EVENT_KINDS.map(kind => ({
          value: kind,
          label: t(`common.eventKinds.${kind}`),
          icon: KIND_ICONS[kind],
        }))}
      />
      <MomentField
        {...field('startAt')}
        label={t('events.start')}
        timeLabel={t('events.startTime')}
        onChange={startAt =>
          set({ startAt, endAt: endForStart(values, startAt) })
        }
      />
      <MomentField
        {...field('endAt')}
        label={t('events.end')}
        timeLabel={t('events.endTime')}
      />
      <TextField
        {...field('place')}
        label={t('events.place')}
        suggestions={suggest(vocabulary.places, values.place)}
      />
      <Field label={t('events.rating')}>
        <Stars {...field('rating')} />
      </Field>
      <TextField {...field('note')} multiline label={t('common.note')} />
      {isDrawn && (
        <>
          <AlbumField {...field('imagePaths')} label={t('events.photos')} />
          <TagsField
            {...field('tags')}
            label={t('events.tags')}
            known={vocabulary.tags}
          />
          <DimensionsField
            {...field('dimensions')}
            label={t('events.dimensions')}
            vocabulary={vocabulary}
          />
          {projects.length > 0 && (
            <SelectField
              {...field('projectId')}
              label={t('common.project')}
              value={
                projects.find(({ id }) => id === values.projectId)?.id ?? null
              }
              options={[
                { value: null, label: t('common.none') },
                ...projects.map(({ id, name }) => ({ value: id, label: name })),
              ]}
            />
          )}
          {partnerId && !event?.formerPartnerId && (
            <SwitchField
              label={t('events.shareWith', { name: nameOf(partnerId) })}
              hint={t('events.shareHint')}
              error={field('sharedWith').error}
              value={values.sharedWith.length > 0}
              onChange={isShared =>
                set({ sharedWith: isShared ? [partnerId] : [] })
              }
            />
          )}
        </>
      )}
    </FormScreen>
  );
};
