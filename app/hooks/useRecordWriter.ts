import type { RecordWriter } from '@store/saving/types';

import { usePhone } from './usePhone';

export type { SaveResult, Saving, Unsaved } from '@store/saving/types';

/** Saves and removes records. It keeps its identity, and never waits for the network. */
export const useRecordWriter = (): RecordWriter => usePhone();
