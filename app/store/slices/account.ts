import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { User } from '@domain/sync/wire';

export type AccountState = {
  user: User | null;
  /** What to add to the device's clock to get the server's, in milliseconds. */
  clockOffset: number;
  /** Small values that stay on this device. */
  device: Record<string, unknown>;
};

export const NO_ACCOUNT: AccountState = {
  user: null,
  clockOffset: 0,
  device: {},
};

/** The device value with the last invite made here. A link ends it. */
export const OPEN_INVITE = 'invite';

/** A smaller change of the offset is only the network's delay. */
const CLOCK_NOISE_MS = 500;

export const accountSlice = createSlice({
  name: 'account',
  initialState: NO_ACCOUNT,
  reducers: {
    serverAnswered: (
      state,
      { payload }: PayloadAction<{ user: User; clockOffset: number }>,
    ) => {
      if (!isEqual({ ...state.user }, payload.user)) {
        state.user = payload.user;
      }
      if (payload.user.partnerId) {
        delete state.device[OPEN_INVITE];
      }
      if (Math.abs(state.clockOffset - payload.clockOffset) > CLOCK_NOISE_MS) {
        state.clockOffset = payload.clockOffset;
      }
    },
    deviceValueSet: (
      state,
      { payload }: PayloadAction<{ key: string; value: unknown }>,
    ) => {
      if (payload.value === undefined) {
        delete state.device[payload.key];
      } else {
        state.device[payload.key] = payload.value;
      }
    },
  },
});

export const { serverAnswered, deviceValueSet } = accountSlice.actions;
