import { createContext, type ReactNode, useContext } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { noteTap } from './DoubleTapShield';
import { styles } from './styles';

/** True inside a row that is being swiped: a browser takes the end of a swipe for a tap. */
export const SwipingContext = createContext(false);

type TouchProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A button with no look of its own, which dims while pressed. */
export const Touch = ({ style, onPress, ...rest }: TouchProps): ReactNode => {
  const isSwiping = useContext(SwipingContext);

  const handlePress = (event: GestureResponderEvent): void => {
    noteTap(event);
    onPress?.(event);
  };

  // In a browser, Space presses only buttons; radios, checkboxes, switches and tabs need it too.
  const handleKey = (event: GestureResponderEvent & { key: string }): void => {
    if (event.key === ' ' && !rest.disabled) {
      event.preventDefault();
      onPress?.(event);
    }
  };
  const isChoice =
    Platform.OS === 'web' && (rest.role ?? 'button') !== 'button';

  return (
    <Pressable
      {...(isChoice && { onKeyDown: handleKey })}
      role="button"
      onPress={isSwiping ? undefined : handlePress}
      style={({ pressed }) => [
        styles.touch,
        style,
        ((pressed && !isSwiping) || rest.disabled) && styles.dimmed,
      ]}
      {...rest}
    />
  );
};
