import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';

import type { DayRange } from '@domain/dates/days';

import { opened } from './opened';

export type SyncTrouble = 'offline' | 'server' | 'oldServer' | 'oldApp';

export type Analysis = {
  range: DayRange;
  isUnderWay: boolean;
  failure?: string;
  /** An answer that the device could not store, so that it can still be read. */
  unsaved?: string;
};

export type ActivityState = {
  load: 'loading' | 'failed' | 'ready';
  /** The last write to the device failed. */
  cannotStore: boolean;
  /** Why the last sync failed, or left edits waiting. */
  trouble: SyncTrouble | null;
  syncedAt: number | null;
  analysis: Analysis | null;
};

const STARTING: ActivityState = {
  load: 'loading',
  cannotStore: false,
  trouble: null,
  syncedAt: null,
  analysis: null,
};

/** What is going on now. None of it is stored. */
export const activitySlice = createSlice({
  name: 'activity',
  initialState: STARTING,
  reducers: {
    writeEnded: (state, { payload: isStored }: PayloadAction<boolean>) => {
      state.cannotStore = !isStored;
    },
    syncSucceeded: (state, { payload }: PayloadAction<number>) => {
      state.trouble = null;
      state.syncedAt = payload;
    },
    analysisChanged: (state, { payload }: PayloadAction<Analysis>) => {
      state.analysis = payload;
    },
    syncFailed: (state, { payload }: PayloadAction<SyncTrouble>) => {
      state.trouble = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(opened, (): ActivityState => ({ ...STARTING, load: 'ready' }))
      .addCase(REHYDRATE, (state, action) => {
        state.load = (action as RehydrateAction).payload ? 'ready' : 'failed';
      }),
});

export const { writeEnded, syncSucceeded, syncFailed, analysisChanged } =
  activitySlice.actions;
