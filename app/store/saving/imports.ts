import { type AnyRecord, type Entity } from '@domain/entities';
import type { Problem } from '@domain/entities/problems';
import { newId } from '@domain/ids';
import { type ImportEntry, importedIds } from '@domain/import/history';
import { undoingOf } from '@domain/import/undo';
import { type Ledger, recordsById, type Table } from '@domain/ledger/table';
import type { Restore } from '@domain/restore/restore';
import { isDerivedStamp } from '@domain/sync/stamps';
import type { Change } from '@domain/sync/wire';
import { forEachOf, type Work } from '@domain/work';

import { inSlices, type Watcher } from '../background';
import type { Core, State } from '../core';
import { deviceValueSet } from '../slices/account';
import type { Edit } from '../slices/records';
import { changeFor, nextStamp, recordFor } from './changes';
import type { Saving, Unsaved } from './types';

const KEY = 'imports/';

export type ImportResult =
  { ok: true; entry: ImportEntry } | { ok: false; isCancelled: true } | Unsaved;

/** A new record, or the deletion of one that the app would otherwise write by itself. */
export type ImportItem = Saving | { entity: Entity; deletedId: string };

export type Importer = {
  /**
   * Adds any number of new records, all or nothing. A draft whose id is already in the ledger is
   * passed over, unless the app wrote that record by itself. A second draft with one id is an edit
   * of the first.
   */
  importAll(
    name: string,
    savings: readonly ImportItem[],
    watcher?: Watcher,
  ): Promise<ImportResult>;
  /** Deletes what an import added, all or nothing. Resolves to how many records had to stay, or to null if it failed. */
  undoImport(id: string): Promise<number | null>;
};

type ImporterOptions = {
  enqueue(edits: Omit<Edit, 'key'>[], areNew: boolean): Promise<boolean>;
  serverNow(): number;
};

const NOT_STORED: Unsaved = { ok: false, problems: [], failure: 'storage' };

/** This device's imports, the latest first. */
export const importsIn = (device: State['account']['device']): ImportEntry[] =>
  Object.keys(device)
    .filter(key => key.startsWith(KEY))
    .sort()
    .reverse()
    .map(key => device[key] as ImportEntry);

const storedFor = (
  ledger: Ledger,
  { entity, id }: Change,
): AnyRecord | undefined =>
  recordsById(ledger[entity] as Table<AnyRecord>).get(id);

const isTaken = (ledger: Ledger, change: Change): boolean => {
  const stored = storedFor(ledger, change);
  return Boolean(stored && !isDerivedStamp(Date.parse(stored.updatedAt)));
};

/** What `importAll` takes to bring in this app's own export. */
export const itemsOf = ({ records, deletedCostIds }: Restore): ImportItem[] => [
  ...deletedCostIds.map(deletedId => ({ entity: 'costs' as const, deletedId })),
  ...records.map(({ entity, record }) => ({ entity, draft: record }) as Saving),
];

function* changesOf(
  savings: readonly ImportItem[],
  userId: string,
  stamp: string,
): Work<{ changes: Change[]; problems: Problem[] }> {
  const drafted = new Map<string, AnyRecord>();
  const changes: Change[] = [];
  const problems: Problem[] = [];
  yield* forEachOf(savings, saving => {
    if ('deletedId' in saving) {
      const { entity, deletedId: id } = saving;
      changes.push({ entity, id, updatedAt: stamp, record: null });
      return;
    }
    const previous = drafted.get(saving.entity + saving.draft.id);
    const first = saving.options?.derived ? nextStamp(0, 0) : stamp;
    const checked = recordFor(
      saving,
      { previous },
      userId,
      previous ? nextStamp(0, Date.parse(previous.updatedAt)) : first,
    );
    const change = checked.ok && changeFor(saving, previous, checked.record);
    if (!checked.ok) {
      problems.push(...checked.problems);
    } else if (change) {
      changes.push(change);
      drafted.set(saving.entity + change.id, checked.record);
    }
  });
  return { changes, problems };
}

export const createImporter = (
  { store, inTurn, flush }: Core,
  { enqueue, serverNow }: ImporterOptions,
): Importer => {
  /** The latest stamp of an undoing, which the same file imported again has to pass. */
  let undoneAt = 0;

  /** The entry and the edits reach the disk in one write. */
  const write = async (
    id: string,
    entry: ImportEntry | undefined,
    edits: Omit<Edit, 'key'>[],
  ): Promise<boolean> => {
    const key = KEY + id;
    const { account, records } = store.getState();
    const before = account.device[key];
    const areNew = edits.every(
      ({ change }) => !storedFor(records.ledger, change),
    );
    store.dispatch(deviceValueSet({ key, value: entry }));
    const isStored = await (edits.length > 0
      ? enqueue(edits, areNew)
      : flush());
    if (!isStored) {
      store.dispatch(deviceValueSet({ key, value: before }));
    }
    return isStored;
  };

  return {
    importAll: async (name, savings, watcher) => {
      const { session } = store.getState();
      const at = nextStamp(serverNow(), undoneAt);
      const made = await inSlices(
        changesOf(savings, session.userId ?? '', at),
        watcher,
      );
      return inTurn(async (): Promise<ImportResult> => {
        const state = store.getState();
        if (!made || watcher?.signal?.aborted || state.session !== session) {
          return { ok: false, isCancelled: true };
        }
        if (made.problems.length > 0) {
          return { ok: false, problems: made.problems };
        }
        const changes = made.changes.filter(
          change => !isTaken(state.records.ledger, change),
        );
        const ids = importedIds(changes.filter(change => change.record));
        const entry = { id: newId(), name, at, ids };
        const edits = changes.map(change => ({ change }));
        return edits.length === 0 || (await write(entry.id, entry, edits))
          ? { ok: true, entry }
          : NOT_STORED;
      });
    },

    undoImport: id =>
      inTurn(async () => {
        const { account, records } = store.getState();
        const entry = account.device[KEY + id] as ImportEntry | undefined;
        if (!entry) {
          return 0;
        }
        const { unsettled, deleted, locked } = undoingOf(records.ledger, entry);
        const last = deleted.reduce(
          (latest, { record }) =>
            Math.max(latest, Date.parse(record.updatedAt)),
          0,
        );
        const reopenedAt = nextStamp(serverNow(), last);
        const updatedAt = nextStamp(0, Date.parse(reopenedAt));
        const edits = [
          ...unsettled.map(event => ({
            change: {
              entity: 'events' as const,
              id: event.id,
              updatedAt: reopenedAt,
              record: { ...event, settled: false, updatedAt: reopenedAt },
              fields: ['settled'],
            },
          })),
          ...deleted.map(({ entity, record }) => ({
            change: { entity, id: record.id, updatedAt, record: null },
            removed: record,
          })),
        ];
        undoneAt = Date.parse(updatedAt);
        return (await write(id, undefined, edits)) ? locked : null;
      }),
  };
};
