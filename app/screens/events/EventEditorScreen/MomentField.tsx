import type { ReactNode } from 'react';

import {
  type ControlProps,
  DateField,
  Field,
  Stack,
  TimeField,
} from '@components';
import { type DateTime, dateTimeAt, dayOf, timeOf } from '@domain/dates/days';

import { styles } from './styles';

type MomentFieldProps = ControlProps<DateTime> & { timeLabel: string };

/** A day and a time, side by side. */
export const MomentField = ({
  label,
  timeLabel,
  value,
  onChange,
  error,
}: MomentFieldProps): ReactNode => (
  <Field error={error}>
    <Stack row align="flex-start">
      <Stack style={styles.day}>
        <DateField
          label={label}
          value={dayOf(value)}
          onChange={day => onChange(dateTimeAt(day, timeOf(value)))}
        />
      </Stack>
      <Stack style={styles.time}>
        <TimeField
          label={timeLabel}
          value={timeOf(value)}
          onChange={time => onChange(dateTimeAt(dayOf(value), time))}
        />
      </Stack>
    </Stack>
  </Field>
);
