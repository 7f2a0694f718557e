import { type ReactNode, useState } from 'react';

import type { Option } from '../option';
import { OptionSheet } from '../OptionSheet/OptionSheet';
import type { ControlProps } from './Field/Field';
import { PickerField } from './PickerField';

type SelectFieldProps<Value> = ControlProps<Value> & {
  options: readonly Option<Value>[];
  placeholder?: string;
};

export const SelectField = <Value,>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      {...field}
      icon="chevron-down"
      text={options.find(option => option.value === value)?.label ?? null}
      onPress={() => setIsOpen(true)}>
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
};
