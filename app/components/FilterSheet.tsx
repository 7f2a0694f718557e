import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from './Button/Button';
import { Chip } from './Chip/Chip';
import { Field } from './form/Field/Field';
import { Sheet } from './Sheet/Sheet';
import { Stack } from './Stack/Stack';

/** One chip that turns a condition on or off. */
type Toggle<Filter> = { label: string; isOn: boolean; toggled: Filter };

export type ToggleGroup<Filter> = { title: string; toggles: Toggle<Filter>[] };

/** The others are found by typing their name. */
const MOST_CHOICES = 40;

/** The chips of a condition that holds one value at most. */
export const oneOf = <Filter,>(
  filter: Filter,
  name: keyof Filter,
  choices: readonly { value: unknown; label: string }[],
): Toggle<Filter>[] =>
  choices
    .filter(
      ({ value }, index) => index < MOST_CHOICES || value === filter[name],
    )
    .map(({ value, label }) => {
      const isOn = filter[name] === value;
      const toggled = { ...filter, [name]: isOn ? undefined : value };
      return { label, isOn, toggled };
    });

type FilterSheetProps<Filter> = {
  groups: ToggleGroup<Filter>[];
  /** How many records are found, once anything narrows the list. */
  count: number | undefined;
  onChange: (filter: Filter) => void;
  onClose: () => void;
  /** Further fields, above the chips. */
  children?: ReactNode;
};

export const FilterSheet = <Filter,>({
  groups,
  count,
  onChange,
  onClose,
  children,
}: FilterSheetProps<Filter>): ReactNode => {
  const { t } = useTranslation();

  return (
    <Sheet visible title={t('timeline.filters')} onClose={onClose}>
      <Stack gap={16}>
        {children}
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
