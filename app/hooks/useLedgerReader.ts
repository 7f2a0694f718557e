import { useCallback } from 'react';

import type { Ledger } from '@domain/ledger/table';

import { usePhone } from './usePhone';

/** Reads the ledger as it is when called, such as right after a save. It causes no render. */
export const useLedgerReader = (): (() => Ledger) => {
  const { store } = usePhone();
  return useCallback(() => store.getState().records.ledger, [store]);
};
