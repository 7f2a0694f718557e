import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { Storage } from '@libs/storage/types';
import { logError } from '@libs/log';

import { createDisk, type Disk } from './disk/disk';
import { createSerial, type Serial } from './serial';
import { accountSlice } from './slices/account';
import {
  activitySlice,
  type ActivityState,
  writeEnded,
} from './slices/activity';
import { type PersistedState, opened } from './slices/opened';
import { recordsReducer } from './slices/records';
import { NO_SESSION, type SessionState } from './slices/session';

export type State = PersistedState & { activity: ActivityState };

/** The Redux store and its way to the disk, on which saving, sync and sessions build. */
export type Core = {
  store: Store<State>;
  disk: Disk;
  /** Resolves once the stored data has loaded, or failed to. */
  ready: Promise<void>;
  /** Whatever changes the kept state runs here, so that nothing sees half of it. */
  inTurn: Serial;
  /** Stores the state now, and tells whether that worked. */
  flush(): Promise<boolean>;
};

const slices = combineReducers({
  session: (session: SessionState = NO_SESSION) => session,
  account: accountSlice.reducer,
  records: recordsReducer,
  activity: activitySlice.reducer,
});

const reducer: Reducer<State> = (state, action) =>
  slices(
    state && opened.match(action) ? { ...state, ...action.payload } : state,
    action,
  );

export const createCore = (storage: Storage): Core => {
  const disk = createDisk(storage);
  let isStored = true;

  // redux-persist's flush resolves even after a failed write, so the outcome is noted here.
  const setItem = (_key: string, { ...state }: PersistedState): Promise<void> =>
    disk.store(state).then(
      () => {
        isStored = true;
      },
      error => {
        logError('The records could not be stored', error);
        isStored = false;
      },
    );

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'root',
        whitelist: ['session', 'account', 'records'],
        storage: { getItem: disk.load, setItem, removeItem: () => undefined },
        getStoredState: disk.load as never,
        serialize: false,
        timeout: 0,
      },
      reducer,
    ),
    // The development checks would read every shelf on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  let onReady = (): void => undefined;
  const ready = new Promise<void>(resolve => {
    onReady = resolve;
  });
  const persistor = persistStore(store, null, onReady);

  const flush = async (): Promise<boolean> => {
    await persistor.flush();
    if (isStored === store.getState().activity.cannotStore) {
      store.dispatch(writeEnded(isStored));
    }
    return isStored;
  };

  return { store, disk, ready, inTurn: createSerial(), flush };
};
