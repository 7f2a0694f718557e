import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@components';
import type { HabitDayState } from '@domain/log/week';

import { styles } from './styles';

type DayDotProps = {
  state: HabitDayState;
  isToday: boolean;
  /** What a tap would check in, such as `+5`. */
  offer?: string;
};

/** How a day stands: a tick, a dash for a skip, a ring for a day undone, a dot for a day off. */
export const DayDot = ({ state, isToday, offer }: DayDotProps): ReactNode => {
  const size = isToday ? 19 : 12;
  return (
    <View style={styles.mark(state, isToday)}>
      {state === 'done' && (
        <Icon name="checkmark-sharp" size={size} tone="onAccent" />
      )}
      {state === 'skipped' && <Icon name="remove" size={size} tone="muted" />}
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
};
