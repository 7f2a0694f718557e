import { allRecords } from '@domain/ledger/table';
import { photoPathOf } from '@domain/photos';
import type { Files } from '@libs/files/types';

import type { Core } from './core';
import { deviceValueSet } from './slices/account';

const KEY = 'photoCopies';

/** Each is under a megabyte. Past this many, the one fetched longest ago goes. */
const MOST = 200;

type PhotoCopies = {
  isWanted(path: string): boolean;
  uriOf(path: string): Promise<string | undefined>;
  add(path: string, dataUri: string): Promise<void>;
  /** Removes those that no event holds any more. */
  tidy(): Promise<void>;
};

/** Events' photos that the server has also stay on the device, since lists show them, offline too. */
export const createPhotoCopies = (
  { store, inTurn, flush }: Core,
  files: Files,
): PhotoCopies => {
  const listed = (): string[] =>
    (store.getState().account.device[KEY] as string[] | undefined) ?? [];

  /** Named as the user's own, so that it goes with the rest of their data. */
  const nameOf = (path: string): string =>
    photoPathOf(store.getState().session.userId as string, `copy_${path}`);

  const wanted = (): Set<string> =>
    new Set(
      allRecords(store.getState().records.ledger.events).flatMap(
        event => event.imagePaths,
      ),
    );

  const keepOnly = async (paths: string[]): Promise<void> => {
    const dropped = listed().filter(path => !paths.includes(path));
    store.dispatch(deviceValueSet({ key: KEY, value: paths }));
    await Promise.all(dropped.map(path => files.remove(nameOf(path))));
    await inTurn(flush);
  };

  return {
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
