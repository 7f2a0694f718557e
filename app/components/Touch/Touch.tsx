import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { styles } from './styles';

type TouchProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A button with no look of its own, which dims while pressed. */
export const Touch = ({ style, ...rest }: TouchProps): ReactNode => (
  <Pressable
    role="button"
    style={({ pressed }) => [
      style,
      (pressed || rest.disabled) && styles.dimmed,
    ]}
    {...rest}
  />
);
