import type { ReactNode } from 'react';

import {
  type ControlProps,
  DateField,
  Field,
  Stack,
  TimeField,
} from '@components';
import { type DateTime, dayOf, timeOf } from '@domain/dates/days';
import { onSameClock } from '@domain/events/moments';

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
          onChange={day => onChange(onSameClock(value, day, timeOf(value)))}
        />
      </Stack>
      <Stack style={styles.time}>
        <TimeField
          label={timeLabel}
          value={timeOf(value)}
          onChange={time => onChange(onSameClock(value, dayOf(value), time))}
        />
      </Stack>
    </Stack>
  </Field>
);
