import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GoalPeriod } from '@domain/goals/history';

import { LOOKS } from '../marks';
import { styles } from './styles';

type MeterProps = {
  period: GoalPeriod;
  /** Where an even pace would be today, from 0 to 1. */
  pace?: number | null;
  /** Thicker, and in colours that stand out on the apricot card. */
  isFeature?: boolean;
};

/** A period's progress. The text beside it says the same, so screen readers skip it. */
export const Meter = ({
  period: { value, target, outcome },
  pace = null,
  isFeature = false,
}: MeterProps): ReactNode => {
  const share = value <= 0 ? 0 : Math.min(1, value / target);
  const fill = LOOKS[outcome].tone;
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.track(isFeature)}>
        <View style={styles.fill(share, fill)} />
      </View>
      {pace !== null && outcome === 'open' && (
        <View style={styles.mark(pace)} />
      )}
    </View>
  );
};
