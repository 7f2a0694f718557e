import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Hint, Badge, Card, Icon, Stack, Text, Touch } from '@components';
import { OutcomeStrip } from '@components/charts';
import { format } from '@config/format';
import type { GoalReport } from '@domain/goals/overview';
import { streakLengths, trackRecordOf } from '@domain/goals/streaks';
import { useViewer } from '@hooks/useViewer';

import { LOOKS, periodMark } from '../marks';
import { Meter } from '../Meter/Meter';
import {
  KIND_ICONS,
  metInText,
  resultText,
  standingNowText,
  streakText,
} from '../words';
import { styles } from './styles';

type GoalCardProps = { report: GoalReport };

const CARD_PADDING = 18;
const SIGN_WIDTH = 30;

export const GoalCard = ({
  report: { goal, periods, latest, pace },
}: GoalCardProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { theme } = useUnistyles();
  const page = Math.min(useWindowDimensions().width, theme.maxWidth);
  const fitting = Math.floor(
    (page - 2 * (theme.gutter + CARD_PADDING)) / SIGN_WIDTH,
  );
  const record = trackRecordOf(periods);
  const streak = streakLengths(periods).current;
  const isOnce = goal.period === 'once';

  const status = (): string => {
    if (!latest) {
      return t('goals.startsOn', { date: format.date(goal.startsOn) });
    }
    if (pace) {
      return standingNowText(goal, latest);
    }
    return isOnce
      ? resultText(goal, latest)
      : metInText(goal, record.met, record.met + record.missed);
  };

  return (
    <Card>
      <Touch
        onPress={() => navigation.navigate('Goal', { id: goal.id })}
        style={styles.head}>
        <Stack row gap={12}>
          <Badge icon={KIND_ICONS[goal.kind]} />
          <Stack grow gap={0}>
            <Text variant="strong" numberOfLines={2}>
              {goal.title}
            </Text>
            <Hint>{status()}</Hint>
          </Stack>
          {pace && !isOnce && streak.count > 0 && (
            <Stack
              row
              gap={2}
              role="img"
              aria-label={t('goals.streakOf', {
                span: streakText(goal, streak),
              })}>
              <Icon name="flame" size={18} tone="accent" />
              <Text variant="strong">
                {format.number(streak.count)}
                {streak.isLeast && '+'}
              </Text>
            </Stack>
          )}
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Stack>
        {latest && (pace || isOnce) && (
          <Meter period={latest} pace={pace?.evenShare} />
        )}
      </Touch>
      {!isOnce && periods.length > 0 && (
        <OutcomeStrip
          marks={periods.slice(-fitting).map(period => ({
            ...periodMark(goal, viewer, period),
            sign: LOOKS[period.outcome].sign,
          }))}
        />
      )}
    </Card>
  );
};
