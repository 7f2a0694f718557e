import { Hint } from '../../Text/Hint';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stack } from '../../Stack/Stack';
import { styles } from './styles';

export type LegendItem = {
  label: string;
  color: string;
  look?: 'fill' | 'faded' | 'ring' | 'dot' | keyof typeof STROKES;
  isRound?: boolean;
};

type LegendProps = { items: readonly LegendItem[] };

const STROKES = { line: [16], thin: [16], dashed: [7, 7], dotted: [3, 3, 3] };

export const Legend = ({ items }: LegendProps): ReactNode =>
  items.length > 0 && (
    <View style={styles.legend}>
      {items.map(({ label, color, look = 'fill', isRound }) => (
        <Stack key={label} row gap={5} style={styles.item}>
          {look === 'fill' ||
          look === 'faded' ||
          look === 'ring' ||
          look === 'dot' ? (
            <View
              style={[styles.swatch(color, look), isRound && styles.round]}
            />
          ) : (
            <Stack row gap={3}>
              {STROKES[look].map((width, index) => (
                <View key={index} style={styles.stroke(color, width)} />
              ))}
            </Stack>
          )}
          <Hint>{label}</Hint>
        </Stack>
      ))}
    </View>
  );
