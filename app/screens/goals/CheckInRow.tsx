import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@components';
import type { GoalEntry } from '@domain/entities/goal';
import { periodOn } from '@domain/goals/history';
import { recordsById } from '@domain/ledger/table';
import { isToldByCheckIn } from '@domain/timeline/matches';
import { useFormat } from '@hooks/useFormat';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { goalAmount, KIND_ICONS } from './words';

type CheckInRowProps = {
  entry: GoalEntry;
  /** Leads with its date, for a list of one goal's check-ins. */
  showDate?: boolean;
};

export const CheckInRow = ({
  entry,
  showDate = false,
}: CheckInRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const ledger = useLedger();
  const viewer = useViewer();
  const goal = recordsById(ledger.goals).get(entry.goalId);
  if (!goal) {
    return null;
  }
  const isReached =
    !showDate &&
    isToldByCheckIn(goal) &&
    periodOn(ledger, goal, viewer, entry.date)?.outcome === 'met';

  return (
    <Row
      icon={isReached ? 'trophy-outline' : KIND_ICONS.checkIn}
      title={showDate ? format.day(entry.date) : goal.title}
      subtitle={[isReached && t('timeline.reached'), entry.note]
        .filter(Boolean)
        .join(' · ')}
      value={`${entry.value > 0 ? '+' : ''}${goalAmount(goal, entry.value)}`}
      onPress={() => navigation.navigate('CheckIn', { id: entry.id })}
    />
  );
};
