import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Icon, Row } from '@components';
import type { Goal } from '@domain/entities/goal';
import type { GoalPeriod } from '@domain/goals/history';
import { useViewer } from '@hooks/useViewer';

import { LOOKS, recordsParams } from '../marks';
import { periodName, resultText } from '../words';
import { styles } from './styles';

type PeriodRowProps = { goal: Goal; period: GoalPeriod };

/** A past period against the target that it had. It leads to the records that counted. */
export const PeriodRow = ({ goal, period }: PeriodRowProps): ReactNode => {
  const navigation = useNavigation();
  const viewer = useViewer();
  const { icon, tone } = LOOKS[period.outcome];

  return (
    <Row
      title={periodName(goal, period)}
      subtitle={resultText(goal, period)}
      trailing={
        <View style={styles.outcome}>
          <Icon name={icon} tone={tone} size={26} />
        </View>
      }
      onPress={() =>
        navigation.navigate('Records', recordsParams(goal, viewer, period))
      }
    />
  );
};
