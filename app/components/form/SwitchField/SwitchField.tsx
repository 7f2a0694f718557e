import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import { type ControlProps, Field } from '../Field/Field';
import { styles } from './styles';

type SwitchFieldProps = ControlProps<boolean>;

/** The whole line is the switch, so that it is large enough for a thumb. */
export const SwitchField = ({
  label,
  value,
  onChange,
  ...field
}: SwitchFieldProps): ReactNode => (
  <Field {...field}>
    <Touch
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.line}>
      <Text variant="strong">{label}</Text>
      <View style={styles.track(value)}>
        <View style={styles.thumb(value)} />
      </View>
    </Touch>
  </Field>
);
