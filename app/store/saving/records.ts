import type { AnyRecord, Entity, RecordOf } from '@domain/entities';
import { isDerivedStamp } from '@domain/sync/stamps';
import type { Change } from '@domain/sync/wire';

import type { Core } from '../core';
import { createEmitter, type Emitter } from '../emitter';
import { findRecord } from '../ledger/apply';
import { toFollow } from '../queue';
import {
  type Edit,
  editsQueued,
  editsStored,
  editsWithdrawn,
} from '../slices/records';
import {
  asMeant,
  changeFor,
  householdChangeFor,
  nextStamp,
  recordFor,
} from './changes';
import { createImporter, type Importer } from './imports';
import { foreseenRefusal } from './refusals';
import type {
  RecordWriter,
  SaveAllResult,
  SaveFailure,
  Saving,
  Unsaved,
} from './types';

const failed = (failure: SaveFailure): Unsaved => ({
  ok: false,
  problems: [],
  failure,
});

export const createRecordWriter = (
  core: Core,
  clock: () => number,
): RecordWriter & Importer & { onSaved: Emitter<Edit[]>['listen'] } => {
  const { store, inTurn, flush } = core;
  const saved = createEmitter<Edit[]>();
  /** What this run deleted, under the deletion's stamp, which an Undo has to pass. */
  const deleted = new Map<string, AnyRecord>();

  const serverNow = (): number =>
    clock() + store.getState().account.clockOffset;

  const lastStamp = (id: string, previous: AnyRecord | undefined): number => {
    const stamp = (previous ?? deleted.get(id))?.updatedAt;
    return stamp ? Date.parse(stamp) : 0;
  };

  const refusalOf = (
    before: AnyRecord | undefined,
    change: Change,
  ): SaveFailure | null => {
    const { records, session } = store.getState();
    return foreseenRefusal(
      records.ledger,
      session.userId ?? '',
      before,
      change,
    );
  };

  const enqueue = async (
    unkeyed: Omit<Edit, 'key'>[],
    areNew: boolean,
  ): Promise<boolean> => {
    if (unkeyed.length === 0) {
      return true;
    }
    const edits = toFollow(store.getState().records.queue, unkeyed);
    store.dispatch(editsQueued(edits));
    if (!(await flush())) {
      store.dispatch(editsWithdrawn(edits));
      return false;
    }
    store.dispatch(editsStored({ edits, areNew }));
    saved.emit(edits);
    return true;
  };

  const saveNow = async (savings: Saving[]): Promise<SaveAllResult> => {
    const { account, records: state } = store.getState();
    if (!account.user) {
      return failed('storage');
    }
    const drafted = new Map<string, AnyRecord>();
    const records: AnyRecord[] = [];
    const edits: Omit<Edit, 'key'>[] = [];
    let areNew = true;
    for (const saving of savings) {
      const { entity, draft, options } = saving;
      const id = draft.id ?? '';
      const stored = id ? findRecord(state.ledger, entity, id) : undefined;
      const previous = drafted.get(entity + id) ?? stored;
      const last = lastStamp(id, previous);
      if (options?.derived && previous && !isDerivedStamp(last)) {
        records.push(previous);
        continue;
      }
      const stamp = nextStamp(options?.derived ? 0 : serverNow(), last);
      const checked = recordFor(
        saving,
        { previous, deleted: deleted.get(id) },
        account.user.id,
        stamp,
      );
      if (!checked.ok) {
        return checked;
      }
      const record = asMeant(state.ledger, entity, checked.record);
      const change = changeFor(saving, previous, record);
      const refusal = change && refusalOf(previous, change);
      if (refusal) {
        return failed(refusal);
      }
      const household =
        change && householdChangeFor(state.ledger, account.user, change);
      if (household && !edits.some(edit => edit.change.id === household.id)) {
        edits.push({ change: household });
      }
      if (change) {
        edits.push({ change });
        drafted.set(entity + change.id, record);
        areNew &&= !stored;
      }
      records.push(change?.record ?? (previous as AnyRecord));
    }
    return (await enqueue(edits, areNew))
      ? { ok: true, records }
      : failed('storage');
  };

  const removeNow = async (
    entity: Entity,
    asked: readonly AnyRecord[],
  ): Promise<SaveAllResult> => {
    const { ledger } = store.getState().records;
    const edits = asked
      .flatMap(({ id }) => findRecord(ledger, entity, id) ?? [])
      .map(removed => {
        const { id } = removed;
        const updatedAt = nextStamp(serverNow(), lastStamp(id, removed));
        return { change: { entity, id, updatedAt, record: null }, removed };
      });
    const refusal = edits
      .map(({ removed, change }) => refusalOf(removed, change))
      .find(Boolean);
    if (refusal) {
      return failed(refusal);
    }
    if (!(await enqueue(edits, false))) {
      return failed('storage');
    }
    for (const { change, removed } of edits) {
      deleted.set(change.id, { ...removed, updatedAt: change.updatedAt });
    }
    return { ok: true, records: edits.map(({ removed }) => removed) };
  };

  const removeAll: RecordWriter['removeAll'] = (entity, records) =>
    inTurn(() => removeNow(entity, records));

  const saveAll = (savings: Saving[]): Promise<SaveAllResult> =>
    inTurn(() => saveNow(savings));

  return {
    ...createImporter(core, { enqueue, serverNow }),
    saveAll,
    save: async (entity, draft, options) => {
      const result = await saveAll([{ entity, draft, options } as Saving]);
      return result.ok
        ? { ok: true, record: result.records[0] as RecordOf<typeof entity> }
        : result;
    },
    removeAll,
    remove: async (entity, record) => {
      const result = await removeAll(entity, [record]);
      return result.ok
        ? { ok: true, record: (result.records[0] ?? record) as typeof record }
        : result;
    },
    now: clock,
    onSaved: saved.listen,
  };
};
