import { Hint } from '../../Text/Hint';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useUnistyles } from 'react-native-unistyles';

import type { Shape } from '@libs/drawing';

import { Icon } from '../../Icon';
import { Stack } from '../../Stack/Stack';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import { AxisLabel, widthOfLabels } from '../AxisLabel/AxisLabel';
import { labelOf, type Mark } from '../mark';
import { boxPath, linePath } from '../paths';
import { type Drawing, Surface } from '../Surface/Surface';
import { styles } from './styles';

/** A part below zero shortens the bar, and is listed but not drawn. */
export type SplitPart = Mark & { value: number; color: string };

type SplitBarProps = {
  parts: readonly SplitPart[];
  /** A named line across the bar, such as a budget. */
  limit?: { value: number; text: string };
};

const THICKNESS = 32;
const GAP = 3;
const LEAST_WIDTH = 5;
const LIMIT_ROOM = 22;
const OVERHANG = 4;

const sumOf = (parts: readonly SplitPart[]): number =>
  parts.reduce((sum, { value }) => sum + value, 0);

/** One whole in a few parts, which are listed under it in the same order. */
export const SplitBar = ({ parts, limit }: SplitBarProps): ReactNode => {
  const { colors } = useUnistyles().theme;
  const navigation = useNavigation();
  const top = limit ? LIMIT_ROOM : 0;
  const height = top + THICKNESS + OVERHANG;

  const drawAt = (width: number): Drawing => {
    const drawn = parts.filter(({ value }) => value > 0);
    const whole = Math.max(0, sumOf(parts));
    const scale = (width - 1) / Math.max(whole, limit?.value ?? 0, 1);
    const spare = Math.max(0, whole * scale - drawn.length * LEAST_WIDTH);
    const boxOf = (left: number, span: number): string =>
      boxPath({ left, top, width: span, height: THICKNESS }, 9);
    let reached = 0;
    const shapes = drawn.map(({ value, color }, index): Shape => {
      const span = LEAST_WIDTH + (spare * value) / sumOf(drawn);
      const gap = index < drawn.length - 1 ? GAP : 0;
      reached += span;
      return { path: boxOf(reached - span, span - gap), color };
    });
    if (!limit) {
      return { height, shapes };
    }
    const x = limit.value * scale;
    const room = widthOfLabels([limit.text]);
    return {
      height,
      shapes: [
        { path: boxOf(0, x), color: colors.well },
        ...shapes,
        {
          path: linePath({ x, y: 2 }, { x, y: height - 1 }),
          color: colors.text,
          stroke: 2,
        },
      ],
      overlay: (
        <AxisLabel
          isBold
          tone="text"
          text={limit.text}
          align={x > room ? 'right' : 'left'}
          box={{ left: x > room ? x - room - 6 : x + 6, top: 1, width: room }}
        />
      ),
    };
  };

  return (
    <Stack gap={2}>
      <Surface height={height} drawAt={drawAt} />
      {parts.map(part => {
        const { key, title, text, detail, color, query } = part;
        return (
          <Touch
            key={key}
            aria-label={[labelOf(part), detail].filter(Boolean).join(', ')}
            disabled={!query}
            onPress={() =>
              query && navigation.navigate('Records', { title, query })
            }
            style={styles.row}>
            <View style={styles.swatch(color)} />
            <Stack grow gap={0}>
              <Text>{title}</Text>
              <Hint>{detail}</Hint>
            </Stack>
            <Text variant="strong" align="right" style={styles.value}>
              {text}
            </Text>
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Touch>
        );
      })}
    </Stack>
  );
};
