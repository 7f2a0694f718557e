import type { Region } from '@libs/device/region';
import type { Files } from '@libs/files/types';
import type { Storage } from '@libs/storage/types';
import type { Api } from '@services/api/transport';

import { type Core, createCore } from './core';
import { createDeviceStorage, type DeviceStorage } from './device';
import { createPhotos, type Photos } from './photos/photos';
import { createPreferenceKeeper, type PreferenceKeeper } from './preferences';
import { createPaymentWriter } from './repeatingCosts';
import { createRecordWriter } from './saving/records';
import { createSessions, type Sessions } from './sessions';
import { rejectionDiscarded } from './slices/records';
import { createSync, type Sync } from './sync/sync';

type PhoneOptions = {
  api: Api;
  storage: Storage;
  files: Files;
  clock: () => number;
  region: Region;
};

export type Phone = Pick<Core, 'store' | 'ready'> &
  Pick<PhoneOptions, 'api' | 'region'> &
  Pick<PreferenceKeeper, 'updatePreferences'> &
  ReturnType<typeof createRecordWriter> &
  Sessions &
  Sync & {
    device: DeviceStorage;
    photos: Photos;
    /** Writes the costs of each repeating cost whose days have come. */
    writePayments(): Promise<void>;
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
  const device = createDeviceStorage(core);
  const writePayments = createPaymentWriter(core, records, device);
  sync.onSynced(recordCategories);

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
      storage,
      clock,
      onSaved: records.onSaved,
      onSynced: sync.onSynced,
    }),
    device,
    writePayments,
    discardRejection: key =>
      inTurn(() => {
        store.dispatch(rejectionDiscarded(key));
        return flush();
      }),
  };
};
