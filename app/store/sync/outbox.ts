import { LIMITS } from '@domain/limits';
import FIELDS_1_1 from '@domain/sync/fields-1.1.json';
import { type KnownFields, storesWhole } from '@domain/sync/versions';
import type { Client } from '@services/api/client';
import { ApiError } from '@services/api/errors';

import type { Edit } from '../slices/records';

/** Chooses what one sync sends. An edit that the server would not store whole stays in the queue. */
export type Outbox = {
  /** The first edits that can be sent, as many as one request takes. */
  next(queue: readonly Edit[]): Promise<Edit[]>;
  /** This edit, or an earlier one of its record, was found to need a newer server. */
  isHeld(edit: Edit): boolean;
};

/** Every server stores what 1.1 does, so only an edit beyond that makes the app ask. */
const everyServerStores = storesWhole(FIELDS_1_1);

/** Servers up to 1.1 lack the call. */
const askFields = (call: Client): Promise<KnownFields> =>
  call<KnownFields>({ method: 'GET', path: '/sync/fields' }).catch(error => {
    if (error instanceof ApiError && error.status === 404) {
      return FIELDS_1_1;
    }
    throw error;
  });

export const createOutbox = (call: Client): Outbox => {
  const heldEdits = new Set<Edit>();
  const heldRecords = new Set<string>();
  let serverStores = everyServerStores;

  const next = async (queue: readonly Edit[]): Promise<Edit[]> => {
    const edits: Edit[] = [];
    for (const edit of queue) {
      const { change } = edit;
      let isWhole = serverStores(change);
      if (!isWhole && serverStores === everyServerStores) {
        serverStores = storesWhole(await askFields(call));
        isWhole = serverStores(change);
      }
      const key = change.entity + change.id;
      if (!isWhole || (heldRecords.size > 0 && heldRecords.has(key))) {
        heldRecords.add(key);
        heldEdits.add(edit);
      } else if (edits.push(edit) === LIMITS.syncChanges) {
        break;
      }
    }
    return edits;
  };

  return { next, isHeld: edit => heldEdits.has(edit) };
};
