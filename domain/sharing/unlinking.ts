import { v5 as uuidFrom } from 'uuid';

import { percentRow } from '../costs/shares';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import { peopleRows } from '../entities/split';
import { currentRecord } from '../entities/stored';
import { groupBy } from '../group';

/** Stands for a former partner whose account is deleted. */
export const DELETED_PARTNER = '00000000-0000-4000-8000-000000000000';

const NAMESPACE = '6f0c2f5e-3b0a-4c57-9d53-1c8e7a41b2d6';

/** The id of a user's own copy of a former partner's record. */
export const copyIdOf = (userId: string, id: string): string =>
  uuidFrom(`${userId}/${id}`, NAMESPACE);

const hasPeople = ({ splits }: Pick<Cost, 'splits'>): boolean =>
  peopleRows(splits).length > 0;

const withRowsFor = (people: string[], cost: Cost): Cost => ({
  ...cost,
  splits: people
    .map(userId => percentRow(100 / people.length, userId))
    .concat(cost.splits),
});

/** Writes out the halves that a cost with no split had while its event was shared. */
export const withHalves = (
  cost: Cost,
  { ownerId, formerPartnerId, copyOf }: LifeEvent,
): Cost => {
  if (!formerPartnerId || hasPeople(cost)) {
    return cost;
  }
  // The event's first owner comes first, and so keeps the odd cent.
  const people = [ownerId, formerPartnerId];
  return withRowsFor(copyOf ? people.reverse() : people, cost);
};

/**
 * A cost that is saved in the knowledge that its event is no longer shared. With no split it is
 * all its owner's, and says so, since the server would take it for a late one and halve it.
 */
export const withOwnShare = (cost: Cost, event: LifeEvent | undefined): Cost =>
  event?.formerPartnerId && !hasPeople(cost)
    ? withRowsFor([cost.ownerId], cost)
    : cost;

// A copy takes only the fields listed here. Any other, such as a note, gets its default.

const copyOfEvent = (
  event: LifeEvent,
  id: string,
  ownerId: string,
): LifeEvent =>
  currentRecord('events', {
    id,
    ownerId,
    updatedAt: event.updatedAt,
    title: event.title,
    kind: event.kind,
    startAt: event.startAt,
    endAt: event.endAt,
    place: event.place,
    rating: event.rating,
    tags: event.tags,
    dimensions: event.dimensions,
    settled: event.settled,
    formerPartnerId: event.ownerId,
    copyOf: event.id,
    household: event.household,
  } satisfies Partial<LifeEvent>);

const copyOfCost = (cost: Cost, id: string, ownerId: string): Cost =>
  currentRecord('costs', {
    id,
    ownerId,
    updatedAt: cost.updatedAt,
    amount: cost.amount,
    currency: cost.currency,
    date: cost.date,
    category: cost.category,
    payerId: cost.payerId,
    payerName: cost.payerName,
    eventId: cost.eventId,
    splits: cost.splits,
    locked: cost.locked,
    rate: cost.rate,
    refund: cost.refund,
    // Rent stays a fixed cost, and no sign that its month was logged.
    repeatingId: cost.repeatingId,
  } satisfies Partial<Cost>);

type Shared = { events: readonly LifeEvent[]; costs: readonly Cost[] };

/**
 * What a user holds of the shared events and their costs after unlinking: their own under the same
 * ids, and copies of the other's without notes or photos. Every share stays what it was.
 */
export const recordsAfterUnlinking = (
  userId: string,
  shared: Shared,
  idOfCopy = (id: string): string => copyIdOf(userId, id),
): { events: LifeEvent[]; costs: Cost[] } => {
  const costsOn = groupBy(shared.costs, cost => cost.eventId);
  const events = shared.events.map(event =>
    event.ownerId === userId
      ? { ...event, sharedWith: [], formerPartnerId: event.sharedWith[0] }
      : copyOfEvent(event, idOfCopy(event.id), userId),
  );
  const costs = events.flatMap(event =>
    (costsOn.get(event.copyOf ?? event.id) ?? [])
      .map(cost =>
        cost.ownerId === userId
          ? cost
          : copyOfCost(cost, idOfCopy(cost.id), userId),
      )
      .map(cost => withHalves({ ...cost, eventId: event.id }, event)),
  );
  return { events, costs };
};

/** A record of any entity, with each of its links to an event passed through `move`. */
export const withEventLinks = <T>(
  value: T,
  move: (eventId: string) => string,
): T => {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const fields = value as Record<string, unknown>;
  const link = fields.type === 'event' ? 'id' : 'eventId';
  let result = fields;
  for (const name in fields) {
    const field = fields[name];
    const moved =
      name === link && typeof field === 'string'
        ? move(field)
        : withEventLinks(field, move);
    if (moved !== field) {
      result = Object.assign(Array.isArray(value) ? [] : {}, result, {
        [name]: moved,
      });
    }
  }
  return result as T;
};
