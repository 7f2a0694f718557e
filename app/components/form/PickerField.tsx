import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton/IconButton';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { Touch } from '../Touch/Touch';
import { Field, type FieldProps } from './Field/Field';
import { styles } from './Input/styles';

type PickerFieldProps = FieldProps & {
  label: string;
  text: string | null;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
  /** The picker that a press opens. */
  children: ReactNode;
};

/** A box that looks like an input and opens a picker. */
export const PickerField = ({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  children,
  ...field
}: PickerFieldProps): ReactNode => {
  const { t } = useTranslation();
  const shown = text ?? placeholder ?? t('common.none');
  return (
    <Field {...field}>
      <Stack row gap={0}>
        <Stack grow>
          <Touch
            aria-label={`${field.label}: ${shown}`}
            onPress={onPress}
            style={[styles.box(Boolean(field.error)), styles.line]}>
            <Stack grow>
              <Text
                tone={text === null ? 'placeholder' : 'text'}
                numberOfLines={2}>
                {shown}
              </Text>
            </Stack>
            <Icon name={icon} size={18} tone="muted" />
          </Touch>
        </Stack>
        {onClear && text !== null && (
          <IconButton
            icon="close-circle-outline"
            label={t('common.clearField', { name: field.label })}
            onPress={onClear}
          />
        )}
      </Stack>
      {children}
    </Field>
  );
};
