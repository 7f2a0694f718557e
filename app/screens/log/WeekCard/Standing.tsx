import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Icon, Stack, Text } from '@components';
import type { StreakLength } from '@domain/goals/streaks';
import type { GoalProgress } from '@domain/log/progress';

import { standingText } from '../../goals/words';
import { styles } from './styles';

type StandingProps = {
  progress: GoalProgress | null;
  streak: StreakLength | undefined;
  /** For a routine with no goal and no streak. */
  otherwise?: string;
};

/** The line under a name: its streak, and what is left of the period. */
export const Standing = ({
  progress,
  streak,
  otherwise,
}: StandingProps): ReactNode => {
  const { t } = useTranslation();
  const unit = progress?.goal.period ?? 'once';
  return (
    <Stack row wrap gap={0}>
      {!!streak?.count && (
        <>
          <Icon name="flame" size={13} tone="accent" />
          <Text variant="caption" tone="accentText" style={styles.streak}>
            {t(`log.week.streaks.${unit === 'once' ? 'routine' : unit}`, {
              count: streak.count,
            })}
            {streak.isLeast ? '+ ' : ' '}
          </Text>
        </>
      )}
      <Text
        variant="caption"
        tone={progress?.period.outcome === 'missed' ? 'danger' : 'muted'}
        numberOfLines={1}>
        {progress
          ? standingText(progress.goal, progress.period)
          : !streak?.count && otherwise}
      </Text>
    </Stack>
  );
};
