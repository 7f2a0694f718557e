import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFeedback } from '@components';
import { notifications } from '@libs/notifications';
import type { Permission } from '@libs/notifications/types';

/** `permission` is null until the device has answered. */
type State = { permission: Permission | null; isPunctual: boolean };

const listeners = new Set<() => void>();
let state: State = { permission: null, isPunctual: true };
let returning: NativeEventSubscription | undefined;

const refresh = async (): Promise<void> => {
  const permission = await notifications.permission();
  const isPunctual = await notifications.isPunctual();
  if (permission !== state.permission || isPunctual !== state.isPunctual) {
    state = { permission, isPunctual };
    listeners.forEach(listener => listener());
  }
};

/** The user may change it in the system's settings, so it is read on each return to the app. */
const subscribe = (listener: () => void): (() => void) => {
  if (listeners.size === 0) {
    returning = AppState.addEventListener('change', refresh);
    refresh();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      returning?.remove();
    }
  };
};

/** Shows the system's question, if it still has one to ask. */
export const askPermission = async (): Promise<Permission> => {
  const answer = await notifications.request();
  await refresh();
  return answer;
};

/** `turnOn` asks, and leads to the system's settings once asking no longer helps. */
export const usePermission = (): State & { turnOn: () => Promise<void> } => {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const current = useSyncExternalStore(subscribe, () => state);

  const turnOn = async (): Promise<void> => {
    if (
      (await askPermission()) === 'granted' ||
      current.permission === 'unasked'
    ) {
      return;
    }
    if (notifications.openSettings) {
      await notifications.openSettings();
    } else {
      notify(t('tasks.notifications.inBrowser'));
    }
  };

  return { ...current, turnOn };
};
