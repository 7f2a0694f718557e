import type { State } from '../core';
import { OPEN_FORM } from '../device';

/** Followed by a photo's path, it names the device value that describes it. */
export const LOCAL_PHOTO = 'photo/';

/** What the store knows of a photo on this device. Its bytes are a file named by its path. */
export type LocalPhoto = {
  id: string;
  keptAt: number;
  state: 'unsaved' | 'saved' | 'discarded';
  /** When it was uploaded, to be read, ahead of its record. */
  sentAt?: number;
  /** The server last refused it for want of room. */
  hasNoRoom?: boolean;
  /** The data URI that 1.1.0 stored here, until it has moved to a file. */
  photo?: string;
};

export const pathsIn = ({ account }: State): string[] =>
  Object.keys(account.device)
    .filter(key => key.startsWith(LOCAL_PHOTO))
    .map(key => key.slice(LOCAL_PHOTO.length));

export const photoAt = (
  { account }: State,
  path: string,
): LocalPhoto | undefined =>
  account.device[LOCAL_PHOTO + path] as LocalPhoto | undefined;

export const isInOpenForm = ({ account }: State, path: string): boolean =>
  Object.entries(account.device).some(
    ([key, form]) =>
      key.startsWith(OPEN_FORM) && JSON.stringify(form).includes(path),
  );

export const isWaiting = (photo: LocalPhoto): boolean =>
  photo.state === 'saved' && !photo.sentAt;

/** The photos of saved records that the server does not have. */
export const selectWaitingPhotos = (state: State): LocalPhoto[] =>
  pathsIn(state)
    .map(path => photoAt(state, path) as LocalPhoto)
    .filter(isWaiting);
