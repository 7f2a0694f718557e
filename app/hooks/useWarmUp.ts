import { useEffect } from 'react';

import type { Ledger } from '@domain/ledger/table';
import { warmUpSteps } from '@domain/ledger/warmUp';
import { inBackground } from '@store/background';

import { usePhone } from './usePhone';
import { useViewer } from './useViewer';

/** Reads the ledger after a launch and after each sync that finds it changed, so that no view has to read all of it at once. */
export const useWarmUp = (): void => {
  const { store, onSynced } = usePhone();
  const viewer = useViewer();

  useEffect(() => {
    let read: Ledger | undefined;
    let stop: (() => void) | undefined;
    const start = (): void => {
      const { ledger } = store.getState().records;
      if (ledger !== read) {
        read = ledger;
        stop?.();
        stop = inBackground(() => warmUpSteps(ledger, viewer));
      }
    };
    start();
    const stopListening = onSynced(start);
    return () => {
      stopListening();
      stop?.();
    };
  }, [store, onSynced, viewer]);
};
