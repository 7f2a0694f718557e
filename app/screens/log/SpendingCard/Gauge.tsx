import type { ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from './styles';

type GaugeProps = {
  /** All that is spent, and today's part of it. */
  spent: number;
  today: number;
  /** What it is held against. */
  against: number | undefined;
  /** Where it would usually, or evenly, stand today. */
  mark: number | undefined;
  isOver: boolean;
};

/** The text beside it says the same, so screen readers skip it. */
export const Gauge = ({
  spent,
  today,
  against,
  mark,
  isOver,
}: GaugeProps): ReactNode => {
  const end = against === undefined ? Infinity : Math.max(against, spent, 1);
  const shareOf = (amount: number): number =>
    Math.max(0, Math.min(1, amount / end));
  const earlier = shareOf(spent - Math.max(0, today));
  const latest = shareOf(spent) - earlier;
  const marked = isOver ? against : mark;

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        {earlier > 0 && <View style={styles.part(earlier, 'accentText')} />}
        {latest > 0 && <View style={styles.part(latest, 'accent')} />}
      </View>
      {marked !== undefined && <View style={styles.mark(shareOf(marked))} />}
    </View>
  );
};
