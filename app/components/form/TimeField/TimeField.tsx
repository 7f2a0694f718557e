import { type ReactNode, useState } from 'react';

import { format } from '@config/format';

import type { FieldProps } from '../Field/Field';
import { PickerField } from '../PickerField';
import { TimePicker } from './TimePicker';

type TimeFieldProps = FieldProps & {
  label: string;
  /** `HH:mm` */
  value: string | null;
  onChange: (time: string) => void;
  /** Makes the time optional. */
  onClear?: () => void;
  placeholder?: string;
};

export const TimeField = ({
  value,
  onChange,
  ...field
}: TimeFieldProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <PickerField
      {...field}
      icon="time-outline"
      text={value ? format.time(value) : null}
      onPress={() => setIsOpen(true)}>
      {isOpen && (
        <TimePicker
          label={field.label}
          value={value ?? '09:00'}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
};
