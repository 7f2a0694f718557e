import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Chip, type IconName } from '@components';
import { addMonths, monthOf, monthRange } from '@domain/dates/days';
import type { Draft } from '@domain/entities';
import { useViewer } from '@hooks/useViewer';

type GoalDraft = Partial<Draft<'goals'>>;

type StartersProps = { onPick: (draft: GoalDraft) => void };

const SAVING_MONTHS = 6;

/** A chip for each ready-made goal. An amount of money is left to the user's own history. */
export const Starters = ({ onPick }: StartersProps): ReactNode => {
  const { t } = useTranslation();
  const { today, currency } = useViewer();
  const aim = (value: number) => [{ from: today, value }];
  const starters: [label: string, icon: IconName, draft: GoalDraft][] = [
    [
      t('goals.starters.eatingOut'),
      'restaurant-outline',
      { kind: 'spend', period: 'month', filter: { category: 'eating out' } },
    ],
    [
      t('goals.starters.dates'),
      'heart-outline',
      {
        kind: 'events',
        period: 'month',
        filter: { eventKind: 'date' },
        targets: aim(2),
      },
    ],
    [
      t('goals.starters.routine'),
      'repeat-outline',
      { kind: 'tasks', period: 'week', targets: aim(1) },
    ],
    [
      t('goals.starters.running'),
      'walk-outline',
      {
        title: t('goals.names.running'),
        kind: 'checkIn',
        period: 'week',
        unit: 'km',
        targets: aim(20),
      },
    ],
    [
      t('goals.starters.saving'),
      'cash-outline',
      {
        title: t('goals.names.savings'),
        kind: 'checkIn',
        period: 'once',
        currency,
        endsOn: monthRange(addMonths(monthOf(today), SAVING_MONTHS - 1)).to,
      },
    ],
  ];

  return starters.map(([label, icon, draft]) => (
    <Chip key={label} label={label} icon={icon} onPress={() => onPick(draft)} />
  ));
};
