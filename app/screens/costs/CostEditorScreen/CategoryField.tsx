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
import {
  categoryDraft,
  categoryKey,
  categoryNamed,
  resolveCategory,
} from '@domain/costs/categories';
import { useCategories } from '@hooks/useCategories';
import { useForm } from '@hooks/useForm';
import { useLedger } from '@hooks/useLedger';
import { refusalText } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';

import { CategorySheet } from '../../categories/CategorySheet';

type NewCategorySheetProps = {
  onAdded: (name: string) => void;
  onClose: () => void;
};

/** A name that is known already, or that was renamed, leads to the category that it stands for. */
const NewCategorySheet = ({
  onAdded,
  onClose,
}: NewCategorySheetProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { userId } = useViewer();
  const { save } = useRecordWriter();
  const categories = useCategories();
  const { all, label } = categories;
  const form = useForm({ name: '' });
  const typed = form.values.name.trim();
  const meant = typed && categories.meant(typed);
  const target = categoryNamed(ledger, meant);
  const isOldName = typed !== '' && target.key !== categoryKey(meant);
  const isKnown =
    typed !== '' &&
    (isOldName ||
      all.some(name => resolveCategory(ledger, name) === target.key));

  const handleAdd = (): Promise<void> =>
    form.attempt(async () => {
      const name = isKnown ? target.name : typed;
      if (!isKnown || target.hidden) {
        const patch = isKnown ? { hidden: false } : { name, color: all.length };
        const result = await save(
          'categories',
          categoryDraft(ledger, userId, name, patch),
        );
        if (!result.ok) {
          return { name: refusalText(result) };
        }
      }
      onAdded(name);
      onClose();
    });

  return (
    <Sheet visible title={t('costs.newCategory')} onClose={onClose}>
      <TextField
        {...form.field('name')}
        autoFocus
        label={t('common.name')}
        hint={
          isOldName
            ? t('costs.categoryRenamed', { old: typed, name: label(meant) })
            : undefined
        }
        onSubmitEditing={handleAdd}
      />
      <Button
        kind="accent"
        label={
          isOldName
            ? t('costs.useCategory', { name: label(meant) })
            : t('common.add')
        }
        onPress={handleAdd}
      />
    </Sheet>
  );
};

const FOLDED = 4;
/** With more than this, "More" opens a list that can be searched. */
const MOST_CHIPS = 18;

type CategoryFieldProps = ControlProps<string> & {
  /** Those to offer, most used first. */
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
  const ledger = useLedger();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const isLong = ranked.length > MOST_CHIPS;
  const offered =
    isUnfolded && !isLong
      ? [
          ...ranked,
          ...categories.all.filter(name => !categories.isHidden(name)),
        ]
      : ranked.slice(0, FOLDED);
  // One chip for each category. The chosen one keeps the name that the cost holds.
  const shown = new Map(
    [...offered, value].map(name => [resolveCategory(ledger, name), name]),
  );

  return (
    <ChipsField
      {...field}
      options={[...shown.values()].map(categories.option)}
      value={value}
      onChange={onChange}>
      {(isLong || !isUnfolded) && (
        <Chip
          label={t('costs.more')}
          accessibilityLabel={t('costs.moreCategories')}
          trailingIcon="chevron-down"
          onPress={() => setIsUnfolded(true)}
        />
      )}
      {(isLong || isUnfolded) && (
        <Chip
          icon="add"
          label={t('costs.newCategory')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isLong && isUnfolded && (
        <CategorySheet
          title={t('costs.category')}
          value={value}
          onChange={onChange}
          onClose={() => setIsUnfolded(false)}
        />
      )}
      {isAdding && (
        <NewCategorySheet
          onAdded={onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ChipsField>
  );
};
