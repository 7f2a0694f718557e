import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  type ControlProps,
  Field,
  IconButton,
  Input,
  numberFrom,
  Stack,
  Text,
} from '@components';

import { styles } from './styles';

type CountFieldProps = ControlProps<string> & { max?: number };

/** A small whole number on one line, typed or stepped. */
export const CountField = ({
  label,
  value,
  onChange,
  max = Infinity,
  ...field
}: CountFieldProps): ReactNode => {
  const { t } = useTranslation();
  const count = numberFrom(value).value ?? 0;

  const step = (by: number): void =>
    onChange(String(Math.min(max, Math.max(1, count + by))));

  return (
    <Field {...field}>
      <Stack row gap={6}>
        <Stack grow>
          <Text variant="label">{label}</Text>
        </Stack>
        <IconButton
          icon="remove"
          fill="group"
          label={t('tasks.editor.less', { label })}
          disabled={count <= 1}
          onPress={() => step(-1)}
        />
        <Input
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          invalid={Boolean(field.error)}
          value={value}
          onChangeText={onChange}
          style={styles.count}
        />
        <IconButton
          icon="add"
          fill="group"
          label={t('tasks.editor.more', { label })}
          disabled={count >= max}
          onPress={() => step(1)}
        />
      </Stack>
    </Field>
  );
};
