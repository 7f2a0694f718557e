import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { UnistylesRuntime } from 'react-native-unistyles';

import type * as phone from './Fade';

/** The browser's own animation, since Reanimated would double what is sent before sign-in. */
export const Fade: typeof phone.Fade = ({ children }): ReactNode => {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    if (!matchMedia('(prefers-reduced-motion)').matches) {
      (view.current as unknown as HTMLElement).animate(
        { opacity: [0, 1] },
        UnistylesRuntime.getTheme().fadeMs,
      );
    }
  }, []);
  return <View ref={view}>{children}</View>;
};
