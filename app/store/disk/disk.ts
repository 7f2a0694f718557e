import { newId } from '@domain/ids';
import { logError } from '@libs/log';
import type { Storage } from '@libs/storage/types';

import { storedKeyOf } from '../queue';
import { createSerial } from '../serial';
import { NO_ACCOUNT } from '../slices/account';
import type { PersistedState } from '../slices/opened';
import { type Checkpoint, type Edit, NO_RECORDS } from '../slices/records';
import { NO_SESSION, type SessionState } from '../slices/session';
import {
  diffAccount,
  diffEdits,
  type Entries,
  FORMAT_VERSION,
  KEYS,
  prefixOf,
  readAccount,
  readEdits,
  SESSION_KEY,
  shownLedger,
  type Stored,
} from './format';
import { diffShelves } from './shelfEntries';

export type Disk = {
  /** Reads the last session and its account. */
  load(): Promise<PersistedState>;
  /** Reads another session's account, to which writes then go. */
  open(session: SessionState): Promise<PersistedState>;
  /** Writes what differs from the last successful write, all or nothing. */
  store(state: PersistedState): Promise<void>;
  /** What another browser tab has added to this queue. */
  readNewEdits(queue: readonly Edit[]): Promise<Edit[]>;
};

/** The open account as last read or written, with its checkpoint's text. */
type Baseline = Stored & { prefix: string; fence: string | undefined };

const checkpointText = (checkpoint: Checkpoint): string =>
  JSON.stringify({ version: FORMAT_VERSION, writer: newId(), ...checkpoint });

const isOlderFormat = (checkpoint: string | undefined): boolean =>
  checkpoint !== undefined && JSON.parse(checkpoint).version < FORMAT_VERSION;

export const createDisk = (storage: Storage): Disk => {
  const inTurn = createSerial();
  /** Null until a load succeeds. Nothing is written before that. */
  let storedSession: SessionState | null = null;
  let baseline: Baseline | null = null;
  /** The storage has lost what was written, and not yet got it back. */
  let isCleared = false;

  const open = async (session: SessionState): Promise<PersistedState> => {
    const prefix = prefixOf(session);
    if (!prefix) {
      baseline = null;
      return { session, account: NO_ACCOUNT, records: NO_RECORDS };
    }
    const stored = await readAccount(storage, prefix);
    const records = { ...stored.records, ledger: shownLedger(stored) };
    baseline = { ...stored, prefix };
    return { session, account: stored.account, records };
  };

  const load = async (): Promise<PersistedState> => {
    const text = await storage.get(SESSION_KEY);
    const session: SessionState = text ? JSON.parse(text) : NO_SESSION;
    let kept = await open(session);
    if (session.userId && !kept.account.user) {
      kept = await open({ ...session, userId: null });
    }
    storedSession = kept.session;
    return kept;
  };

  /** Shelves go with their cursor. If another tab wrote its own since, ours replace them all. */
  const storeCheckpoint = async (
    entries: Entries,
    { prefix, fence, records: stored }: Baseline,
    { ledger, queue, checkpoint }: PersistedState['records'],
  ): Promise<string> => {
    const key = prefix + KEYS.checkpoint;
    const shelves = prefix + KEYS.shelves;
    const text = checkpointText(checkpoint);
    entries.set(key, text);
    const changed = new Map(entries);
    diffShelves(changed, shelves, stored.ledger, ledger);
    if (
      !(await storage.write({ entries: changed, fence: { key, value: fence } }))
    ) {
      diffShelves(entries, shelves, NO_RECORDS.ledger, ledger);
      diffEdits(entries, prefix + KEYS.queue, [], queue);
      await storage.write({ entries, clear: [shelves] });
    }
    return text;
  };

  const store = async ({
    session,
    account,
    records,
  }: PersistedState): Promise<void> => {
    if (!storedSession) {
      throw new Error('Nothing is written until the stored data has loaded');
    }
    const entries: Entries = new Map();
    if (session !== storedSession) {
      entries.set(SESSION_KEY, JSON.stringify(session));
    }
    const before = baseline?.prefix === prefixOf(session) ? baseline : null;
    if (before) {
      diffAccount(entries, before.prefix, before, { account, records });
    }
    // The checkpoint names the format, so it also goes with the first write after an update.
    if (
      before &&
      (records.checkpoint !== before.records.checkpoint ||
        (entries.size > 0 && isOlderFormat(before.fence)))
    ) {
      const fence = await storeCheckpoint(entries, before, records);
      baseline = { ...before, account, records, fence };
    } else {
      if (entries.size > 0) {
        await storage.write({ entries });
      }
      if (before) {
        const { ledger } = before.records;
        baseline = { ...before, account, records: { ...records, ledger } };
      }
    }
    storedSession = session;
  };

  const readNewEdits = async (queue: readonly Edit[]): Promise<Edit[]> => {
    if (!baseline) {
      return [];
    }
    const prefix = baseline.prefix + KEYS.queue;
    const entries = await storage.list(prefix);
    new Set(queue.map(storedKeyOf)).forEach(key =>
      entries.delete(prefix + key),
    );
    return readEdits(entries, prefix);
  };

  const writeBack = async ({
    prefix,
    account,
    records,
  }: Baseline): Promise<string> => {
    const fence = checkpointText(records.checkpoint);
    const entries: Entries = new Map([
      [SESSION_KEY, JSON.stringify(storedSession)],
      [prefix + KEYS.checkpoint, fence],
    ]);
    const nothing = { account: NO_ACCOUNT, records: NO_RECORDS };
    diffAccount(entries, prefix, nothing, { account, records });
    const shelves = prefix + KEYS.shelves;
    diffShelves(entries, shelves, NO_RECORDS.ledger, records.ledger);
    await storage.write({ entries, clear: [shelves] });
    return fence;
  };

  /** Nothing else is done, and so nothing is called saved, until a cleared storage is whole again. */
  const whenWhole = <T>(work: () => Promise<T>): Promise<T> =>
    inTurn(async () => {
      if (isCleared && baseline) {
        baseline = { ...baseline, fence: await writeBack(baseline) };
      }
      isCleared = false;
      return work();
    });

  storage.onCleared?.(() => {
    // In turn, so that a write-back which is under way does not count for this clearing.
    inTurn(async () => {
      isCleared = true;
    });
    whenWhole(async () => {}).catch(error =>
      logError('The cleared storage could not be written back', error),
    );
  });

  return {
    load: () => whenWhole(load),
    open: session => whenWhole(() => open(session)),
    store: state => whenWhole(() => store(state)),
    readNewEdits: queue => whenWhole(() => readNewEdits(queue)),
  };
};
