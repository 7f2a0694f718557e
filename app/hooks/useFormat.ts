import { useMemo } from 'react';

import { t } from 'i18next';

import { format } from '@config/format';
import { type Day, daysBetween } from '@domain/dates/days';

import { useViewer } from './useViewer';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export type Format = typeof format & {
  /** `Today`, `Yesterday`, `Tomorrow`, `Wed, Jan 6`, with the year when it is another. */
  day: (day: Day) => string;
};

/** `format`, and what depends on today. */
export const useFormat = (): Format => {
  const { today } = useViewer();
  return useMemo(
    () => ({
      ...format,
      day: day => {
        const near = NEAR_DAYS[daysBetween(today, day) + 1];
        if (near) {
          return t(`common.${near}`);
        }
        return day.startsWith(today.slice(0, 4))
          ? format.weekdayDate(day)
          : format.fullDate(day);
      },
    }),
    [today],
  );
};
