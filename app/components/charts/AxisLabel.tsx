import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useUnistyles } from 'react-native-unistyles';

import type { Tone } from '../Text/Text';
import type { Box } from './paths';

type AxisLabelProps = {
  text: string;
  box: Omit<Box, 'height'>;
  align?: 'left' | 'center' | 'right';
  tone?: Tone;
  isBold?: boolean;
};

const LABEL = {
  position: 'absolute',
  fontSize: 11,
  lineHeight: 14,
  pointerEvents: 'none',
} as const;

/** Room enough for the longest of some labels. */
export const widthOfLabels = (labels: readonly string[]): number =>
  labels.reduce(
    (most, label) =>
      Math.max(most, label.replace(/[\u2e80-\uffff]/g, 'xx').length),
    0,
  ) *
    7 +
  6;

/** Marks carry their own labels, so screen readers pass over the axes. */
export const AxisLabel = ({
  text,
  box,
  align = 'center',
  tone = 'muted',
  isBold = false,
}: AxisLabelProps): ReactNode => {
  const color = useUnistyles().theme.colors[tone];
  const fontWeight = isBold ? 'bold' : 'normal';
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={[LABEL, box, { color, textAlign: align, fontWeight }]}>
      {text}
    </Text>
  );
};
