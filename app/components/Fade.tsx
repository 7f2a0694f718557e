import type { ReactNode } from 'react';

import Animated, { FadeIn } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';

type FadeProps = { children: ReactNode };

/** Fades its children in when it first appears. */
export const Fade = ({ children }: FadeProps): ReactNode => {
  const { theme } = useUnistyles();
  return (
    <Animated.View entering={FadeIn.duration(theme.fadeMs)}>
      {children}
    </Animated.View>
  );
};
