import { type AnyRecord, ENTITIES, ENTITY_PATHS } from '@domain/entities';
import { summarize, type Table } from '@domain/ledger/table';
import { photoPathOf, photosOf } from '@domain/photos';
import type { Files } from '@libs/files/types';

import type { Core } from './core';
import { deviceValueSet } from './slices/account';

export const PHOTO_COPIES = 'photoCopies';

/** How the copies' file names start: as the user's own, so that they go with the rest of their data. */
export const photoCopiesOf = (userId: string): string =>
  photoPathOf(userId, 'copy_');

const HELD_PATHS = ENTITY_PATHS.filter(
  entity => ENTITIES[entity].photoField,
).map(entity => ({
  entity,
  read: summarize((records: readonly AnyRecord[]) =>
    records.flatMap(record => photosOf(entity, record)),
  ),
}));

/** Each is under a megabyte. Past this many, the one fetched longest ago goes. */
const MOST = 200;

type PhotoCopies = {
  listed(): string[];
  isWanted(path: string): boolean;
  /** The value for a FormData field. */
  read(path: string): Promise<Blob | undefined>;
  uriOf(path: string): Promise<string | undefined>;
  add(path: string, dataUri: string): Promise<void>;
  /** Removes those that no record holds any more. */
  tidy(): Promise<void>;
};

/** Photos that the server has also stay on the device: they show offline, and refill a restored server. */
export const createPhotoCopies = (
  { store, inTurn, flush }: Core,
  files: Files,
): PhotoCopies => {
  const listed = (): string[] =>
    (store.getState().account.device[PHOTO_COPIES] as string[] | undefined) ??
    [];

  const nameOf = (path: string): string =>
    photoCopiesOf(store.getState().session.userId as string) + path;

  const wanted = (): Set<string> => {
    const { ledger } = store.getState().records;
    return new Set(
      HELD_PATHS.flatMap(({ entity, read }) =>
        read(ledger[entity] as Table<AnyRecord>).flat(),
      ),
    );
  };

  const keepOnly = async (paths: string[]): Promise<void> => {
    const dropped = listed().filter(path => !paths.includes(path));
    store.dispatch(deviceValueSet({ key: PHOTO_COPIES, value: paths }));
    await Promise.all(dropped.map(path => files.remove(nameOf(path))));
    await inTurn(flush);
  };

  return {
    listed,
    read: path => files.read(nameOf(path)),
    isWanted: path => wanted().has(path),
    uriOf: async path =>
      listed().includes(path) ? files.uriOf(nameOf(path)) : undefined,
    add: async (path, dataUri) => {
      await files.write(nameOf(path), dataUri);
      await keepOnly([...new Set(listed()).add(path)].slice(-MOST));
    },
    tidy: async () => {
      const held = listed().length > 0 ? wanted() : new Set();
      if (listed().some(path => !held.has(path))) {
        await keepOnly(listed().filter(path => held.has(path)));
      }
    },
  };
};
