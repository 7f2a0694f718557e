import { useEffect, useState } from 'react';

import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

import { place } from '@libs/place';
import { type DeviceStorage, OPEN_FORM } from '@store/device';

import { useDeviceStorage } from './useDeviceStorage';

/** An editor's route, and the values that it would lose. */
type OpenForm = { name: string; params?: object; values: object };

const store = (device: DeviceStorage, key: string, form?: OpenForm): void => {
  if (form || device.get(OPEN_FORM + key)) {
    device.set(OPEN_FORM + key, form);
  }
};

/** What this editor held when the app last closed, reloaded or lost its session. */
export const useRestoredValues = (): object | undefined => {
  const device = useDeviceStorage();
  const { key, params = {} } = useRoute();
  const [values] = useState(
    () =>
      device.get<OpenForm>(OPEN_FORM + key)?.values ??
      (params as { restored?: object }).restored,
  );
  return values;
};

/** Takes a save that has just begun, and gives its result. */
type ForgetWith = <Result extends { ok: boolean }>(
  saving: Promise<Result>,
) => Promise<Result>;

/**
 * Keeps an editor's unsaved values on the device until it is left. A save passed to the returned
 * function drops them in the write that stores the record, so a restart never offers it twice.
 */
export const useStoredValues = (values: object | null): ForgetWith => {
  const device = useDeviceStorage();
  const { key, name, params } = useRoute();
  const text = JSON.stringify(values && { name, params, values });

  useEffect(
    () => store(device, key, JSON.parse(text) ?? undefined),
    [device, key, text],
  );
  useEffect(() => place.hold(key), [key]);
  // An ended session has closed the account by now, so its forms stay with it.
  useEffect(() => () => store(device, key), [device, key]);

  return async saving => {
    const form = device.get<OpenForm>(OPEN_FORM + key);
    store(device, key);
    const result = await saving;
    if (!result.ok && form) {
      store(device, key, form);
    }
    return result;
  };
};

/** Opens again the editors that the app was closed on. Some are open already: after a reload, or in another tab. */
export const useReopenedForms = (): void => {
  const device = useDeviceStorage();
  const navigation = useNavigation();

  useEffect(() => {
    // The navigator takes actions only once all of it has mounted.
    const timer = setTimeout(async () => {
      const open = [
        ...(await place.held()),
        ...(navigation.getState()?.routes.map(route => route.key) ?? []),
      ];
      for (const stored of device.keys()) {
        const key = stored.slice(OPEN_FORM.length);
        if (stored.startsWith(OPEN_FORM) && !open.includes(key)) {
          const { name, params, values } = device.get(stored) as OpenForm;
          store(device, key);
          navigation.dispatch(
            CommonActions.navigate(name, { ...params, restored: values }),
          );
        }
      }
    });
    return () => clearTimeout(timer);
  }, [device, navigation]);
};
