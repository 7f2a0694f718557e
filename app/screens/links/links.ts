import { t } from 'i18next';

import type { Option } from '@components';
import { eventTitle, KIND_ICONS } from '@components/eventKinds';
import { format } from '@config/format';
import { alphabetically } from '@domain/alphabet';
import { dayOf } from '@domain/dates/days';
import type { Ref } from '@domain/entities/wish';
import { latestEvents } from '@domain/events/list';
import { eventOf } from '@domain/ledger/links';
import { allRecords, findRecord, type Ledger } from '@domain/ledger/table';

export type Link = { eventId: string | null; projectId: string | null };

type Targets = Pick<Ledger, 'events' | 'projects'>;

/** A link as one choice of a list: `event:<id>`, `project:<id>`, or null for none or a dead one. */
export const linkKey = (ledger: Targets, link: Link): string | null => {
  if (eventOf(ledger, link)) {
    return `event:${link.eventId}`;
  }
  return findRecord(ledger.projects, link.projectId)
    ? `project:${link.projectId}`
    : null;
};

export const linkFromKey = (key: string | null): Link => {
  const [type, id] = key?.split(':') ?? [];
  return {
    eventId: type === 'event' ? id : null,
    projectId: type === 'project' ? id : null,
  };
};

/** The title of the event, or else the name of the project, that a record links to. */
export const linkName = (ledger: Targets, link: Link): string | undefined => {
  const event = eventOf(ledger, link);
  if (event) {
    return event.household ? t('partner.household.title') : event.title;
  }
  return findRecord(ledger.projects, link.projectId)?.name;
};

/** Projects in use, then events from the latest back. The chosen one, `keep`, always stays. */
export const linkOptions = (
  ledger: Targets,
  {
    keep,
    unsettledOnly,
    archivedToo,
  }: { keep?: string | null; unsettledOnly?: boolean; archivedToo?: boolean },
): Option<string | null>[] => [
  ...allRecords(ledger.projects)
    .filter(
      project =>
        archivedToo || !project.archived || keep === `project:${project.id}`,
    )
    .sort((a, b) => alphabetically(a.name, b.name))
    .map(project => ({
      value: `project:${project.id}`,
      label: project.name,
      hint: t('common.project'),
      icon: 'folder-outline' as const,
    })),
  ...allRecords(ledger.events)
    .filter(event => event.household && keep === `event:${event.id}`)
    .concat(latestEvents(ledger.events))
    .filter(
      event =>
        !(unsettledOnly && event.settled) || keep === `event:${event.id}`,
    )
    .map(event => ({
      value: `event:${event.id}`,
      label: eventTitle(event),
      // Lazy, since a long list formats only the rows in view.
      get hint() {
        return format.date(dayOf(event.startAt));
      },
      icon: KIND_ICONS[event.kind],
    })),
];

/** A wish names its links as references. */
export const linkOfRef = (ref: Ref | null | undefined): Link =>
  linkFromKey(ref ? `${ref.type}:${ref.id}` : null);

export const refOfLink = ({ eventId, projectId }: Link): Ref | null => {
  if (eventId) {
    return { type: 'event', id: eventId };
  }
  return projectId ? { type: 'project', id: projectId } : null;
};

/** A record's link, as a form holds it. */
export const linkOf = (record: Partial<Link>): Link => ({
  eventId: record.eventId ?? null,
  projectId: record.projectId ?? null,
});
