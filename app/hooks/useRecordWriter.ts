import { useMemo } from 'react';

import { shieldLastTap } from '@components';
import type { RecordWriter } from '@store/saving/types';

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
