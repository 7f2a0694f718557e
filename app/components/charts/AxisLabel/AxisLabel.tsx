import { letterCount } from '../../Text/letterCount';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Tone } from '../../Text/Text';
import type { Box } from '../paths';
import { styles } from './styles';

type AxisLabelProps = {
  text: string;
  box: Omit<Box, 'height'>;
  align?: 'left' | 'center' | 'right';
  tone?: Tone;
  isBold?: boolean;
};

/** Room enough for the longest of some labels. */
export const widthOfLabels = (labels: readonly string[]): number =>
  Math.max(0, ...labels.map(letterCount)) * 7 + 6;

/** The box of a label centred on `x`, moved in where it would reach the edge of the chart's card. */
export const centredOn = (
  x: number,
  text: string,
  chartWidth: number,
): Pick<Box, 'left' | 'width'> => {
  const inset = widthOfLabels([text]) / 2 - 14;
  const middle = Math.max(inset, Math.min(x, chartWidth - inset));
  return { left: middle - 28, width: 56 };
};

/** Marks carry their own labels, so screen readers pass over the axes. */
export const AxisLabel = ({
  text,
  box,
  align = 'center',
  tone = 'muted',
  isBold = false,
}: AxisLabelProps): ReactNode => (
  <Text
    aria-hidden
    allowFontScaling={false}
    numberOfLines={1}
    style={[styles.label(tone, align), isBold && styles.bold, box]}>
    {text}
  </Text>
);
