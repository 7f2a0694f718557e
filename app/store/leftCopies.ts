import type { Storage } from '@libs/storage/types';

import { KEYS } from './disk/format';

/** An account's records, left on this device when the server ended its session. */
export type LeftCopy = {
  server: string;
  userId: string;
  email: string;
  /** A change of password ended the session, so only the new password opens it. */
  isLocked: boolean;
};

/** The device value that names the copy which an account may bring in. */
export const EARLIER_COPY = 'earlierCopy';

const ACCOUNT_KEY = new RegExp(`^([^/]*)/([^/]+)/${KEYS.account}$`);

/** It reads all of the storage, so it is for when nobody is signed in. */
export const leftCopiesIn = async (storage: Storage): Promise<LeftCopy[]> => {
  const entries = await storage.list('');
  return [...entries].flatMap(([key, text]) => {
    const [, server, userId] = ACCOUNT_KEY.exec(key) ?? [];
    const user = userId && JSON.parse(text).user;
    return user
      ? {
          server: decodeURIComponent(server),
          userId,
          email: user.email,
          isLocked: entries.has(`${server}/${userId}/${KEYS.locked}`),
        }
      : [];
  });
};
