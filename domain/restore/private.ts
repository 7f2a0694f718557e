import type { Cost } from '../entities/cost';
import { eventSchema, type LifeEvent } from '../entities/event';
import { groupBy } from '../group';
import { allRecords, type Ledger, recordsById } from '../ledger/table';
import { isShared } from '../sharing/events';
import type { Couple } from '../sharing/household';
import {
  copyIdOf,
  DELETED_PARTNER,
  recordsAfterUnlinking,
  withEventLinks,
} from '../sharing/unlinking';
import { masking, type Move } from './ids';
import { type Lists, listsOf } from './read';

const commonest = (ids: string[]): string | undefined =>
  [...groupBy(ids, id => id)].sort(
    ([, a], [, b]) => b.length - a.length,
  )[0]?.[0];

/** Whose CSV files these are: the owner of what nobody else can see, else the user, else of most. */
export const exporterOf = (records: Lists, userId: string): string => {
  const owners = (lists: { ownerId: string }[][]): string[] =>
    lists.flat().map(({ ownerId }) => ownerId);
  const all = owners(Object.values(records));
  const unseen = owners(
    Object.values({
      ...records,
      events: records.events.filter(event => !isShared(event)),
      costs: records.costs.filter(cost => !cost.eventId),
      wishes: [],
    }),
  );
  return (
    commonest(unseen) ??
    (all.includes(userId) ? userId : (commonest(all) ?? userId))
  );
};

/** All that `recordsAfterUnlinking` needs of a shared event that is in none of the files. */
const standIn = (id: string, ownerId: string, other: string): LifeEvent =>
  eventSchema.parse({
    id,
    ownerId,
    sharedWith: [other],
    title: id,
    updatedAt: new Date(0).toISOString(),
    startAt: new Date(0).toISOString(),
    endAt: new Date(0).toISOString(),
  });

/**
 * An export as its account would hold it after unlinking. What the account that takes it in still
 * shares is left as it is.
 */
export const madePrivate = (
  records: Lists,
  move: Move,
  ledger: Ledger,
  { partnerId }: Couple,
): Lists => {
  const { from, to } = move;
  const mask = masking(move);
  const held = recordsById(ledger.events);
  const heldCopy = (id: string): LifeEvent | undefined =>
    held.get(mask(copyIdOf(from, id)));
  const heldUnlinked = (id: string): LifeEvent | undefined =>
    [heldCopy(id), held.get(mask(id))].find(event => event?.formerPartnerId);

  const isStillShared = ({ id, ownerId, sharedWith }: LifeEvent): boolean =>
    !heldUnlinked(id) &&
    (held.has(id) ||
      (from === to && [ownerId, ...sharedWith].includes(partnerId ?? '')));

  const listed = new Set(records.events.map(({ id }) => id));
  const costsOn = groupBy(records.costs, cost => cost.eventId);
  const standIns = [...costsOn].flatMap(([id, costs]) => {
    const other = costs.find(({ ownerId }) => ownerId !== from)?.ownerId;
    if (listed.has(id) || !(other || heldUnlinked(id))) {
      return [];
    }
    const partner =
      other ?? heldUnlinked(id)?.formerPartnerId ?? DELETED_PARTNER;
    return heldCopy(id)
      ? standIn(id, partner, from)
      : standIn(id, from, partner);
  });
  const events = [...records.events.filter(isShared), ...standIns].filter(
    event => !isStillShared(event),
  );

  // Costs that were imported before their event already link to it, as if it were the user's own.
  const linked = new Set(
    from === to ? [] : allRecords(ledger.costs).map(cost => cost.eventId),
  );
  const kept = recordsAfterUnlinking(
    from,
    { events, costs: records.costs },
    id => (linked.has(mask(id)) ? id : copyIdOf(from, id)),
  );
  const keptIds = new Map(events.map(({ id }, at) => [id, kept.events[at].id]));
  const eventIdOf = (id: string): string =>
    keptIds.get(id) ?? (heldCopy(id) ? copyIdOf(from, id) : id);
  const isKept = ({ eventId }: Cost): boolean => keptIds.has(eventId ?? '');

  return {
    ...listsOf(entity =>
      entity !== 'costs'
        ? records[entity].map(record => withEventLinks(record, eventIdOf))
        : [],
    ),
    events: records.events
      .filter(({ id }) => !keptIds.has(id))
      .concat(kept.events.filter((_, at) => listed.has(events[at].id))),
    costs: records.costs.filter(cost => !isKept(cost)).concat(kept.costs),
  };
};
