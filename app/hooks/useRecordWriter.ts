import { useMemo } from 'react';

import { shieldLastTap } from '@components';
import type {
  RecordWriter,
  SaveAllResult,
  SaveResult,
} from '@store/saving/types';

import { usePhone } from './usePhone';

export type { SaveResult, Saving, Unsaved } from '@store/saving/types';

const shielded = <Write extends (...inputs: never[]) => unknown>(
  write: Write,
): Write =>
  ((...inputs) => {
    shieldLastTap();
    return write(...inputs);
  }) as Write;

/** Saves and removes records, once for a double tap. It keeps its identity, and never waits for the network. */
export const useRecordWriter = (): RecordWriter => {
  const phone = usePhone();
  return useMemo(
    () => ({
      ...phone,
      save: shielded(phone.save),
      saveAll: shielded(phone.saveAll),
      remove: shielded(phone.remove),
      removeAll: shielded(phone.removeAll),
    }),
    [phone],
  );
};

/** The result of `saveAll` as that of saving one of its records, by default the first. */
export const resultOf = <T>(all: SaveAllResult, index = 0): SaveResult<T> =>
  all.ok ? { ok: true, record: all.records[index] as T } : all;
