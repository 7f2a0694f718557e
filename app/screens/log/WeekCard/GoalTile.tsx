import { memo, type ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';

import { Text, Touch } from '@components';
import { goalPaceOf } from '@domain/goals/pace';
import type { StreakLength } from '@domain/goals/streaks';
import type { GoalProgress } from '@domain/log/progress';

import { Meter } from '../../goals/Meter/Meter';
import { Standing } from './Standing';
import { styles } from './styles';
import { summaryOf } from './words';

type GoalTileProps = {
  progress: GoalProgress;
  streak: StreakLength | undefined;
};

const Tile = ({ progress, streak }: GoalTileProps): ReactNode => {
  const navigation = useNavigation();
  const { goal, period } = progress;
  return (
    <Touch
      aria-label={`${goal.title}, ${summaryOf(progress, streak)}`}
      onPress={() => navigation.navigate('Goal', { id: goal.id })}
      style={styles.tile}>
      <Text variant="label" numberOfLines={1}>
        {goal.title}
      </Text>
      <Standing progress={progress} streak={streak} />
      <Meter period={period} pace={goalPaceOf(goal, period).evenShare} />
    </Touch>
  );
};

/** A goal that fills by itself, so it has a meter in place of days to tick. */
export const GoalTile = memo(Tile, isEqual);
