import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Stack, Text } from '@components';
import type { ShoppingItem } from '@domain/entities/pantry';
import { archiveBought, shoppingList } from '@domain/pantry/shopping';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';

import { RecordList } from '../RecordList';
import { ScanButton } from './ScanButton';
import { ShoppingRow } from './ShoppingRow/ShoppingRow';

export const ShoppingScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { saveAll, offerUndo } = useRecordActions();
  const items = shoppingList(useLedger()['shopping-items']);
  const bought = items.filter(item => item.status === 'bought');

  const store = (drafts: ShoppingItem[]): Promise<boolean> =>
    saveAll(drafts.map(draft => ({ entity: 'shopping-items', draft })));

  const handleClear = async (): Promise<void> => {
    if (await store(archiveBought(items))) {
      offerUndo(t('pantry.shopping.cleared', { count: bought.length }), () =>
        store(bought),
      );
    }
  };

  return (
    <RecordList
      strings="pantry.shopping"
      icon="cart-outline"
      editor="ShoppingEditor"
      header={
        <Stack>
          <ScanButton target="shopping-items" />
          {items.length > 0 && (
            <Stack row wrap justify="space-between">
              <Text tone="muted">
                {t('pantry.shopping.left', {
                  count: items.length - bought.length,
                })}
              </Text>
              <Button
                kind="plain"
                label={t('pantry.shopping.clear')}
                disabled={bought.length === 0}
                onPress={handleClear}
              />
            </Stack>
          )}
        </Stack>
      }
      items={items}
      keyOf={item => item.id}
      renderItem={item => <ShoppingRow item={item} />}
    />
  );
};
