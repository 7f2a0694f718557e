import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Chip,
  type ControlProps,
  Field,
  Input,
  Stack,
  Strip,
} from '@components';
import { suggest } from '@domain/events/suggest';

import { allTags, type Tags } from './values';

type TagsFieldProps = ControlProps<Tags> & { known: string[] };

export const TagsField = ({
  label,
  error,
  value,
  onChange,
  known,
}: TagsFieldProps): ReactNode => {
  const { t } = useTranslation();
  const suggestions = suggest(known, value.typed, value.chosen);

  const handleAdd = (typed: string): void =>
    onChange({ chosen: allTags({ ...value, typed }), typed: '' });

  return (
    <Field label={label} error={error}>
      {value.chosen.length > 0 && (
        <Stack row wrap>
          {value.chosen.map(tag => (
            <Chip
              key={tag}
              selected
              label={tag}
              trailingIcon="close"
              accessibilityLabel={t('common.removeNamed', { name: tag })}
              onPress={() =>
                onChange({
                  ...value,
                  chosen: value.chosen.filter(other => other !== tag),
                })
              }
            />
          ))}
        </Stack>
      )}
      <Input
        aria-label={label}
        placeholder={t('events.tagsPlaceholder')}
        autoCapitalize="none"
        submitBehavior="submit"
        invalid={Boolean(error)}
        value={value.typed}
        onChangeText={typed =>
          typed.endsWith(',') ? handleAdd(typed) : onChange({ ...value, typed })
        }
        onSubmitEditing={() => handleAdd(value.typed)}
      />
      {suggestions.length > 0 && (
        <Strip>
          {suggestions.map(tag => (
            <Chip
              key={tag}
              icon="add"
              label={tag}
              onPress={() => handleAdd(tag)}
            />
          ))}
        </Strip>
      )}
    </Field>
  );
};
