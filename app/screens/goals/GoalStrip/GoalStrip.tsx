import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { Section, Strip } from '@components';
import { offeredCheckIn } from '@domain/goals/checkIn';
import { inCurrency } from '@domain/goals/counting';
import { currentPeriod } from '@domain/goals/history';
import { goalsOf } from '@domain/goals/overview';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { GoalTile } from './GoalTile';

/** The active goals, each by its current period. Those that take a check-in come first. */
export const GoalStrip = (): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const tiles = useMemo(
    () =>
      goalsOf(ledger.goals)
        .flatMap(goal => {
          const period = currentPeriod(ledger, goal, viewer);
          return period ? [{ goal: inCurrency(goal, viewer), period }] : [];
        })
        .sort(
          (a, b) =>
            Number(b.goal.kind === 'checkIn') -
            Number(a.goal.kind === 'checkIn'),
        ),
    [ledger, viewer],
  );
  if (tiles.length === 0) {
    return null;
  }

  return (
    <Section title={t('goals.title')}>
      <Strip>
        {tiles.map(({ goal, period }) => (
          <GoalTile
            key={goal.id}
            goal={goal}
            period={period}
            offered={
              goal.kind === 'checkIn' ? offeredCheckIn(ledger, goal) : null
            }
          />
        ))}
      </Strip>
    </Section>
  );
};
