import { type IDBPDatabase, openDB } from 'idb';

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

const identify = async (database: IDBPDatabase): Promise<string> => {
  const { store, done } = database.transaction(STORE, 'readwrite');
  const stored = await store.get(IDENTITY);
  const id = stored ?? newId();
  await Promise.all([stored ?? store.put(id, IDENTITY), done]);
  return id;
};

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
  const found =
    (await database.get(STORE, IDENTITY)) ?? (await identify(database));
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
  get: async key => (await connect()).get(STORE, key),

  list: async prefix => {
    const { store } = (await connect()).transaction(STORE);
    const [keys, values] = await Promise.all([
      store.getAllKeys(under(prefix)),
      store.getAll(under(prefix)),
    ]);
    return new Map(keys.map((key, index) => [key as string, values[index]]));
  },

  write: async ({ entries, clear = [], fence }) => {
    // Without this, a browser that is short of space may clear it. Plain HTTP cannot ask.
    persisting ??= navigator.storage?.persist();
    const transaction = (await connect()).transaction(STORE, 'readwrite', {
      durability: 'strict',
    });
    const { store } = transaction;

    const apply = async (): Promise<boolean> => {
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
        transaction.abort();
        requests.push(Promise.reject(error));
      }
      await Promise.all(requests);
      return true;
    };

    const [isWritten] = await Promise.all([apply(), transaction.done]);
    return isWritten;
  },

  onCleared: listener => listeners.add(listener),
};
