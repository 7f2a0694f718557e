import { type ReactNode, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipsField,
  type ControlProps,
  Sheet,
  TextField,
} from '@components';
import { categoryKey } from '@domain/costs/categories';
import { distinctLabels, foldLabel } from '@domain/fold';
import { useCategories } from '@hooks/useCategories';
import { usePreferences } from '@hooks/usePreferences';
import { refusalText } from '@hooks/useRecordActions';

const FOLDED = 4;

type CategoryFieldProps = ControlProps<string> & {
  /** Most used first. */
  ranked: string[];
};

export const CategoryField = ({
  ranked,
  value,
  onChange,
  ...field
}: CategoryFieldProps): ReactNode => {
  const { t } = useTranslation();
  const categories = useCategories();
  const preferences = usePreferences();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [added, setAdded] = useState<{ name: string; error?: string } | null>(
    null,
  );
  const shown = distinctLabels([
    ...(isUnfolded ? [...ranked, ...categories.all] : ranked.slice(0, FOLDED)),
    value || categoryKey(value),
  ]);

  const handleAdd = async (): Promise<void> => {
    const name = added?.name.trim() ?? '';
    const known = categories.all.find(category =>
      [category, categories.label(category)]
        .map(foldLabel)
        .includes(foldLabel(name)),
    );
    const result = known
      ? null
      : await preferences.update({
          categories: [...preferences.categories, name],
        });
    if (result && !result.ok) {
      setAdded({ name, error: refusalText(result) });
    } else {
      setAdded(null);
      onChange(known ?? name);
    }
  };

  return (
    <ChipsField
      {...field}
      options={shown.map(name => ({
        value: name,
        label: categories.label(name),
        icon: categories.icon(name),
      }))}
      value={
        shown.find(name => categoryKey(name) === categoryKey(value)) ?? value
      }
      onChange={onChange}>
      {isUnfolded ? (
        <Chip
          icon="add"
          label={t('costs.newCategory')}
          onPress={() => setAdded({ name: '' })}
        />
      ) : (
        <Chip
          label={t('costs.more')}
          accessibilityLabel={t('costs.moreCategories')}
          trailingIcon="chevron-down"
          onPress={() => setIsUnfolded(true)}
        />
      )}
      <Sheet
        title={t('costs.newCategory')}
        visible={added !== null}
        onClose={() => setAdded(null)}>
        <TextField
          autoFocus
          label={t('costs.categoryName')}
          value={added?.name ?? ''}
          error={added?.error}
          onChange={name => setAdded({ name })}
          onSubmitEditing={handleAdd}
        />
        <Button kind="accent" label={t('common.add')} onPress={handleAdd} />
      </Sheet>
    </ChipsField>
  );
};
