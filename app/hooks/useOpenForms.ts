import { useEffect, useState } from 'react';

import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

import type { DeviceStorage } from '@store/device';

import { useDeviceStorage } from './useDeviceStorage';

/** An editor's route, and the values that it would lose. */
type OpenForm = { name: string; params?: object; values: object };

const KEY = 'openForms';

const formsOn = (device: DeviceStorage): Record<string, OpenForm> =>
  device.get(KEY) ?? {};

const store = (device: DeviceStorage, key: string, form?: OpenForm): void => {
  const { [key]: before, ...others } = formsOn(device);
  if (form || before) {
    device.set(KEY, form ? { ...others, [key]: form } : others);
  }
};

/** What this editor held when the app last closed, reloaded or lost its session. */
export const useRestoredValues = (): object | undefined => {
  const device = useDeviceStorage();
  const { key, params = {} } = useRoute();
  const [values] = useState(
    () =>
      formsOn(device)[key]?.values ??
      (params as { restored?: object }).restored,
  );
  return values;
};

/** Keeps an editor's unsaved values on the device until it is left. */
export const useKeptValues = (values: object | null): void => {
  const device = useDeviceStorage();
  const { key, name, params } = useRoute();
  const text = JSON.stringify(values && { name, params, values });

  useEffect(
    () => store(device, key, JSON.parse(text) ?? undefined),
    [device, key, text],
  );
  // An ended session has closed the account by now, so its forms stay with it.
  useEffect(() => () => store(device, key), [device, key]);
};

/** Opens again the editors that the app was closed on. After a reload they are open already. */
export const useReopenedForms = (): void => {
  const device = useDeviceStorage();
  const navigation = useNavigation();

  useEffect(() => {
    // The navigator takes actions only once all of it has mounted.
    const timer = setTimeout(() => {
      const open = navigation.getState()?.routes.map(route => route.key);
      for (const [key, { name, params, values }] of Object.entries(
        formsOn(device),
      )) {
        if (!open?.includes(key)) {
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
