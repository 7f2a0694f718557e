import { useEffect } from 'react';

import { warmUpSteps } from '@domain/ledger/warmUp';
import { inBackground } from '@store/background';

import { usePhone } from './usePhone';
import { useViewer } from './useViewer';

/** Reads the ledger after a launch and after each sync, so that no view has to read all of it at once. */
export const useWarmUp = (): void => {
  const { store, onSynced } = usePhone();
  const viewer = useViewer();

  useEffect(() => {
    const start = (): (() => void) =>
      inBackground(() => warmUpSteps(store.getState().records.ledger, viewer));
    let stop = start();
    const stopListening = onSynced(() => {
      stop();
      stop = start();
    });
    return () => {
      stopListening();
      stop();
    };
  }, [store, onSynced, viewer]);
};
