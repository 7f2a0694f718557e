import { useContext } from 'react';

import { lruMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import type { Day, Weekday } from '@domain/dates/days';
import type { Viewer } from '@domain/ledger/viewer';
import { NowContext, TodayContext } from '@store/context';
import type { State } from '@store/core';

import { usePreferences } from './usePreferences';

const viewerOf = lruMemoize(
  (
    userId: string,
    today: Day,
    now: number,
    currency: string,
    weekStart: Weekday,
  ): Viewer => ({ userId, today, now, currency, weekStart }),
);

/** Every caller gets the same object until one of its values changes, so results can be remembered by it. */
export const useViewer = (): Viewer => {
  const userId = useSelector((state: State) => state.session.userId ?? '');
  const today = useContext(TodayContext);
  const now = useContext(NowContext);
  const { currency, weekStart } = usePreferences();

  return viewerOf(userId, today, now, currency, weekStart);
};
