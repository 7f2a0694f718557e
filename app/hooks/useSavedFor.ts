import { useTranslation } from 'react-i18next';

import { type DateTime, dayOf } from '@domain/dates/days';

import { useFormat } from './useFormat';
import { useViewer } from './useViewer';

/** Log shows only today's events and tasks, so a new one on another day is confirmed in words. */
export const useSavedFor = (): ((moment: DateTime) => string | null) => {
  const { t } = useTranslation();
  const { today } = useViewer();
  const format = useFormat();
  return moment =>
    dayOf(moment) === today
      ? null
      : t('log.savedFor', { day: format.day(dayOf(moment)) });
};
