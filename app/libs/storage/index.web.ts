import { type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';

import { newId } from '@domain/ids';

import { logError } from '../log';
import type { Storage } from './types';

const STORE = 'entries';

/** Holds a random id, so that every tab can tell when the storage is no longer the one it knew. */
const IDENTITY = '#identity';

const listeners = new Set<() => void>();
let connection: Promise<IDBPDatabase> | undefined;
let identity: string | undefined;
let persisting: Promise<unknown> | undefined;

/** Waits for the transaction too: clearing the storage aborts it, and nothing else would hear of that. */
const transact = async <Mode extends IDBTransactionMode, Result>(
  database: IDBPDatabase,
  mode: Mode,
  work: (
    store: IDBPObjectStore<unknown, [string], string, Mode>,
  ) => Promise<Result>,
): Promise<Result> => {
  const { store, done } = database.transaction<string, Mode>(STORE, mode, {
    durability: 'strict',
  });
  const [result] = await Promise.all([work(store), done]);
  return result;
};

const read = (
  database: IDBPDatabase,
  key: string,
): Promise<string | undefined> =>
  transact(database, 'readonly', store => store.get(key));

const identify = (database: IDBPDatabase): Promise<string> =>
  transact(database, 'readwrite', async store => {
    const stored = await store.get(IDENTITY);
    const id = stored ?? newId();
    await (stored ?? store.put(id, IDENTITY));
    return id;
  });

const reconnect = (): void => {
  connection = undefined;
  connect().catch(error => logError('The storage did not open again', error));
};

const open = (): Promise<IDBPDatabase> =>
  openDB('life-organizer', 1, {
    upgrade: database => database.createObjectStore(STORE),
    terminated: reconnect,
    blocking: (_version, _wanted, { target }) => {
      (target as IDBDatabase).close();
      reconnect();
    },
  }).catch(error => {
    connection = undefined;
    throw error;
  });

const connect = async (): Promise<IDBPDatabase> => {
  const database = await (connection ??= open());
  const found = (await read(database, IDENTITY)) ?? (await identify(database));
  const isCleared = identity !== undefined && identity !== found;
  identity = found;
  if (isCleared) {
    listeners.forEach(listener => listener());
  }
  return database;
};

const under = (prefix: string): IDBKeyRange =>
  IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** IndexedDB, since MMKV's browser build is localStorage and fills up at 5 MB. */
export const storage: Storage = {
  get: async key => read(await connect(), key),

  list: async prefix => {
    const [keys, values] = await transact(await connect(), 'readonly', store =>
      Promise.all([
        store.getAllKeys(under(prefix)),
        store.getAll(under(prefix)),
      ]),
    );
    return new Map(keys.map((key, index) => [key as string, values[index]]));
  },

  write: async ({ entries, clear = [], fence }) => {
    // Without this, a browser that is short of space may clear it. Plain HTTP cannot ask.
    persisting ??= navigator.storage?.persist();
    return transact(await connect(), 'readwrite', async store => {
      if (fence && (await store.get(fence.key)) !== fence.value) {
        return false;
      }
      const requests: Promise<unknown>[] = [];
      try {
        clear.forEach(prefix => requests.push(store.delete(under(prefix))));
        entries.forEach((value, key) =>
          requests.push(
            value === null ? store.delete(key) : store.put(value, key),
          ),
        );
      } catch (error) {
        store.transaction.abort();
        requests.push(Promise.reject(error));
      }
      await Promise.all(requests);
      return true;
    });
  },

  onCleared: listener => listeners.add(listener),
};
