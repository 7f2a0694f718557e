import { heldPhotos, photoPathOf } from '@domain/photos';
import { toDataUri } from '@libs/files/dataUri';
import type { Files } from '@libs/files/types';
import { logError } from '@libs/log';
import type { Client } from '@services/api/client';

import type { Core } from '../core';
import { createDeviceStorage } from '../device';
import { PHOTOS_TO_RESEND } from '../sync/restore';

export const PHOTO_COPIES = 'photoCopies';

/** How the copies' file names start: as the user's own, so that they go with the rest of their data. */
export const photoCopiesOf = (userId: string): string =>
  photoPathOf(userId, 'copy_');

/** Each is under a megabyte. Past this many, the one fetched longest ago goes. */
const MOST = 200;

export const sendPhoto = (
  call: Client,
  id: string,
  file: Blob,
): Promise<unknown> => {
  const body = new FormData();
  body.append('file', file);
  return call({ method: 'POST', path: `/media?id=${id}`, body });
};

type PhotoCopies = {
  isWanted(path: string): boolean;
  /** Fetches a photo as a data URI, and keeps a copy if a record holds it. */
  download(path: string): Promise<string>;
  /** A source for an Image, from the copy if there is one. */
  load(path: string): Promise<string>;
  /** A restored server lacks the photos that came after its backup. It stores none twice. */
  resend(): Promise<void>;
  /** Removes those that no record holds any more. */
  tidy(): Promise<void>;
};

/** Photos that the server has also stay on the device: they show offline, and refill a restored server. */
export const createPhotoCopies = (
  core: Core,
  files: Files,
  call: Client,
): PhotoCopies => {
  const { store } = core;
  const device = createDeviceStorage(core);
  const listed = (): string[] => device.get<string[]>(PHOTO_COPIES) ?? [];

  const nameOf = (path: string): string =>
    photoCopiesOf(store.getState().session.userId as string) + path;

  const wanted = (): Set<string> => heldPhotos(store.getState().records.ledger);

  const keepOnly = async (paths: string[]): Promise<void> => {
    const dropped = listed().filter(path => !paths.includes(path));
    await Promise.all([
      device.set(PHOTO_COPIES, paths),
      ...dropped.map(path => files.remove(nameOf(path))),
    ]);
  };

  const download = async (path: string): Promise<string> => {
    const address = `/media/${encodeURIComponent(path)}`;
    const dataUri = await toDataUri(
      await call<Blob>({ method: 'GET', path: address, asBlob: true }),
    );
    if (wanted().has(path)) {
      await files
        .write(nameOf(path), dataUri)
        .then(() => keepOnly([...new Set(listed()).add(path)].slice(-MOST)))
        .catch(error => logError('A photo could not be kept', error));
    }
    return dataUri;
  };

  return {
    isWanted: path => wanted().has(path),
    download,
    load: async path =>
      (listed().includes(path) && (await files.uriOf(nameOf(path)))) ||
      download(path),
    resend: async () => {
      if (!device.get(PHOTOS_TO_RESEND)) {
        return;
      }
      const { session } = store.getState();
      const own = photoPathOf(session.userId as string, '');
      for (const path of listed().filter(each => each.startsWith(own))) {
        const file = await files.read(nameOf(path));
        if (file) {
          await sendPhoto(call, path.slice(own.length), file);
        }
      }
      if (store.getState().session === session) {
        await device.remove(PHOTOS_TO_RESEND);
      }
    },
    tidy: async () => {
      const held = listed().length > 0 ? wanted() : new Set();
      if (listed().some(path => !held.has(path))) {
        await keepOnly(listed().filter(path => held.has(path)));
      }
    },
  };
};
