import type { Region } from '@libs/device/region';
import type { Files } from '@libs/files/types';
import type { Storage } from '@libs/storage/types';
import type { Api } from '@services/api/transport';

import { type Core, createCore } from './core';
import { createPhotos, type Photos } from './photos';
import { createPreferenceKeeper, type PreferenceKeeper } from './preferences';
import { createRecordWriter } from './saving/records';
import { createSessions, type Sessions } from './sessions';
import { deviceValueSet } from './slices/account';
import { rejectionDiscarded } from './slices/records';
import { createSync, type Sync } from './sync/sync';

type PhoneOptions = {
  api: Api;
  storage: Storage;
  files: Files;
  clock: () => number;
  region: Region;
};

export type DeviceStorage = {
  get<T>(key: string): T | undefined;
  /** Takes any JSON value. Resolves to whether it was stored. */
  set(key: string, value: unknown): Promise<boolean>;
  remove(key: string): Promise<boolean>;
};

export type Phone = Pick<Core, 'store' | 'ready'> &
  Pick<PhoneOptions, 'api' | 'region'> &
  Pick<PreferenceKeeper, 'updatePreferences'> &
  ReturnType<typeof createRecordWriter> &
  Sessions &
  Sync & {
    device: DeviceStorage;
    photos: Photos;
    discardRejection(key: string): Promise<boolean>;
  };

/** One device's store and all that it can do. It syncs only when told: see `keepSynced`. */
export const createPhone = (options: PhoneOptions): Phone => {
  const { api, storage, clock, region } = options;
  const core = createCore(storage);
  const { store, ready, inTurn, flush } = core;
  const sessions = createSessions(core, options);
  const records = createRecordWriter(core, clock);
  const { updatePreferences, storeDefaults, recordCategories } =
    createPreferenceKeeper(core, records, region);
  const sync = createSync(core, {
    call: sessions.call,
    clock,
    onDownloaded: storeDefaults,
  });
  sync.onSynced(recordCategories);

  const set = (key: string, value: unknown): Promise<boolean> => {
    store.dispatch(deviceValueSet({ key, value }));
    return inTurn(flush);
  };

  return {
    store,
    ready,
    api,
    region,
    updatePreferences,
    ...sessions,
    ...records,
    ...sync,
    photos: createPhotos(core, {
      call: sessions.call,
      files: options.files,
      clock,
      onSaved: records.onSaved,
      onSynced: sync.onSynced,
    }),
    device: {
      get: <T>(key: string) => store.getState().account.device[key] as T,
      set,
      remove: key => set(key, undefined),
    },
    discardRejection: key =>
      inTurn(() => {
        store.dispatch(rejectionDiscarded(key));
        return flush();
      }),
  };
};
