import { copyIdOf, withEventLinks } from '@domain/sharing/unlinking';
import { isDerivedStamp } from '@domain/sync/stamps';

import type { Edit } from './edit';
import type { PendingWrites } from './pendingWrites';
import { householdSent } from './policies/events';
import { isSeenBy } from './stored';

/** The events that these edits or records are of or link to. */
export const eventIdsIn = (
  items: (Pick<Edit, 'entity' | 'id'> & { record: object | null })[],
): Set<string> => {
  const ids = new Set<string>();
  const note = (eventId: string): string => {
    if (/^[\w-]{36}$/.test(eventId)) {
      ids.add(eventId.toLowerCase());
    }
    return eventId;
  };
  for (const { entity, id, record } of items) {
    if (entity === 'events') {
      ids.add(id);
    }
    withEventLinks(record, note);
  }
  return ids;
};

/** A Household that a device made under a link that has ended since. */
const isLateHousehold = (edit: Edit, pending: PendingWrites): boolean =>
  edit.entity === 'events' &&
  edit.record?.household === true &&
  !edit.resent &&
  isDerivedStamp(Date.parse(edit.updatedAt ?? '')) &&
  !householdSent({ ...edit.record, id: edit.id }, pending);

/**
 * A device that has not heard of an unlinking still names the former partner's events.
 * Its links and its settling go to the user's copies of them, and a Household that it made
 * becomes the user's own.
 */
export const movedToCopies = async (
  pending: PendingWrites,
  edits: Edit[],
  eventIds: ReadonlySet<string>,
): Promise<Edit[]> => {
  const { userId } = pending;
  const copyIds = new Map<string, string>();
  for (const id of eventIds) {
    const event = pending.event(id);
    if (!event || !isSeenBy(userId, event)) {
      copyIds.set(id, copyIdOf(userId, id));
    }
  }
  await pending.load('id', [...copyIds.values()]);
  const households = edits.filter(edit => isLateHousehold(edit, pending));
  const moves = new Map(
    [...copyIds].filter(
      ([id, copyId]) =>
        pending.event(copyId)?.ownerId === userId ||
        households.some(
          edit => edit.id === id && edit.record?.ownerId !== userId,
        ),
    ),
  );
  if (moves.size === 0 && households.length === 0) {
    return edits;
  }
  const move = (id: string): string => moves.get(id.toLowerCase()) ?? id;
  return edits.map(edit => {
    const id = move(edit.id);
    if (households.includes(edit)) {
      const copyOf = id === edit.id ? null : edit.id;
      return {
        ...edit,
        id,
        record: { ...edit.record, sharedWith: [], copyOf },
      };
    }
    const isSettling =
      edit.entity === 'events' &&
      edit.fields?.join() === 'settled' &&
      pending.event(id)?.record !== null;
    return isSettling
      ? { ...edit, id }
      : { ...edit, record: withEventLinks(edit.record, move) };
  });
};
