import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Banner,
  ChipsField,
  FormScreen,
  numberFrom,
  numberText,
  optionsOf,
  TextField,
} from '@components';
import { findRecord } from '@domain/ledger/table';
import { CODE_TYPES, likelyTypeOf } from '@domain/pantry/barcode';
import { rivalOf } from '@domain/pantry/products';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

import { useOpenItem } from './useOpenItem';

export const ProductEditorScreen = ({
  route,
}: ScreenProps<'ProductEditor'>): ReactNode => {
  const { id, draft, continueTo } = route.params ?? {};
  const { t } = useTranslation();
  const { products } = useLedger();
  const openItem = useOpenItem();
  const existing = findRecord(products, id);
  const start = { ...existing, ...draft };
  const editor = useEditor({
    entity: 'products',
    existing,
    initial: {
      /** Follows the code until one is chosen. */
      codeType: start.codeType ?? null,
      shelfLifeDays: numberText(start.shelfLifeDays),
    },
    toDraft: ({ shelfLifeDays, codeType, ...texts }) => {
      const rival = rivalOf(products, texts.code, existing);
      const days = shelfLifeDays.trim() ? numberFrom(shelfLifeDays) : null;
      if (rival || days?.error) {
        const code = rival && t('pantry.products.taken', { name: rival.name });
        return { errors: { code, shelfLifeDays: days?.error } };
      }
      return {
        codeType: codeType ?? likelyTypeOf(texts.code),
        shelfLifeDays: days?.value ?? null,
      };
    },
    onSaved: product => {
      if (continueTo) {
        openItem(continueTo, product);
        return 'navigated';
      }
    },
  });
  const { code, codeType } = editor.values;

  return (
    <FormScreen
      title={t(id ? 'pantry.products.edit' : 'pantry.products.new')}
      saveLabel={continueTo && t('pantry.products.continue')}
      editor={editor}>
      {continueTo && <Banner text={t('pantry.products.unknown')} />}
      <TextField
        label={t('common.name')}
        autoFocus={!start.name}
        {...editor.field('name')}
      />
      <TextField
        label={t('pantry.code')}
        inputMode={codeType === 'other' ? 'text' : 'numeric'}
        autoCapitalize="none"
        autoCorrect={false}
        {...editor.field('code')}
      />
      <ChipsField
        label={t('pantry.products.codeType')}
        options={optionsOf(CODE_TYPES, 'pantry.products.codeTypes')}
        value={codeType ?? (code ? likelyTypeOf(code) : null)}
        // The code is set again, to clear what it was told under the old type.
        onChange={chosen => editor.set({ codeType: chosen, code })}
      />
      <TextField
        label={t('pantry.products.shelfLife')}
        hint={t('pantry.products.shelfLifeHint')}
        inputMode="numeric"
        {...editor.field('shelfLifeDays')}
      />
      <TextField
        label={t('pantry.products.brand')}
        {...editor.field('brand')}
      />
      <TextField label={t('costs.category')} {...editor.field('category')} />
    </FormScreen>
  );
};
