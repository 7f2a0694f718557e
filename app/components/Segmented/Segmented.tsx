import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from '../option';
import { Text } from '../Text/Text';
import { Touch } from '../Touch/Touch';
import { styles } from './styles';

type SegmentedProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Small pills for how a report is shown, which leave the accent to its chart. */
  quiet?: boolean;
};

const TONES = {
  loud: { chosen: 'onAccent', other: 'text' },
  quiet: { chosen: 'text', other: 'muted' },
} as const;

export const Segmented = <Value,>({
  label,
  options,
  value,
  onChange,
  quiet = false,
}: SegmentedProps<Value>): ReactNode => (
  <View
    role="radiogroup"
    aria-label={label}
    style={quiet ? styles.pills : styles.track}>
    {options.map(option => {
      const isChosen = option.value === value;
      const tones = quiet ? TONES.quiet : TONES.loud;
      const name = (
        <Text
          variant="label"
          align="center"
          maxFontSizeMultiplier={1.3}
          tone={isChosen ? tones.chosen : tones.other}>
          {option.label}
        </Text>
      );
      return (
        <Touch
          key={option.label}
          role="radio"
          aria-checked={isChosen}
          onPress={() => onChange(option.value)}
          style={quiet ? styles.option : styles.segment(isChosen)}>
          {quiet ? <View style={styles.pill(isChosen)}>{name}</View> : name}
        </Touch>
      );
    })}
  </View>
);
