import isEqual from 'fast-deep-equal';

import { newId } from '@domain/ids';
import { heldPhotos, photoPathOf, photosOf } from '@domain/photos';
import type { Files } from '@libs/files/types';
import { logError } from '@libs/log';
import type { Storage } from '@libs/storage/types';
import type { Client } from '@services/api/client';
import {
  ApiError,
  logUnlessOffline,
  needsConnection,
} from '@services/api/errors';

import type { Core } from '../core';
import { createDeviceStorage } from '../device';
import { KEYS, prefixOf } from '../disk/format';
import { createSerial } from '../serial';
import type { Edit } from '../slices/records';
import { createPhotoCopies, sendPhoto } from './copies';
import {
  isInOpenForm,
  isWaiting,
  LOCAL_PHOTO,
  type LocalPhoto,
  pathsIn,
  photoAt,
} from './local';

/** How long a photo waits for a record or a form to hold it. */
const WEEK_MS = 7 * 86_400_000;

/** Each photo stays on the device until a record holds it and the server has it. */
export type Photos = {
  /** Resolves to the photo's path, or to null if the device could not store it. */
  keep(dataUri: string): Promise<string | null>;
  /** Uploads a photo ahead of its record. Does nothing if the server has it. */
  upload(path: string): Promise<void>;
  /** Removes a photo that no record was saved with, from the server too. */
  discard(path: string): Promise<void>;
  /** Uploads the photos that records hold, and removes the abandoned. Follows each sync. */
  sync(): Promise<void>;
  /** How many photos the server does not have, other browser tabs' included. */
  countWaiting(): Promise<number>;
  /** A source for an Image, from the device or the server. */
  load(path: string): Promise<string>;
};

type PhotosOptions = {
  call: Client;
  files: Files;
  storage: Storage;
  clock: () => number;
  onSaved: (listener: (edits: readonly Edit[]) => void) => unknown;
  onSynced: (listener: () => void) => unknown;
};

const codeOf = (error: unknown): string | null =>
  error instanceof ApiError ? error.code : null;

/** The server will never take this file, however often it is sent. */
export const isUnusable = (error: unknown): boolean =>
  codeOf(error) === 'notAnImage' || codeOf(error) === 'tooLarge';

const photosIn = ({ change }: Edit): string[] =>
  photosOf(change.entity, change.record);

