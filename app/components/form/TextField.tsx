import type { ReactNode } from 'react';

import { Chip } from '../Chip/Chip';
import { Strip } from '../Strip/Strip';
import { type ControlProps, Field } from './Field/Field';
import { Input, type InputProps } from './Input/Input';

type TextFieldProps = ControlProps<string> &
  Omit<InputProps, 'value' | 'onChange'> & {
    /** Chips under the box; a tap fills it in. */
    suggestions?: readonly string[];
  };

export const TextField = ({
  label,
  hint,
  error,
  onChange,
  suggestions = [],
  ...input
}: TextFieldProps): ReactNode => (
  <Field label={label} hint={hint} error={error}>
    <Input
      aria-label={label}
      invalid={Boolean(error)}
      onChangeText={onChange}
      {...input}
    />
    {suggestions.length > 0 && (
      <Strip>
        {suggestions.map(text => (
          <Chip key={text} label={text} onPress={() => onChange(text)} />
        ))}
      </Strip>
    )}
  </Field>
);
