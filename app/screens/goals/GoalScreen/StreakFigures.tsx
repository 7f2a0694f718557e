import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, Icon, type IconName, Stack, Text } from '@components';
import { format } from '@config/format';
import type { GoalReport } from '@domain/goals/overview';

import { streakText } from '../words';

type StreakFiguresProps = { report: GoalReport };

export const StreakFigures = ({ report }: StreakFiguresProps): ReactNode => {
  const { t } = useTranslation();
  const { current, best, met, missed, share } = report.record;
  const figures: [IconName, string, string][] = [
    ['flame-outline', streakText(report, current), t('goals.streak')],
    ['trophy-outline', streakText(report, best), t('goals.best')],
    [
      'checkmark-done-outline',
      share === null ? '–' : format.percent(share),
      share === null
        ? t('goals.noResult')
        : t('goals.shareMet', { met, total: met + missed }),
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
            <Text variant="caption" tone="muted" align="center">
              {label}
            </Text>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
};
