import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';

import { Card, Figure, Icon, Stack, Text } from '@components';
import { format } from '@config/format';
import type { Goal } from '@domain/entities/goal';
import type { GoalPeriod } from '@domain/goals/history';
import type { GoalPace } from '@domain/goals/pace';
import { hasMoney } from '@domain/money/total';
import { useViewer } from '@hooks/useViewer';

import { recordsParams } from '../marks';
import { Meter } from '../Meter/Meter';
import {
  goalAmount,
  outcomeText,
  periodName,
  progressText,
  standingText,
} from '../words';

type ProgressCardProps = {
  goal: Goal;
  period: GoalPeriod;
  pace: GoalPace | null;
};

const standingOf = (goal: Goal, { standing }: GoalPace): string | null => {
  if (standing === 'offPace') {
    return t(
      goal.kind === 'spend' ? 'goals.pace.tooFast' : 'goals.pace.behind',
    );
  }
  return standing === 'onPace' || standing === 'overLater'
    ? t(`goals.pace.${standing}`)
    : null;
};

/** What is left per day; a count that comes to under one a day is told by its days alone. */
const remainderOf = (goal: Goal, pace: GoalPace): string | null => {
  const { perDay, daysLeft: count, standing } = pace;
  if (count === null || goal.period === 'day' || standing === 'reached') {
    return null;
  }
  const isCount = !goal.currency && !goal.unit;
  if (perDay === null || (isCount && perDay < 1)) {
    return t('goals.pace.daysLeft', { count });
  }
  // A limit rounds down and a target up, so that keeping to the figure is enough.
  const round = goal.kind === 'spend' ? Math.floor : Math.ceil;
  const amount = goal.currency ? round(perDay) : round(perDay * 10) / 10;
  return t('goals.pace.perDay', { count, amount: goalAmount(goal, amount) });
};

/** The current period against today's pace, or the last period of a goal that is over. */
export const ProgressCard = ({
  goal,
  period,
  pace,
}: ProgressCardProps): ReactNode => {
  const navigation = useNavigation();
  const viewer = useViewer();
  const { ahead } = period;
  const standing = pace && standingOf(goal, pace);
  const notes = [
    ahead &&
      hasMoney(ahead) &&
      t('goals.pace.ahead', { amount: format.total(ahead) }),
    pace && remainderOf(goal, pace),
    pace?.likelyOn &&
      t('goals.pace.likely', { date: format.date(pace.likelyOn) }),
    period.reachedOn &&
      goal.period !== 'day' &&
      goal.kind !== 'spend' &&
      t('goals.pace.reachedOn', { date: format.date(period.reachedOn) }),
  ].filter(Boolean);

  return (
    <Card
      tone="feature"
      onPress={() =>
        navigation.navigate('Records', recordsParams(goal, viewer, period))
      }>
      <Stack gap={0}>
        <Stack row justify="space-between">
          <Text variant="label">
            {pace
              ? t(`goals.current.${goal.period}`)
              : periodName(goal, period)}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Stack>
        <Figure>
          {pace ? standingText(goal, period) : outcomeText(goal, period)}
        </Figure>
      </Stack>
      <Meter isFeature period={period} pace={pace?.evenShare} />
      <Stack row wrap justify="space-between" gap={4}>
        <Text variant="strong">{progressText(goal, period)}</Text>
        {!!standing && <Text variant="strong">{standing}</Text>}
      </Stack>
      {notes.map(note => (
        <Text key={String(note)}>{note}</Text>
      ))}
    </Card>
  );
};
