import { type AnyRecord, type Entity, ENTITY_PATHS } from '@domain/entities';
import {
  allRecords,
  type Ledger,
  recordsById,
  type Table,
} from '@domain/ledger/table';

import type { AccountState } from '../slices/account';
import type { Edit } from '../slices/records';
import type { Answer } from './answer';

type Device = AccountState['device'];

/** The device value that is set from a restore until the photos have been sent again. */
export const PHOTOS_TO_RESEND = 'photosToResend';

/** Followed by the server's time. Each holds a line for each deletion of one answer. */
const DELETIONS = 'deletions/';

/** A backup that is older than this brings deleted records back. */
const DELETIONS_KEPT_MS = 365 * 86_400_000;

/** Events go first, since who sees a cost follows from its event. */
const IN_ORDER: Entity[] = [...new Set(['events' as const, ...ENTITY_PATHS])];

const noteKeysIn = (device: Device): string[] =>
  Object.keys(device).filter(key => key.startsWith(DELETIONS));

/** The device values that remember the deletions which the server has just taken, and forget old ones. */
export const deletionNotes = (
  device: Device,
  sent: readonly Edit[],
  { results, serverTime }: Answer,
): { key: string; value: string | undefined }[] => {
  const lines = sent.flatMap(({ change }, at) =>
    change.record || change.resent || results[at].status === 'rejected'
      ? []
      : [change.entity, change.id, change.updatedAt].join(' '),
  );
  if (lines.length === 0) {
    return [];
  }
  const key = DELETIONS + serverTime;
  const oldest = Date.parse(serverTime) - DELETIONS_KEPT_MS;
  return [
    ...noteKeysIn(device)
      .filter(old => Date.parse(old.slice(DELETIONS.length)) < oldest)
      .map(old => ({ key: old, value: undefined })),
    { key, value: lines.concat((device[key] as string) ?? []).join('\n') },
  ];
};

/** This device's deletions and the user's own records, under their own stamps, for a server restored from a backup. */
export const editsToResend = (
  ledger: Ledger,
  device: Device,
  userId: string,
  except: ReadonlySet<string>,
): Omit<Edit, 'key'>[] => {
  const tableOf = (entity: Entity): Table<AnyRecord> => ledger[entity];
  const deletions = noteKeysIn(device)
    .flatMap(key => (device[key] as string).split('\n'))
    .map(line => line.split(' ') as [Entity, string, string])
    .filter(([entity, id]) => !recordsById(tableOf(entity)).has(id))
    .map(([entity, id, updatedAt]) => ({
      entity,
      id,
      updatedAt,
      record: null,
    }));
  const records = IN_ORDER.flatMap(entity =>
    allRecords(tableOf(entity))
      .filter(({ id, ownerId }) => ownerId === userId && !except.has(id))
      .map(record => {
        const { id, updatedAt } = record;
        return { entity, id, updatedAt, record };
      }),
  );
  return [...deletions, ...records].map(change => ({
    change: { ...change, resent: true },
  }));
};
