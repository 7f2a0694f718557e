import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from '../../option';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import { styles } from './styles';

type PillsProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A quiet choice of how a report is shown, which leaves the accent to its chart. */
export const Pills = <Value,>({
  label,
  options,
  value,
  onChange,
}: PillsProps<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.pills}>
    {options.map(option => (
      <Touch
        key={option.label}
        role="radio"
        aria-checked={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.option}>
        <View style={styles.pill(option.value === value)}>
          <Text
            variant="label"
            tone={option.value === value ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.3}>
            {option.label}
          </Text>
        </View>
      </Touch>
    ))}
  </View>
);
