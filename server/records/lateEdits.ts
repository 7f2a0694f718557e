import { copyIdOf, withEventLinks } from '@domain/sharing/kept';

import type { Edit } from './edit';
import type { PendingWrites } from './pendingWrites';

/** The events that an edit is of or links to. */
export const eventIdsOf = ({
  entity,
  id,
  record,
}: Pick<Edit, 'entity' | 'id'> & { record: object | null }): string[] => {
  const ids = entity === 'events' ? [id] : [];
  withEventLinks(record, eventId => {
    if (/^[\w-]{36}$/.test(eventId)) {
      ids.push(eventId.toLowerCase());
    }
    return eventId;
  });
  return ids;
};

/**
 * A device that has not heard of an unlinking still names the former partner's events.
 * Its links and its settling go to the user's copies of them.
 */
export const movedToCopies = async (
  batch: PendingWrites,
  edits: Edit[],
): Promise<Edit[]> => {
  const { userId } = batch;
  const foreign = [...new Set(edits.flatMap(eventIdsOf))].filter(id => {
    const event = batch.event(id);
    return event?.ownerId !== userId && event?.guestId !== userId;
  });
  const copyIds = new Map(foreign.map(id => [id, copyIdOf(userId, id)]));
  await batch.load('id', [...copyIds.values()]);
  const move = (id: string): string => {
    const copy = batch.event(copyIds.get(id.toLowerCase()) ?? null);
    return copy?.ownerId === userId ? copy.id : id;
  };
  if (foreign.every(id => move(id) === id)) {
    return edits;
  }
  return edits.map(edit => {
    const isSettling =
      edit.entity === 'events' &&
      edit.fields?.join() === 'settled' &&
      batch.event(move(edit.id))?.record;
    return isSettling
      ? { ...edit, id: move(edit.id) }
      : { ...edit, record: withEventLinks(edit.record, move) };
  });
};
