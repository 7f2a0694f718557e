import { type IDBPDatabase, openDB } from 'idb';

import { toDataUri } from './dataUri';
import type { Files } from './types';

const STORE = 'files';

const withDatabase = async <T>(
  work: (database: IDBPDatabase) => Promise<T>,
): Promise<T> => {
  const database = await openDB('life-organizer-files', 1, {
    upgrade: created => created.createObjectStore(STORE),
  });
  return work(database).finally(() => database.close());
};

const toBlob = (dataUri: string): Blob =>
  new Blob(
    [Uint8Array.from(atob(dataUri.split(',')[1]), byte => byte.charCodeAt(0))],
    { type: dataUri.slice('data:'.length, dataUri.indexOf(';')) },
  );

const read: Files['read'] = name =>
  withDatabase(database => database.get(STORE, name));

export const files: Files = {
  read,

  write: (name, dataUri) =>
    withDatabase(async database => {
      const { store, done } = database.transaction(STORE, 'readwrite', {
        durability: 'strict',
      });
      await Promise.all([store.put(toBlob(dataUri), name), done]);
    }),

  uriOf: async name => {
    const blob = await read(name);
    return blob && toDataUri(blob);
  },

  remove: prefix =>
    withDatabase(database =>
      database.delete(STORE, IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    ),
};
