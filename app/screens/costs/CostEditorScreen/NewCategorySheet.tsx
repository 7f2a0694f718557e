import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@components';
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

type NewCategorySheetProps = {
  onAdded: (name: string) => void;
  onClose: () => void;
};

/** A name that is known already, or that was renamed, leads to the category that it stands for. */
export const NewCategorySheet = ({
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
        label={t('costs.categoryName')}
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
