import type { Core } from './core';
import { deviceValueSet } from './slices/account';

/** Each open form has a key of its own under this, so that one browser tab never overwrites another's. */
export const OPEN_FORM = 'openForm/';

/** What one device keeps for an account, and never syncs. */
export type DeviceStorage = {
  get<T>(key: string): T | undefined;
  keys(): string[];
  /** Takes any JSON value. Resolves to whether it was stored. */
  set(key: string, value: unknown): Promise<boolean>;
  remove(key: string): Promise<boolean>;
};

export const createDeviceStorage = ({
  store,
  inTurn,
  flush,
}: Core): DeviceStorage => {
  const set: DeviceStorage['set'] = (key, value) => {
    store.dispatch(deviceValueSet({ key, value }));
    return inTurn(flush);
  };
  return {
    get: <T>(key: string) => store.getState().account.device[key] as T,
    keys: () => Object.keys(store.getState().account.device),
    set,
    remove: key => set(key, undefined),
  };
};
