import { createAction } from '@reduxjs/toolkit';

import type { AccountState } from './account';
import type { RecordsState } from './records';
import type { SessionState } from './session';

/** The part of the state that is kept on the device. */
export type PersistedState = {
  session: SessionState;
  account: AccountState;
  records: RecordsState;
};

/** Replaces everything: on signing in or out, and on loading again. */
export const opened = createAction<PersistedState>('opened');
