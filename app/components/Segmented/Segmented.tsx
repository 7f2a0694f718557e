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
};

export const Segmented = <Value,>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(option => (
      <Touch
        key={option.label}
        role="radio"
        aria-checked={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.segment(option.value === value)}>
        <Text
          variant="label"
          align="center"
          maxFontSizeMultiplier={1.3}
          tone={option.value === value ? 'onAccent' : 'text'}>
          {option.label}
        </Text>
      </Touch>
    ))}
  </View>
);
