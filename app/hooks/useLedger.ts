import { useCallback, useContext, useSyncExternalStore } from 'react';

import { NavigationContext } from '@react-navigation/native';

import type { Ledger } from '@domain/ledger/table';

import { usePhone } from './usePhone';

/** The account's records. A change re-renders a screen only once that screen has the focus. */
export const useLedger = (): Ledger => {
  const { store } = usePhone();
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopFocus = navigation?.addListener('focus', onChange);
      const stopStore = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) {
          onChange();
        }
      });
      return () => {
        stopFocus?.();
        stopStore();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => store.getState().records.ledger);
};

/** Reads the ledger as it is when called, such as right after a save. It causes no render. */
export const useLedgerReader = (): (() => Ledger) => {
  const { store } = usePhone();
  return useCallback(() => store.getState().records.ledger, [store]);
};
