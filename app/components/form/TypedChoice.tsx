import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button } from '../Button/Button';
import { Stack } from '../Stack/Stack';
import { Field } from './Field/Field';
import { Input } from './Input/Input';

type TypedChoiceProps = {
  label: string;
  text: string;
  onText: (text: string) => void;
  read: (text: string) => string | null;
  /** Shown when `read` gives nothing. */
  error: string;
  onChoose: (value: string) => void;
};

/** Android lacks iOS's keypad of digits and marks. Its own has `-` and `.`, and both are read. */
const KEYPAD =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/** Lets a picker's day or time be typed. */
export const TypedChoice = ({
  label,
  text,
  onText,
  read,
  error,
  onChoose,
}: TypedChoiceProps): ReactNode => {
  const { t } = useTranslation();
  const [refused, setRefused] = useState<string>();

  const handleSubmit = (): void => {
    const value = read(text);
    if (value) {
      onChoose(value);
    } else {
      setRefused(text);
    }
  };

  return (
    <Field error={refused === text ? error : undefined}>
      <Stack row>
        <Stack grow>
          <Input
            selectTextOnFocus
            aria-label={label}
            placeholder={label}
            keyboardType={KEYPAD}
            autoCorrect={false}
            invalid={refused === text}
            value={text}
            onChangeText={onText}
            onSubmitEditing={handleSubmit}
          />
        </Stack>
        <Button kind="accent" label={t('common.ok')} onPress={handleSubmit} />
      </Stack>
    </Field>
  );
};
