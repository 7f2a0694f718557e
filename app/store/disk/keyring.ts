import type { Storage } from '@libs/storage/types';
import type { Keyring, Tokens } from '@services/api/client';
import { logError } from '@libs/log';

import { KEYS } from './format';

export type StoredKeyring = Keyring & {
  /** Stores the tokens last seen, after the storage was cleared. */
  writeBack(): Promise<void>;
};

/** Reads from the device on each call, so that browser tabs share one session. */
export const createKeyring = (
  storage: Storage,
  prefix: string,
): StoredKeyring => {
  const key = prefix + KEYS.tokens;
  /** Tokens that a full disk refused still serve until the app closes. */
  let unstored: Tokens | null = null;
  let last: Tokens | null = null;

  return {
    read: async () => {
      const text = unstored ? undefined : await storage.get(key);
      last = unstored ?? JSON.parse(text ?? 'null');
      return last;
    },
    writeBack: async () => {
      unstored = last;
      const entries = new Map([[key, last && JSON.stringify(last)]]);
      await storage.write({ entries, fence: { key, value: undefined } });
      unstored = null;
    },
    keep: async tokens => {
      last = tokens;
      try {
        const value = await storage.get(key);
        // Tokens that signing out has removed must not come back.
        if (value) {
          const entries = new Map([[key, JSON.stringify(tokens)]]);
          await storage.write({ entries, fence: { key, value } });
        }
        unstored = null;
      } catch (error) {
        logError('The tokens could not be stored', error);
        unstored = tokens;
      }
    },
  };
};
