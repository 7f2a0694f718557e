import { type ReactNode, useEffect, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { styles } from './styles';

type Tap = { x: number; y: number; until: number };

const DOUBLE_TAP_MS = 500;

let lastTap: Tap | undefined;
let raise: ((tap: Tap) => void) | undefined;

/** A press by the keyboard has no place. */
export const noteTap = (event: GestureResponderEvent | undefined): void => {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  lastTap = x && y ? { x, y, until: Date.now() + DOUBLE_TAP_MS } : undefined;
};

/** Call when a tap changes a record, and so what lies under the finger. */
export const shieldLastTap = (): void => {
  if (lastTap && lastTap.until > Date.now()) {
    raise?.(lastTap);
  }
};

/**
 * Covers the spot of such a tap for a moment, so that the second half of a double tap does not
 * reach the next row or the page beneath. The rest of the screen stays live.
 */
export const DoubleTapShield = (): ReactNode => {
  const [tap, setTap] = useState<Tap>();

  useEffect(() => {
    raise = setTap;
    const timer = tap && setTimeout(setTap, tap.until - Date.now(), undefined);
    return () => clearTimeout(timer);
  }, [tap]);

  return (
    tap && (
      <View
        style={styles.shield(tap.x, tap.y)}
        onStartShouldSetResponder={() => true}
      />
    )
  );
};
