import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@components';

import { styles } from './styles';

/** One without a value is left out. */
export type Fact = { label: string; value: string | false | null | undefined };

/** Short answers side by side, at the foot of the leading card. */
export const Facts = ({ facts }: { facts: readonly Fact[] }): ReactNode => {
  const shown = facts.filter(({ value }) => value);
  return (
    shown.length > 0 && (
      <View style={styles.facts(shown.length > 2)}>
        {shown.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={styles.fact}>
            <Text variant="caption">{label}</Text>
            <Text variant="strong">{value}</Text>
          </View>
        ))}
      </View>
    )
  );
};
