import { type IDBPDatabase, openDB } from 'idb';

import type { Storage } from './types';

const STORE = 'entries';

let connection: Promise<IDBPDatabase> | undefined;

const forget = (): void => {
  connection = undefined;
};

const connect = (): Promise<IDBPDatabase> =>
  (connection ??= openDB('life-organizer', 1, {
    upgrade: database => database.createObjectStore(STORE),
    terminated: forget,
  }).catch(error => {
    forget();
    throw error;
  }));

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
};
