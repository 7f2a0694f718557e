import { newId } from '@domain/ids';
import type { Ledger } from '@domain/ledger/table';
import { isPhotoHeld, photoPathOf } from '@domain/receipts/photos';

import type { Client } from '../api/client';
import { ApiError } from '../api/errors';

const PREFIX = 'photo/';

/** How long a photo waits for a cost to hold it, such as in a form that is still open. */
const UNCLAIMED_MS = 7 * 86_400_000;

type Waiting = { id: string; photo: string; keptAt: number };

type PhotosOptions = {
  call: Client;
  device: {
    keys(): string[];
    get<T>(key: string): T | undefined;
    set(key: string, value: unknown): Promise<boolean>;
    remove(key: string): Promise<boolean>;
  };
  toFormFile: (photo: string) => Blob;
  now: () => number;
};

/** Receipt photos, as data URIs. Each stays on the device until the server has it. */
export type Photos = {
  /** Resolves to the photo's path, or to null if the device could not store it. */
  keep(ownerId: string, photo: string): Promise<string | null>;
  /** Does nothing for a photo that is not waiting. */
  upload(path: string): Promise<void>;
  /** Uploads the photos that costs hold, and drops those that none has claimed. */
  uploadWaiting(ledger: Pick<Ledger, 'costs'>): Promise<void>;
  load(path: string): Promise<string>;
};

/** The server will never take this file, however often it is sent. */
export const isUnusable = (error: unknown): boolean =>
  error instanceof ApiError &&
  (error.code === 'notAnImage' || error.code === 'tooLarge');

const toDataUri = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const createPhotos = ({
  call,
  device,
  toFormFile,
  now,
}: PhotosOptions): Photos => {
  const waitingAt = (path: string): Waiting | undefined =>
    device.get<Waiting>(PREFIX + path);

  const upload = async (path: string): Promise<void> => {
    const waiting = waitingAt(path);
    if (!waiting) {
      return;
    }
    const body = new FormData();
    body.append('file', toFormFile(waiting.photo));
    try {
      await call({ method: 'POST', path: `/media?id=${waiting.id}`, body });
    } catch (error) {
      if (isUnusable(error)) {
        await device.remove(PREFIX + path);
      }
      throw error;
    }
    await device.remove(PREFIX + path);
  };

  return {
    upload,

    keep: async (ownerId, photo) => {
      const waiting: Waiting = { id: newId(), photo, keptAt: now() };
      const path = photoPathOf(ownerId, waiting.id);
      if (await device.set(PREFIX + path, waiting)) {
        return path;
      }
      await device.remove(PREFIX + path);
      return null;
    },

    uploadWaiting: async ledger => {
      for (const key of device.keys().filter(name => name.startsWith(PREFIX))) {
        const path = key.slice(PREFIX.length);
        if (isPhotoHeld(ledger, path)) {
          // What fails is tried again after the next sync.
          await upload(path).catch(() => undefined);
        } else if ((waitingAt(path)?.keptAt ?? 0) < now() - UNCLAIMED_MS) {
          await device.remove(key);
        }
      }
    },

    load: async path =>
      waitingAt(path)?.photo ??
      toDataUri(
        await call<Blob>({
          method: 'GET',
          path: `/media/${encodeURIComponent(path)}`,
          asBlob: true,
        }),
      ),
  };
};
