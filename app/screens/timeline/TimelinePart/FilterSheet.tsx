import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Chip, Field, Sheet, Stack } from '@components';
import { labelChoices, projectChoices } from '@components/choices';
import { vocabularyOf } from '@domain/events/suggest';
import { TIMELINE_TYPES, type TimelineFilter } from '@domain/timeline/filter';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';

export type Conditions = Pick<
  TimelineFilter,
  'types' | 'projectId' | 'category' | 'tag'
>;

/** One chip that turns a condition on or off. */
type Toggle = { label: string; isOn: boolean; toggled: Conditions };

type ToggleGroup = { title: string; toggles: Toggle[] };

/** Every filter there is to choose, by group. */
export const useToggles = (conditions: Conditions): ToggleGroup[] => {
  const { t } = useTranslation();
  const { events, projects } = useLedger();
  const categories = useCategories();
  const tags = vocabularyOf(events).tags;
  const { types = [] } = conditions;

  const oneOf = (
    name: 'projectId' | 'category' | 'tag',
    choices: ReturnType<typeof projectChoices>,
  ): Toggle[] =>
    choices.map(({ value, label }) => {
      const isOn = conditions[name] === value;
      const toggled = { ...conditions, [name]: isOn ? undefined : value };
      return { label, isOn, toggled };
    });

  return [
    {
      title: t('timeline.type'),
      toggles: TIMELINE_TYPES.map(type => {
        const isOn = types.includes(type);
        const next = isOn ? types.filter(on => on !== type) : [...types, type];
        const toggled = { ...conditions, types: next };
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
        labelChoices(categories.all, conditions.category, categories.label),
      ),
    },
    {
      title: t('timeline.tag'),
      toggles: oneOf(
        'tag',
        labelChoices(tags, conditions.tag, tag => `#${tag}`),
      ),
    },
  ].filter(({ toggles }) => toggles.length > 0);
};

type FilterSheetProps = {
  groups: ToggleGroup[];
  /** How many records are found, once anything narrows the timeline. */
  count: number | undefined;
  onChange: (conditions: Conditions) => void;
  onClose: () => void;
};

export const FilterSheet = ({
  groups,
  count,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode => {
  const { t } = useTranslation();

  return (
    <Sheet visible title={t('timeline.filters')} onClose={onClose}>
      <Stack gap={16}>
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
