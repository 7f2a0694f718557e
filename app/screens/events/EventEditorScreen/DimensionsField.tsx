import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Chip,
  type ControlProps,
  Field,
  IconButton,
  Input,
  Stack,
  Strip,
} from '@components';
import type { LifeEvent } from '@domain/entities/event';
import { detailProblems } from '@domain/events/details';
import { suggest, type Vocabulary } from '@domain/events/suggest';
import { LIMITS } from '@domain/limits';

type Dimension = LifeEvent['dimensions'][number];

type DimensionsFieldProps = ControlProps<Dimension[]> & {
  vocabulary: Vocabulary;
};

const PARTS = ['key', 'value'] as const;

export const DimensionsField = ({
  label,
  error,
  value: rows,
  onChange,
  vocabulary,
}: DimensionsFieldProps): ReactNode => {
  const { t } = useTranslation();
  const [focus, setFocus] = useState<{
    index: number;
    part: keyof Dimension;
  } | null>(null);
  const problems = error ? detailProblems(rows) : [];
  const taken = rows.map(row => row.key);

  const handleRow = (index: number, patch: Partial<Dimension>): void =>
    onChange(
      rows.map((row, at) => (at === index ? { ...row, ...patch } : row)),
    );

  const handleAdd = (key: string): void => {
    setFocus({ index: rows.length, part: key ? 'value' : 'key' });
    onChange([...rows, { key, value: '' }]);
  };

  const renderSuggestions = (
    row: Dimension,
    index: number,
    part: keyof Dimension,
  ): ReactNode => (
    <Strip>
      {(part === 'key'
        ? suggest(vocabulary.keys, row.key, taken)
        : suggest(vocabulary.valuesOf(row.key), row.value)
      ).map(text => (
        <Chip
          key={text}
          label={text}
          onPress={() => handleRow(index, { [part]: text })}
        />
      ))}
    </Strip>
  );

  return (
    <Field
      label={label}
      error={problems.some(Boolean) ? undefined : error}
      hint={t('events.dimensionsHint')}>
      {rows.map((row, index) => (
        <Stack key={index} gap={6}>
          <Field
            error={
              problems[index]
                ? t(`events.dimension.${problems[index]}`)
                : undefined
            }>
            <Stack row gap={6}>
              {PARTS.map(part => (
                <Stack key={part} grow>
                  <Input
                    aria-label={t(`events.dimension.${part}`, {
                      number: index + 1,
                    })}
                    placeholder={t(`events.dimension.${part}Placeholder`)}
                    autoCapitalize="none"
                    autoFocus={focus?.index === index && focus.part === part}
                    invalid={part === 'key' && Boolean(problems[index])}
                    value={row[part]}
                    onFocus={() => setFocus({ index, part })}
                    onChangeText={text => handleRow(index, { [part]: text })}
                  />
                </Stack>
              ))}
              <IconButton
                icon="remove-circle-outline"
                tone="muted"
                label={t('common.removeNamed', {
                  name:
                    row.key || t('events.dimension.key', { number: index + 1 }),
                })}
                onPress={() => onChange(rows.filter(other => other !== row))}
              />
            </Stack>
          </Field>
          {focus?.index === index && renderSuggestions(row, index, focus.part)}
        </Stack>
      ))}
      {rows.length < LIMITS.dimensions && (
        <Strip>
          <Chip
            icon="add"
            label={t('events.addDimension')}
            onPress={() => handleAdd('')}
          />
          {suggest(vocabulary.keys, '', taken).map(key => (
            <Chip
              key={key}
              icon="add"
              label={key}
              onPress={() => handleAdd(key)}
            />
          ))}
        </Strip>
      )}
    </Field>
  );
};
