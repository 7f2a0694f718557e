import type { ReactNode } from 'react';
import { View } from 'react-native';

import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import { Icon, Touch } from '@components';

import { styles } from './styles';

type CheckCircleProps = {
  label: string;
  state: 'open' | 'done' | 'skipped';
  onPress: () => void;
};

const POP = { duration: 300, dampingRatio: 0.6 };

export const CheckCircle = ({
  label,
  state,
  onPress,
}: CheckCircleProps): ReactNode => {
  const isOpen = state === 'open';
  const pop = useAnimatedStyle(() => ({
    opacity: isOpen ? 0 : 1,
    transform: [{ scale: withSpring(isOpen ? 0.4 : 1, POP) }],
  }));

  return (
    <Touch
      role="checkbox"
      aria-checked={state === 'skipped' ? 'mixed' : !isOpen}
      aria-label={label}
      onPress={onPress}
      style={styles.target}>
      <View style={styles.ring} />
      <Animated.View style={pop}>
        <View style={styles.disc(state === 'skipped')}>
          {state === 'skipped' ? (
            <Icon name="play-skip-forward" size={14} tone="muted" />
          ) : (
            <Icon name="checkmark-sharp" size={19} tone="onAccent" />
          )}
        </View>
      </Animated.View>
    </Touch>
  );
};
