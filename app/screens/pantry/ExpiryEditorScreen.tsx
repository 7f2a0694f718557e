import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Card,
  ChipsField,
  DateField,
  Field,
  FormScreen,
  numberFrom,
  numberText,
  optionsOf,
  Text,
  TextField,
} from '@components';
import { expiryItemSchema } from '@domain/entities/pantry';
import { findRecord } from '@domain/ledger/table';
import { payloadOf } from '@domain/pantry/scan';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

import { LinkField } from '../links/LinkField';
import { linkOf } from '../links/links';
import { useItemSave } from './useItemSave';

const STATUSES = expiryItemSchema.shape.status.unwrap().options;

export const ExpiryEditorScreen = ({
  route,
}: ScreenProps<'ExpiryEditor'>): ReactNode => {
  const { id, draft, found } = route.params ?? {};
  const { t } = useTranslation();
  const existing = findRecord(useLedger()['expiry-items'], id);
  const start = { ...existing, ...draft };
  const editor = useEditor({
    entity: 'expiry-items',
    existing,
    initial: {
      expiresOn: start.expiresOn ?? null,
      quantity: numberText(start.quantity ?? 1),
      link: linkOf(start),
    },
    toDraft: ({ expiresOn, quantity, link }) => {
      const { value, error } = numberFrom(quantity);
      if (error || !expiresOn) {
        const noDate = expiresOn ? undefined : t('pantry.expiry.noDate');
        return { errors: { quantity: error, expiresOn: noDate } };
      }
      return { quantity: value, ...link };
    },
    save: useItemSave('expiry-items', found),
  });

  return (
    <FormScreen
      title={t(id ? 'pantry.editItem' : 'pantry.newItem')}
      editor={editor}>
      <TextField
        label={t('common.name')}
        hint={found && t('pantry.foundHint')}
        autoFocus={!start.name}
        {...editor.field('name')}
      />
      <DateField
        label={t('pantry.expiry.date')}
        placeholder={t('pantry.expiry.chooseDate')}
        {...editor.field('expiresOn')}
      />
      <TextField
        label={t('pantry.quantity')}
        inputMode="numeric"
        selectTextOnFocus
        {...editor.field('quantity')}
      />
      <LinkField {...editor.field('link')} />
      {existing && (
        <>
          <ChipsField
            label={t('pantry.expiry.status')}
            options={optionsOf(STATUSES, 'pantry.expiry.statuses')}
            {...editor.field('status')}
          />
          <Field
            label={t('pantry.expiry.payload')}
            hint={t('pantry.expiry.payloadHint')}>
            <Card tone="group">
              <Text selectable>{payloadOf(existing.id)}</Text>
            </Card>
          </Field>
        </>
      )}
    </FormScreen>
  );
};
