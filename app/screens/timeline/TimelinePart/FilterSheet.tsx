import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Chip, DateField, Field, Sheet, Stack } from '@components';
import { labelChoices, projectChoices } from '@components/choices';
import { vocabularyOf } from '@domain/events/suggest';
import { TIMELINE_TYPES } from '@domain/timeline/filter';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';

import type { Search } from './search';

/** One chip that turns a condition on or off. */
type Toggle = { label: string; isOn: boolean; toggled: Search };

type ToggleGroup = { title: string; toggles: Toggle[] };

/** The others are found by typing their name. */
const MOST_CHOICES = 40;

/** Every filter there is to choose, by group. */
export const useToggles = (search: Search): ToggleGroup[] => {
  const { t } = useTranslation();
  const { events, projects } = useLedger();
  const categories = useCategories();
  const tags = vocabularyOf(events).tags;
  const { types = [] } = search;

  const oneOf = (
    name: 'projectId' | 'category' | 'tag',
    choices: ReturnType<typeof projectChoices>,
  ): Toggle[] =>
    choices
      .filter(
        ({ value }, index) => index < MOST_CHOICES || value === search[name],
      )
      .map(({ value, label }) => {
        const isOn = search[name] === value;
        const toggled = { ...search, [name]: isOn ? undefined : value };
        return { label, isOn, toggled };
      });

  return [
    {
      title: t('timeline.type'),
      toggles: TIMELINE_TYPES.map(type => {
        const isOn = types.includes(type);
        const next = isOn ? types.filter(on => on !== type) : [...types, type];
        const toggled = { ...search, types: next };
        return { label: t(`timeline.types.${type}`), isOn, toggled };
      }),
    },
    {
      title: t('common.project'),
      toggles: oneOf('projectId', projectChoices(projects)),
    },
    {
      title: t('timeline.category'),
      toggles: oneOf(
        'category',
        labelChoices(categories.all, search.category, categories.label),
      ),
    },
    {
      title: t('timeline.tag'),
      toggles: oneOf(
        'tag',
        labelChoices(tags, search.tag, tag => `#${tag}`),
      ),
    },
  ].filter(({ toggles }) => toggles.length > 0);
};

type FilterSheetProps = {
  search: Search;
  groups: ToggleGroup[];
  /** How many records are found, once anything narrows the timeline. */
  count: number | undefined;
  onChange: (search: Search) => void;
  onClose: () => void;
};

export const FilterSheet = ({
  search,
  groups,
  count,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode => {
  const { t } = useTranslation();

  return (
    <Sheet visible title={t('timeline.filters')} onClose={onClose}>
      <Stack gap={16}>
        <Stack row align="flex-start">
          {(['from', 'to'] as const).map(end => (
            <Stack key={end} grow>
              <DateField
                label={t(`timeline.${end}`)}
                placeholder={t('timeline.anyDay')}
                value={search[end] ?? null}
                onChange={day => onChange({ ...search, [end]: day })}
                onClear={() => onChange({ ...search, [end]: undefined })}
              />
            </Stack>
          ))}
        </Stack>
        {groups.map(({ title, toggles }) => (
          <Field key={title} label={title}>
            <Stack row wrap role="group" aria-label={title}>
              {toggles.map(({ label, isOn, toggled }, index) => (
                <Chip
                  key={index}
                  role="checkbox"
                  label={label}
                  selected={isOn}
                  onPress={() => onChange(toggled)}
                />
              ))}
            </Stack>
          </Field>
        ))}
        <Button
          kind="accent"
          label={
            count === undefined
              ? t('timeline.done')
              : t('timeline.show', { count })
          }
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
};
