import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Hint, Card, Icon, type IconName, Stack, Text } from '@components';
import { format } from '@config/format';
import type { GoalReport } from '@domain/goals/overview';
import { streakLengths, trackRecordOf } from '@domain/goals/streaks';

import { streakText } from '../words';

type StreakFiguresProps = { report: GoalReport };

export const StreakFigures = ({
  report: { goal, periods },
}: StreakFiguresProps): ReactNode => {
  const { t } = useTranslation();
  const { met, missed, share } = trackRecordOf(periods);
  const { current, best } = streakLengths(periods);
  const figures: [IconName, string, string][] = [
    ['flame-outline', streakText(goal, current), t('goals.streak')],
    ['trophy-outline', streakText(goal, best), t('goals.best')],
    [
      'checkmark-done-outline',
      share === null ? '–' : format.percent(share),
      share === null
        ? t('goals.noResult')
        : t('goals.shareMet', {
            met: format.number(met),
            total: format.number(met + missed),
          }),
    ],
  ];

  return (
    <Card>
      <Stack row gap={4} align="flex-start">
        {figures.map(([icon, figure, label]) => (
          <Stack
            key={icon}
            grow
            gap={2}
            align="center"
            accessible
            role="group"
            aria-label={`${label}: ${figure}`}>
            <Icon name={icon} tone="accentText" />
            <Text variant="strong" align="center">
              {figure}
            </Text>
            <Hint align="center">{label}</Hint>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
};
