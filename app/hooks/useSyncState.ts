import { useCallback, useEffect, useRef } from 'react';

import { useFocusEffect } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';

import type { State } from '@store/core';
import type { Edit, Rejection } from '@store/slices/records';
import { selectSyncSummary, type SyncSummary } from '@store/sync/summary';

import { usePhone } from './usePhone';

export type { Edit, Rejection, SyncSummary };

type UnsentEdits = {
  waiting: readonly Edit[];
  rejected: readonly Rejection[];
  syncedAt: number | null;
  discard(rejection: Rejection): Promise<boolean>;
  /** Call on opening its editor: a save there replaces the rejected edit. */
  markReopened(rejection: Rejection): void;
};

export const useSyncSummary = (): SyncSummary =>
  useSelector(selectSyncSummary, shallowEqual);

/** This device's first download has ended. */
export const useIsDownloaded = (): boolean =>
  useSelector((state: State) => state.records.checkpoint.isDownloaded);

/** Gives the number of edits that wait on this device, other browser tabs' included. */
export const useCountUnsent = (): (() => Promise<number>) => {
  const { adoptEdits, store } = usePhone();
  return async () => {
    await adoptEdits();
    return store.getState().records.queue.length;
  };
};

export const useRejections = (): readonly Rejection[] =>
  useSelector((state: State) => state.records.rejected);

export const useUnsentEdits = (): UnsentEdits => {
  const { discardRejection, onSaved } = usePhone();
  const waiting = useSelector((state: State) => state.records.queue);
  const rejected = useRejections();
  const syncedAt = useSelector((state: State) => state.activity.syncedAt);
  const stopWatching = useRef<() => void>(undefined);

  useFocusEffect(useCallback(() => stopWatching.current?.(), []));
  useEffect(() => () => stopWatching.current?.(), []);

  return {
    waiting,
    rejected,
    syncedAt,
    discard: ({ key }) => discardRejection(key),
    markReopened: ({ key, change }) => {
      stopWatching.current?.();
      stopWatching.current = onSaved(edits => {
        if (edits.some(edit => edit.change.entity === change.entity)) {
          discardRejection(key);
        }
      });
    },
  };
};
