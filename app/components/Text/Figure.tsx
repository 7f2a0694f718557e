import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { letterCount } from './letterCount';
import { Text } from './Text';

/** A bold digit's width, as a share of its size. */
const DIGIT = 0.6;
const WIDEST_PHONE = 440;

/** `margins` is what the text cannot use of the screen's width: by default, all that is round a card's content. */
type Fit = { least?: number; most?: number; margins?: number };

/** The largest size at which a text keeps to one line. */
export const useFittedSize = (
  text: string,
  { least = 20, most = 38, margins = 84 }: Fit = {},
): number => {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, WIDEST_PHONE) - margins;
  const size = room / (letterCount(text) * DIGIT * Math.min(fontScale, 1.3));
  return Math.max(least, Math.min(most, Math.floor(size)));
};

/** The big figure of a card. It shrinks rather than break within a number. */
export const Figure = ({ children }: { children: string }): ReactNode => {
  const fontSize = useFittedSize(children);
  return (
    <Text variant="figure" style={{ fontSize, lineHeight: fontSize + 8 }}>
      {children}
    </Text>
  );
};
