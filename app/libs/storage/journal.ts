import { logError } from '@libs/log';

import type { Storage } from './types';

/** A store such as MMKV, in which only a single key is written atomically. */
export type KeyValues = {
  getString(key: string): string | undefined;
  contains(key: string): boolean;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): unknown;
};

const JOURNAL = '#journal';
const STAGED = '#staged/';

/**
 * Makes batches atomic. The journal lists keys that read as what is staged for them, or as absent.
 * It first hides a batch's new keys while they are written in place and the others are staged.
 * One write of it then commits them all, and the staged values are moved into place: at once,
 * or after a crash on the next use.
 */
export const withJournal = (keys: KeyValues): Storage => {
  /** No staged value is left from a crash or a failed write, so none has to be looked for. */
  let isTidy = false;

  const keysUnder = (prefix: string): string[] =>
    keys.getAllKeys().filter(key => key.startsWith(prefix));

  const put = (key: string, value: string | null): unknown =>
    value === null ? keys.remove(key) : keys.set(key, value);

  const dropStaged = (): void =>
    keysUnder(STAGED).forEach(key => keys.remove(key));

  /** What the journal has committed and not yet moved into place. */
  const committed = (): Map<string, string | null> =>
    new Map(
      (JSON.parse(keys.getString(JOURNAL) ?? '[]') as string[]).map(key => [
        key,
        keys.getString(STAGED + key) ?? null,
      ]),
    );

  const finish = (entries: Map<string, string | null>): void => {
    entries.forEach((value, key) => put(key, value));
    keys.remove(JOURNAL);
    entries.forEach(
      (value, key) => value !== null && keys.remove(STAGED + key),
    );
  };

  const commit = (entries: Map<string, string | null>): void => {
    if (!isTidy) {
      dropStaged();
    }
    isTidy = false;
    const hidden = new Map<string, null>();
    const moved = new Map<string, string | null>();
    entries.forEach((value, key) =>
      keys.contains(key) ? moved.set(key, value) : hidden.set(key, null),
    );
    try {
      if (hidden.size > 0) {
        keys.set(JOURNAL, JSON.stringify([...hidden.keys()]));
      }
      entries.forEach(
        (value, key) =>
          value !== null && put(moved.has(key) ? STAGED + key : key, value),
      );
      keys.set(JOURNAL, JSON.stringify([...moved.keys()]));
    } catch (error) {
      finish(hidden);
      dropStaged();
      throw error;
    }
    try {
      finish(moved);
      isTidy = true;
    } catch (error) {
      // The batch is safe in the journal: reads see it, and the next write finishes it.
      logError('A write was left in the journal', error);
    }
  };

  return {
    get: async key => {
      const value = committed().get(key);
      return value === undefined ? keys.getString(key) : (value ?? undefined);
    },

    list: async prefix => {
      const found = new Map(
        keysUnder(prefix).map(key => [key, keys.getString(key) as string]),
      );
      committed().forEach((value, key) => {
        if (value === null) {
          found.delete(key);
        } else if (key.startsWith(prefix)) {
          found.set(key, value);
        }
      });
      return found;
    },

    write: async ({ entries, clear = [], fence }) => {
      const unfinished = committed();
      if (unfinished.size > 0) {
        finish(unfinished);
      }
      if (fence && keys.getString(fence.key) !== fence.value) {
        return false;
      }
      const all = new Map<string, string | null>([
        ...clear.flatMap(keysUnder).map(key => [key, null] as const),
        ...entries,
      ]);
      if (all.size > 1) {
        commit(all);
      } else {
        all.forEach((value, key) => put(key, value));
      }
      return true;
    },
  };
};
