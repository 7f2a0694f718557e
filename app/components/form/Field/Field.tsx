import { Hint } from '../../Text/Hint';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Text } from '../../Text/Text';
import { RevealContext } from '../reveal';
import { styles } from './styles';

export type FieldProps = { label?: string; hint?: string; error?: string };

/** What `useForm().field(name)` gives a control. */
export type ControlProps<Value> = FieldProps & {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
};

/** A control with its label above, and its error or hint below. */
export const Field = ({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode => {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (error) {
      reveal(view.current);
    }
  }, [error, reveal]);

  return (
    <View ref={view} style={styles.field}>
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="label" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        <Hint>{hint}</Hint>
      )}
    </View>
  );
};
