import { type ReactNode, useState } from 'react';

import { format } from '@config/format';
import type { Day } from '@domain/dates/days';

import type { FieldProps } from '../Field/Field';
import { PickerField } from '../PickerField';
import { DayPicker } from './DayPicker';

type DateFieldProps = FieldProps & {
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  placeholder?: string;
};

export const DateField = ({
  value,
  onChange,
  ...field
}: DateFieldProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      {...field}
      icon="calendar-outline"
      text={value ? format.shortDate(value) : null}
      onPress={() => setIsOpen(true)}>
      {isOpen && (
        <DayPicker
          label={field.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
};
