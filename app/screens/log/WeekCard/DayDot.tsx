import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@components';
import type { HabitDayState } from '@domain/log/week';

import { styles } from './styles';

type DayDotProps = {
  state: HabitDayState;
  size?: number;
  /** What a tap would check in, such as `+5`. */
  offer?: string;
};

/** How a day stands: a tick, a dash for a skip, a ring for a day undone, a dot for a day off. */
export const DayDot = ({ state, size = 30, offer }: DayDotProps): ReactNode => (
  <View style={styles.mark(state, size, !!offer)}>
    {state === 'done' && (
      <Icon name="checkmark-sharp" size={size * 0.65} tone="onAccent" />
    )}
    {state === 'skipped' && (
      <Icon name="remove" size={size * 0.65} tone="muted" />
    )}
    {!!offer && state !== 'done' && state !== 'off' && (
      <Text
        variant="label"
        tone={state === 'partly' ? 'onAccent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.offer}>
        {offer}
      </Text>
    )}
  </View>
);
