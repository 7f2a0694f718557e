import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Banner,
  FormScreen,
  numberFrom,
  numberText,
  TextField,
} from '@components';
import { findRecord } from '@domain/ledger/table';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

import { useItemSave } from './useItemSave';

export const ShoppingEditorScreen = ({
  route,
}: ScreenProps<'ShoppingEditor'>): ReactNode => {
  const { id, draft, found, isListed } = route.params ?? {};
  const { t } = useTranslation();
  const existing = findRecord(useLedger()['shopping-items'], id);
  const start = { ...existing, ...draft };
  const editor = useEditor({
    entity: 'shopping-items',
    existing,
    initial: { quantity: numberText(start.quantity ?? 1) },
    toDraft: ({ quantity }) => {
      const { value, error } = numberFrom(quantity);
      return error ? { errors: { quantity: error } } : { quantity: value };
    },
    save: useItemSave('shopping-items', found),
  });

  return (
    <FormScreen
      title={t(id ? 'pantry.editItem' : 'pantry.shopping.new')}
      editor={editor}>
      {isListed && <Banner text={t('pantry.shopping.listed')} />}
      <TextField
        label={t('common.name')}
        hint={found && t('pantry.foundHint')}
        autoFocus={!start.name}
        onSubmitEditing={editor.submit}
        {...editor.field('name')}
      />
      <TextField
        label={t('pantry.quantity')}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={editor.submit}
        {...editor.field('quantity')}
      />
    </FormScreen>
  );
};
