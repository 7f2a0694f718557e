import type { AnyRecord, Entity, RecordOf } from '@domain/entities';
import { currentRecord } from '@domain/entities/stored';
import { shelfKeyOf } from '@domain/ledger/table';
import { photosOf } from '@domain/photos';

import type { RecordRow } from '../database/tables';
import { imageKeyOf } from './images';

export type History<E extends Entity = Entity> = {
  /** The stamps of the fields that are older than the record's `updatedAt`. */
  stamps?: Record<string, number>;
  /** Stamps that were too far ahead and were replaced, so that a repeat is known. */
  ahead?: number[];
  /** What a tombstone keeps of its record, to judge its return. */
  remains?: Partial<RecordOf<E>>;
};

/** A record or its tombstone, as the write path holds it. */
export type Stored<E extends Entity = Entity> = {
  entity: E;
  id: string;
  ownerId: string;
  guestId: string | null;
  updatedAt: string;
  record: RecordOf<E> | null;
  history: History<E>;
};

/** The other columns follow from these, or serve the feed. */
export const READ_COLUMNS = [
  'entity',
  'id',
  'owner_id',
  'guest_id',
  'updated_at',
  'history',
  'body',
] as const;

export type ReadRow = Pick<RecordRow, (typeof READ_COLUMNS)[number]>;

export const fromRow = (row: ReadRow): Stored => {
  const body = row.body ? JSON.parse(row.body) : null;
  const storedCount = body ? Object.keys(body).length : 0;
  const record = body && currentRecord(row.entity, body);
  const history: History = row.history ? JSON.parse(row.history) : {};
  // Nobody has written a field that was just filled in, so any edit of it is newer.
  for (const field of Object.keys(record ?? {}).slice(storedCount)) {
    history.stamps = { ...history.stamps, [field]: 0 };
  }
  return {
    entity: row.entity,
    id: row.id,
    ownerId: row.owner_id,
    guestId: row.guest_id,
    updatedAt: row.updated_at,
    record,
    history,
  };
};

/** `body` is the JSON of the record. */
export const toRow = (stored: Stored, body: string | null): RecordRow => {
  const cost = (
    stored.entity === 'costs' ? stored.record : null
  ) as RecordOf<'costs'> | null;
  const history = JSON.stringify(stored.history);
  return {
    entity: stored.entity,
    id: stored.id,
    owner_id: stored.ownerId,
    guest_id: stored.guestId,
    seq: 0,
    updated_at: stored.updatedAt,
    event_id: cost?.eventId ?? null,
    image_key: imageKeyOf(photosOf(stored.entity, stored.record)),
    shelf: stored.record && shelfKeyOf(stored.entity, stored.record),
    history: history === '{}' ? null : history,
    body,
  };
};

export const isSeenBy = (userId: string, stored: Stored): boolean =>
  stored.ownerId === userId || stored.guestId === userId;

/** The copy that a user may see, if any. */
export const copyFor = (
  userId: string,
  stored: Stored | undefined,
): AnyRecord | null =>
  stored && isSeenBy(userId, stored) ? stored.record : null;
