import { Hint } from '../../Text/Hint';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../Icon';
import { Stack } from '../../Stack/Stack';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import { labelOf } from '../mark';
import { styles } from './styles';

type RankedRowProps = {
  title: string;
  text: string;
  /** The bar's length, from 0 to 1. */
  share: number;
  color?: string;
  /** Under the bar, at its left and right. */
  note?: string;
  sideNote?: string;
  onPress: () => void;
};

/** One row of a ranking. Its bar is a plain view, which is lighter than a drawing. */
export const RankedRow = ({
  title,
  text,
  share,
  color,
  note,
  sideNote,
  onPress,
}: RankedRowProps): ReactNode => (
  <Touch
    aria-label={[labelOf({ title, text }), note, sideNote]
      .filter(Boolean)
      .join(', ')}
    onPress={onPress}
    style={styles.row}>
    <Stack grow gap={5}>
      <Stack row justify="space-between" align="flex-start">
        <Text numberOfLines={2}>{title}</Text>
        <Text variant="strong" align="right" style={styles.value}>
          {text}
        </Text>
      </Stack>
      <View style={styles.track}>
        {share > 0 && (
          <View
            style={styles.bar(
              Math.min(1, Math.round(share * 100) / 100),
              color,
            )}
          />
        )}
      </View>
      {!!(note || sideNote) && (
        <Stack row justify="space-between" align="flex-start">
          <Hint>{note}</Hint>
          <Hint align="right" style={styles.value}>
            {sideNote}
          </Hint>
        </Stack>
      )}
    </Stack>
    <Icon name="chevron-forward" size={16} tone="muted" />
  </Touch>
);
