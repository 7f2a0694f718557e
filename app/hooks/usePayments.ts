import { useEffect } from 'react';

import { useSelector } from 'react-redux';

import type { State } from '@store/core';

import { usePhone } from './usePhone';
import { useIsDownloaded } from './useSyncState';
import { useViewer } from './useViewer';

/** Writes the payments that have come: at launch, on a new day, and when a repeating cost changes. */
export const usePayments = (): void => {
  const { writePayments } = usePhone();
  const { today } = useViewer();
  const isDownloaded = useIsDownloaded();
  const repeating = useSelector(
    (state: State) => state.records.ledger['repeating-costs'],
  );

  useEffect(() => {
    writePayments();
  }, [writePayments, today, isDownloaded, repeating]);
};
