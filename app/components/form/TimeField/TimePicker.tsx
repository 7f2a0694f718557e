import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { format } from '@config/format';
import { readTime, timeAt } from '@domain/dates/typed';

import { Sheet } from '../../Sheet/Sheet';
import { Stack } from '../../Stack/Stack';
import { Text } from '../../Text/Text';
import { Touch } from '../../Touch/Touch';
import { Field } from '../Field/Field';
import { TypedChoice } from '../TypedChoice';
import { styles } from './styles';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, step) => step * 5);

type GridProps = {
  label: string;
  values: number[];
  value: number;
  nameOf: (value: number) => string;
  onPress: (value: number) => void;
};

const Grid = ({
  label,
  values,
  value,
  nameOf,
  onPress,
}: GridProps): ReactNode => (
  <Field label={label}>
    <Stack
      row
      wrap
      gap={0}
      role="radiogroup"
      aria-label={label}
      style={styles.grid}>
      {values.map(cell => (
        <Touch
          key={cell}
          role="radio"
          aria-checked={cell === value}
          onPress={() => onPress(cell)}
          style={styles.cell(cell === value)}>
          <Text
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.3}
            tone={cell === value ? 'onAccent' : 'text'}>
            {nameOf(cell)}
          </Text>
        </Touch>
      ))}
    </Stack>
  </Field>
);

type TimePickerProps = {
  label: string;
  value: string;
  onChange: (time: string) => void;
  onClose: () => void;
};

/** An hour, then a minute. Paper's clock is not used, since a screen reader cannot set it. */
export const TimePicker = ({
  label,
  value,
  onChange,
  onClose,
}: TimePickerProps): ReactNode => {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const [hours, minutes] = (readTime(text) ?? value).split(':').map(Number);

  const handleChoose = (time: string): void => {
    onClose();
    onChange(time);
  };

  return (
    <Sheet visible title={label} onClose={onClose}>
      <TypedChoice
        label={t('common.typeTime')}
        text={text}
        onText={setText}
        read={readTime}
        error={t('problems.badTime')}
        onChoose={handleChoose}
      />
      <Grid
        label={t('common.hour')}
        values={HOURS}
        value={hours}
        nameOf={format.hour}
        onPress={hour => setText(timeAt(hour, minutes))}
      />
      <Grid
        label={t('common.minute')}
        values={MINUTES}
        value={minutes}
        nameOf={minute => timeAt(0, minute).slice(2)}
        onPress={minute => handleChoose(timeAt(hours, minute))}
      />
    </Sheet>
  );
};
