import { t } from 'i18next';

import { localDateTime } from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import type { LifeEvent } from '@domain/entities/event';
import { detailProblems } from '@domain/events/details';
import { splitTags } from '@domain/events/suggest';
import { distinctLabels } from '@domain/fold';
import type { EditorValues } from '@hooks/useEditor';

const MINUTE = 60_000;
const USUAL_LENGTH = 120 * MINUTE;

/** What is still being typed is saved as a tag too. */
export type Tags = { chosen: string[]; typed: string };

type EventValues = Pick<
  LifeEvent,
  'kind' | 'startAt' | 'endAt' | 'sharedWith'
> & { tags: Tags };

/** What the form starts differently from the record, or keeps in its own way. */
export const valuesOf = (
  event: Partial<Draft<'events'>>,
  now: number,
  partnerId: string | null,
): EventValues => {
  const startAt = event.startAt ?? localDateTime(now - (now % (15 * MINUTE)));
  const usualEnd = localDateTime(Date.parse(startAt) + USUAL_LENGTH);
  const endOfDay = `${startAt.slice(0, 11)}23:59:00${usualEnd.slice(19)}`;
  return {
    kind: event.kind ?? 'date',
    startAt,
    endAt: event.endAt ?? (usualEnd < endOfDay ? usualEnd : endOfDay),
    tags: { chosen: event.tags ?? [], typed: '' },
    // A reopened edit may name a former partner.
    sharedWith: event.sharedWith?.filter(id => id === partnerId) ?? [],
  };
};

export const allTags = ({ chosen, typed }: Tags): string[] =>
  distinctLabels([...chosen, ...splitTags(typed)]);

export const draftOf = (
  values: EditorValues<'events', EventValues>,
): Partial<Draft<'events'>> | { errors: object } => {
  const problem = detailProblems(values.dimensions).find(Boolean);
  if (problem) {
    return { errors: { dimensions: t(`events.dimension.${problem}`) } };
  }
  return {
    place: values.place.trim(),
    tags: allTags(values.tags),
    dimensions: values.dimensions
      .map(({ key, value }) => ({ key: key.trim(), value: value.trim() }))
      .filter(({ key }) => key),
  };
};