export const createPhotos = (
  core: Core,
  { call, files, storage, clock, onSaved, onSynced }: PhotosOptions,
): Photos => {
  const { store, inTurn } = core;
  const device = createDeviceStorage(core);
  const copies = createPhotoCopies(core, files, call);
  /** One at a time, so that a removal never overtakes its upload. */
  const oneByOne = createSerial();
  const find = (path: string): LocalPhoto | undefined =>
    photoAt(store.getState(), path);
  const isOld = (time: number): boolean => time < clock() - WEEK_MS;

  const set = (path: string, photo?: LocalPhoto): Promise<boolean> =>
    device.set(LOCAL_PHOTO + path, photo);

  const update = async (
    path: string,
    fields: Partial<LocalPhoto>,
  ): Promise<void> => {
    const photo = find(path);
    if (photo && !isEqual(photo, { ...photo, ...fields })) {
      await set(path, { ...photo, ...fields });
    }
  };

  const forget = async (path: string): Promise<void> => {
    await files.remove(path);
    await set(path);
  };

  /** In turn, so that a save under way counts. A rejected edit can still be reopened. */
  const isHeld = (path: string): Promise<boolean> =>
    inTurn(() => {
      const { ledger, rejected } = store.getState().records;
      return (
        rejected.some(edit => photosIn(edit).includes(path)) ||
        heldPhotos(ledger).has(path)
      );
    });

  const moveToFile = async (path: string): Promise<void> => {
    const dataUri = find(path)?.photo;
    if (dataUri) {
      await files.write(path, dataUri);
      const state = (await isHeld(path)) ? 'saved' : 'unsaved';
      await update(path, { photo: undefined, state });
    }
  };

  const upload = async (path: string): Promise<void> => {
    await moveToFile(path);
    const file = await files.read(path);
    const photo = find(path);
    // After long enough, the server sweeps away a photo whose record never came.
    if (!file || !photo || (photo.sentAt && !isOld(photo.sentAt))) {
      return;
    }
    try {
      await sendPhoto(call, photo.id, file);
    } catch (error) {
      await (isUnusable(error)
        ? forget(path)
        : update(path, { hasNoRoom: codeOf(error) === 'photosFull' }));
      throw error;
    }
    await update(path, { sentAt: clock() });
  };

  const syncOne = async (path: string, mayUpload: boolean): Promise<void> => {
    const hasRecord = await isHeld(path);
    const photo = find(path);
    if (!photo || !store.getState().records.checkpoint.isDownloaded) {
      return;
    }
    if (hasRecord) {
      await update(path, { state: 'saved' });
      if (mayUpload) {
        await upload(path);
        if (copies.isWanted(path)) {
          await copies.download(path).catch(logUnlessOffline);
        }
        // Signed out meanwhile, it may not have gone.
        if (find(path)) {
          await forget(path);
        }
      }
    } else if (photo.state === 'saved') {
      // Its record was deleted, which can be undone.
      await update(path, { state: 'unsaved', keptAt: clock() });
    } else if (
      photo.state === 'discarded' ||
      (isOld(photo.keptAt) && !isInOpenForm(store.getState(), path))
    ) {
      // Also without `sentAt`, since an upload's answer can be lost.
      await call({ method: 'DELETE', path: `/media/${path}` }).catch(error => {
        // An older server has no such call, and leaves the photo to its sweep.
        if (codeOf(error) !== 'notFound') {
          throw error;
        }
      });
      await forget(path);
    }
  };

  const syncAll = async (): Promise<void> => {
    let mayUpload = true;
    for (const path of pathsIn(store.getState())) {
      await oneByOne(() => syncOne(path, mayUpload)).catch(error => {
        // The others would fail alike. All are tried again after the next sync.
        mayUpload &&= !needsConnection(error) && codeOf(error) !== 'photosFull';
        logUnlessOffline(error);
      });
    }
    await copies.tidy().then(copies.resend).catch(logUnlessOffline);
  };

  let syncing: Promise<void> | null = null;
  const sync = (): Promise<void> =>
    (syncing ??= syncAll().finally(() => {
      syncing = null;
    }));

  let { session } = store.getState();
  store.subscribe(() => {
    if (session !== store.getState().session) {
      ({ session } = store.getState());
      pathsIn(store.getState()).forEach(path =>
        oneByOne(() => moveToFile(path)).catch(error =>
          logError('A photo could not be moved to a file', error),
        ),
      );
    }
  });
  onSynced(sync);
  onSaved(edits =>
    edits.flatMap(photosIn).forEach(path => update(path, { state: 'saved' })),
  );

  return {
    sync,
    upload: path => oneByOne(() => upload(path)),

    countWaiting: () =>
      inTurn(async () => {
        const prefix = prefixOf(store.getState().session) + KEYS.device;
        const stored = await storage.list(prefix + LOCAL_PHOTO);
        return [...stored.values()].filter(text => isWaiting(JSON.parse(text)))
          .length;
      }),

    keep: async dataUri => {
      const id = newId();
      const path = photoPathOf(store.getState().session.userId as string, id);
      try {
        await files.write(path, dataUri);
        if (await set(path, { id, keptAt: clock(), state: 'unsaved' })) {
          return path;
        }
        await forget(path);
      } catch (error) {
        logError('A photo could not be stored', error);
      }
      return null;
    },

    discard: async path => {
      if (find(path)?.state === 'unsaved') {
        await update(path, { state: 'discarded' });
        await oneByOne(() => syncOne(path, false)).catch(logUnlessOffline);
      }
    },

    load: async path =>
      find(path)?.photo ??
      (find(path) && (await files.uriOf(path))) ??
      copies.load(path),
  };
};
