import { useTranslation } from 'react-i18next';

import type { Cost } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';
import { effectOf } from '@domain/goals/effect';
import { useLedgerReader } from '@hooks/useLedger';
import { usePhone } from '@hooks/usePhone';
import { useViewer } from '@hooks/useViewer';

import { periodName, standingNowText, standingText } from './words';

/** Says what a record that was just saved did to a goal, if anything. */
export const useGoalEffect = (): ((
  saved: Cost | LifeEvent,
) => string | null) => {
  const { t } = useTranslation();
  const readLedger = useLedgerReader();
  const viewer = useViewer();
  const { now } = usePhone();

  return saved => {
    // The viewer's clock moves only for events that were already stored.
    const effect = effectOf(readLedger(), { ...viewer, now: now() }, saved);
    if (!effect) {
      return null;
    }
    const { goal, period, isCurrent } = effect;
    const standing = isCurrent
      ? standingNowText(goal, period)
      : t('goals.standingThen', {
          standing: standingText(goal, period),
          period: periodName(goal, period),
        });
    return t('goals.effect', { title: goal.title, standing });
  };
};
