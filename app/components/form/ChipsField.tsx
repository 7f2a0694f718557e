import type { ReactNode } from 'react';

import { Chip } from '../Chip/Chip';
import type { Option } from '../option';
import { Stack } from '../Stack/Stack';
import { type ControlProps, Field } from './Field/Field';

type ChipsFieldProps<Value> = ControlProps<Value> & {
  options: readonly Option<Value>[];
  /** Further chips after the choices. */
  children?: ReactNode;
};

/** One choice among a few, all in view. */
export const ChipsField = <Value,>({
  options,
  value,
  onChange,
  children,
  ...field
}: ChipsFieldProps<Value>): ReactNode => (
  <Field {...field}>
    <Stack row wrap role="radiogroup" aria-label={field.label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          iconColor={option.color}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </Stack>
  </Field>
);
