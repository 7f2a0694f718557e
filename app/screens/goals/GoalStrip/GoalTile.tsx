import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touch, useFeedback } from '@components';
import { format } from '@config/format';
import type { Goal } from '@domain/entities/goal';
import type { GoalPeriod } from '@domain/goals/history';
import { paceOf } from '@domain/goals/pace';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

import { Meter } from '../Meter/Meter';
import { goalAmount, standingNowText } from '../words';
import { styles } from './styles';

type GoalTileProps = {
  goal: Goal;
  period: GoalPeriod;
  /** What one tap checks in. Without it, the tap asks. */
  offered: number | null;
};

export const GoalTile = ({
  goal,
  period,
  offered,
}: GoalTileProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notify } = useFeedback();
  const records = useRecordWriter();
  const { report } = useRecordActions();
  const { today } = useViewer();
  const { id: goalId, title, currency } = goal;
  const amount = offered === null ? '' : goalAmount(goal, offered);

  const handleCheckIn = async (): Promise<void> => {
    if (offered === null) {
      return navigation.navigate('CheckIn', { draft: { goalId } });
    }
    const draft = { goalId, date: today, value: offered };
    const result = await records.save('goal-entries', draft);
    if (report(result) && result.ok) {
      tap();
      notify(t('goals.checkIn.done', { amount, title }), {
        label: t('common.undo'),
        onPress: async () =>
          report(await records.remove('goal-entries', result.record)),
      });
    }
  };

  return (
    <View style={styles.tile}>
      <Touch
        onPress={() => navigation.navigate('Goal', { id: goalId })}
        style={styles.body}>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text
          variant="caption"
          tone={period.outcome === 'missed' ? 'danger' : 'muted'}
          numberOfLines={1}>
          {standingNowText(goal, period)}
        </Text>
        <Meter period={period} pace={paceOf(goal, period).elapsed} />
      </Touch>
      {goal.kind === 'checkIn' && (
        <Touch
          aria-label={t(`goals.checkIn.${amount ? 'quick' : 'named'}`, {
            amount,
            title,
          })}
          onPress={handleCheckIn}
          style={styles.checkIn}>
          {offered === null ? (
            <Icon name="add" tone="onAccent" />
          ) : (
            <Text variant="label" tone="onAccent">
              +{currency ? amount : format.number(offered)}
            </Text>
          )}
        </Touch>
      )}
    </View>
  );
};
