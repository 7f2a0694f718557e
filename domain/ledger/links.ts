import { rememberBySources, remember } from '../remember';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import type { Project } from '../entities/project';
import { groupBy } from '../group';
import { type Ledger, recordsById, summarize } from './table';

export type Linked = { eventId?: string | null; projectId: string | null };

/** A link to a deleted or unseen event reads as no link. */
export const eventOf = (
  ledger: Pick<Ledger, 'events'>,
  { eventId }: Pick<Linked, 'eventId'>,
): LifeEvent | undefined =>
  eventId ? recordsById(ledger.events).get(eventId) : undefined;

/** A record with no project of its own counts toward its event's. */
export const projectOf = (
  ledger: Pick<Ledger, 'events' | 'projects'>,
  record: Linked,
): Project | undefined => {
  const projects = recordsById(ledger.projects);
  return (
    projects.get(record.projectId ?? '') ??
    projects.get(eventOf(ledger, record)?.projectId ?? '')
  );
};

const rowsOf = summarize((costs: readonly Cost[]) => costs);

const lastGrouped = rememberBySources<Map<string, Cost[]>>();

/** Each event's costs, by the event's id. They outlive the edit of an everyday cost. */
export const costsByEvent = remember(
  (costs: Ledger['costs']): ReadonlyMap<string, readonly Cost[]> => {
    const lists = rowsOf(costs, { kinds: ['event', 'spread'] });
    return lastGrouped(lists[0] ?? lists, lists, () =>
      groupBy(([] as Cost[]).concat(...lists), cost => cost.eventId),
    );
  },
);

export const isLocked = (ledger: Pick<Ledger, 'events'>, cost: Cost): boolean =>
  eventOf(ledger, cost)?.settled ?? false;

/** Why a user cannot change a cost, if they cannot. */
export const lockOf = (
  ledger: Pick<Ledger, 'events'>,
  userId: string,
  cost: Cost,
): 'settled' | 'forbidden' | null => {
  if (isLocked(ledger, cost)) {
    return 'settled';
  }
  return cost.ownerId === userId ? null : 'forbidden';
};
