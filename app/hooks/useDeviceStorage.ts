import { useSelector } from 'react-redux';

import type { State } from '@store/core';
import type { DeviceStorage } from '@store/device';

import { usePhone } from './usePhone';

/** Small JSON values that stay on this device, per account. It keeps its identity. */
export const useDeviceStorage = (): DeviceStorage => usePhone().device;

/** One value of `useDeviceStorage`, read so that a change re-renders. */
export const useDeviceValue = <T>(key: string): T | undefined =>
  useSelector((state: State) => state.account.device[key] as T | undefined);
