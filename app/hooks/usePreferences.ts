import { useMemo } from 'react';

import { shallowEqual, useSelector } from 'react-redux';

import type { Weekday } from '@domain/dates/days';
import type { State } from '@store/core';
import type { Phone } from '@store/phone';
import { selectPreferences } from '@store/preferences';

import { usePhone } from './usePhone';

type PreferencesInUse = {
  currency: string;
  weekStart: Weekday;
  update: Phone['updatePreferences'];
};

/** What the user chose, else what the device's region says. */
export const usePreferences = (): PreferencesInUse => {
  const { region, updatePreferences: update } = usePhone();
  const chosen = useSelector((state: State) => {
    const stored = selectPreferences(state);
    return {
      currency: stored?.currency ?? region.currency,
      weekStart: stored?.weekStart ?? region.weekStart,
    };
  }, shallowEqual);

  return useMemo(() => ({ ...chosen, update }), [chosen, update]);
};
