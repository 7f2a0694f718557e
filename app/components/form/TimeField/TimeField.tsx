import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';

import { format } from '@config/format';
import { dateLocale } from '@config/locale';

import type { FieldProps } from '../Field/Field';
import { PickerField } from '../PickerField/PickerField';

type TimeFieldProps = FieldProps & {
  label: string;
  /** `HH:mm` */
  value: string | null;
  onChange: (time: string) => void;
  /** Makes the time optional. */
  onClear?: () => void;
  placeholder?: string;
};

const pad = (value: number): string => String(value).padStart(2, '0');

export const TimeField = ({
  value,
  onChange,
  ...field
}: TimeFieldProps): ReactNode => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [hours, minutes] = (value ?? '09:00').split(':').map(Number);

  return (
    <PickerField
      {...field}
      icon="time-outline"
      text={value ? format.time(value) : null}
      onPress={() => setIsOpen(true)}>
      {isOpen && (
        <TimePickerModal
          visible
          label={field.label}
          locale={dateLocale}
          hours={hours}
          minutes={minutes}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.ok')}
          onDismiss={() => setIsOpen(false)}
          onConfirm={picked => {
            setIsOpen(false);
            onChange(`${pad(picked.hours % 24)}:${pad(picked.minutes)}`);
          }}
        />
      )}
    </PickerField>
  );
};
