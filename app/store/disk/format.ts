import { ENTITY_PATHS } from '@domain/entities';
import { groupBy } from '@domain/group';
import type { Ledger } from '@domain/ledger/table';
import FIELDS_1_1 from '@domain/sync/fields-1.1.json';
import type { Storage } from '@libs/storage/types';

import { applyChanges } from '../ledger/apply';
import { inQueueOrder, storedKeyOf, withCurrentRecords } from '../queue';
import type { AccountState } from '../slices/account';
import {
  type Checkpoint,
  type Edit,
  NO_RECORDS,
  type RecordsState,
  type Rejection,
} from '../slices/records';
import type { SessionState } from '../slices/session';
import { readShelves } from './shelfEntries';

/** Raise this, and convert what older versions stored, when the format changes. Format 2 only adds to 1. */
export const FORMAT_VERSION = 2;

export const SESSION_KEY = 'session';

/** One account's keys, under its prefix. docs/sync.md describes them. */
export const KEYS = {
  tokens: 'tokens',
  account: 'account',
  locked: 'locked',
  checkpoint: 'checkpoint',
  queue: 'queue/',
  rejected: 'rejected/',
  device: 'device/',
  shelves: 'shelves/',
} as const;

export type Entries = Map<string, string | null>;

/** One account as it lies on the device: the queue is not yet laid over the ledger. */
export type Stored = { account: AccountState; records: RecordsState };

export const prefixOf = ({
  server,
  userId,
}: Pick<SessionState, 'server' | 'userId'>): string | null =>
  userId && `${encodeURIComponent(server ?? '')}/${userId}/`;

const under = (
  entries: Map<string, string>,
  prefix: string,
): [string, string][] =>
  [...entries]
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, text]) => [key.slice(prefix.length), text]);

export const readEdits = <T extends Edit>(
  entries: Map<string, string>,
  prefix: string,
): T[] =>
  under(entries, prefix)
    .flatMap(([, text]) => JSON.parse(text) as T | T[])
    .sort(inQueueOrder);

const readCheckpoint = (text: string | undefined): Checkpoint => {
  if (!text) {
    return NO_RECORDS.checkpoint;
  }
  const {
    version,
    cursor,
    isDownloaded,
    entities = Object.keys(FIELDS_1_1),
  } = JSON.parse(text);
  if (version > FORMAT_VERSION) {
    throw new Error(`A newer app stored this data, in format ${version}`);
  }
  return {
    cursor,
    isDownloaded,
    entities: ENTITY_PATHS.filter(entity => entities.includes(entity)),
  };
};

/** `fence` is the text of the account's checkpoint. */
export const readAccount = async (
  storage: Storage,
  prefix: string,
): Promise<Stored & { fence: string | undefined }> => {
  const entries = await storage.list(prefix);
  const fence = entries.get(prefix + KEYS.checkpoint);
  const { user = null, clockOffset = 0 } = JSON.parse(
    entries.get(prefix + KEYS.account) ?? '{}',
  );
  const device = Object.fromEntries(
    under(entries, prefix + KEYS.device).map(([key, text]) => [
      key,
      JSON.parse(text),
    ]),
  );
  return {
    account: { user, clockOffset, device },
    records: {
      ledger: readShelves(new Map(under(entries, prefix + KEYS.shelves))),
      queue: readEdits(entries, prefix + KEYS.queue),
      rejected: readEdits<Rejection>(entries, prefix + KEYS.rejected).map(
        withCurrentRecords,
      ),
      checkpoint: readCheckpoint(fence),
    },
    fence,
  };
};

/** The stored records, with the unsent edits laid over them. */
export const shownLedger = ({ records }: Stored): Ledger =>
  applyChanges(
    records.ledger,
    records.queue.map(edit => withCurrentRecords(edit).change),
  );

/** Notes the values that are not the very ones stored, and the keys that are gone. */
const diffValues = <T>(
  entries: Entries,
  prefix: string,
  before: Readonly<Record<string, T>>,
  after: Readonly<Record<string, T>>,
): void => {
  if (before === after) {
    return;
  }
  Object.keys(before)
    .filter(key => !(key in after))
    .forEach(key => entries.set(prefix + key, null));
  Object.keys(after)
    .filter(key => before[key] !== after[key])
    .forEach(key => entries.set(prefix + key, JSON.stringify(after[key])));
};

export const diffEdits = (
  entries: Entries,
  prefix: string,
  before: readonly Edit[],
  after: readonly Edit[],
): void => {
  // A save only appends and a sync takes from the head, so skip what the lists start and end with.
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) {
    head += 1;
  }
  let tail = 0;
  while (
    head + tail < shorter &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  ) {
    tail += 1;
  }
  const gone = new Set(before.slice(head, before.length - tail));
  const added = after
    .slice(head, after.length - tail)
    .filter(edit => !gone.delete(edit));
  const changed = new Set([...gone, ...added].map(storedKeyOf));
  const hasBundle = [...gone, ...added].some(edit => edit.bundle);
  const kept = groupBy(hasBundle ? after : added, edit =>
    changed.has(storedKeyOf(edit)) ? storedKeyOf(edit) : null,
  );
  changed.forEach(key => {
    const edits = kept.get(key);
    entries.set(
      prefix + key,
      edits ? JSON.stringify(edits[0].bundle ? edits : edits[0]) : null,
    );
  });
};

/** Everything that changed in an account, but for its shelves and checkpoint. */
export const diffAccount = (
  entries: Entries,
  prefix: string,
  before: Stored,
  after: Stored,
): void => {
  const { user, clockOffset, device } = after.account;
  const was = before.account;
  if (user !== was.user || clockOffset !== was.clockOffset) {
    entries.set(prefix + KEYS.account, JSON.stringify({ user, clockOffset }));
  }
  diffValues(entries, prefix + KEYS.device, was.device, device);
  for (const list of ['queue', 'rejected'] as const) {
    diffEdits(
      entries,
      prefix + KEYS[list],
      before.records[list],
      after.records[list],
    );
  }
};
