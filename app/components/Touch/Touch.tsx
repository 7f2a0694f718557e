import { createContext, type ReactNode, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { styles } from './styles';

/** True inside a row that is being swiped: a browser takes the end of a swipe for a tap. */
export const SwipingContext = createContext(false);

type TouchProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A button with no look of its own, which dims while pressed. */
export const Touch = ({ style, onPress, ...rest }: TouchProps): ReactNode => {
  const isSwiping = useContext(SwipingContext);
  return (
    <Pressable
      role="button"
      onPress={isSwiping ? undefined : onPress}
      style={({ pressed }) => [
        style,
        ((pressed && !isSwiping) || rest.disabled) && styles.dimmed,
      ]}
      {...rest}
    />
  );
};
