import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { ListScreen, Row } from '@components';
import { joined } from '@components/reportWords';
import { productsByName } from '@domain/pantry/products';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

import { NothingYet } from '../NothingYet';

export const ProductsScreen = ({
  navigation,
}: ScreenProps<'Products'>): ReactNode => {
  const { t } = useTranslation();
  const { products } = useLedger();

  return (
    <ListScreen
      title={t('pantry.products.title')}
      add={{
        label: t('pantry.products.add'),
        onPress: () => navigation.navigate('ProductEditor'),
      }}
      items={productsByName(products)}
      keyOf={product => product.id}
      renderItem={({ id, name, brand, category, code, shelfLifeDays }) => (
        <Row
          title={name}
          subtitle={joined(code, brand, category)}
          value={
            shelfLifeDays === null
              ? undefined
              : t('pantry.products.days', { count: shelfLifeDays })
          }
          chevron
          onPress={() => navigation.navigate('ProductEditor', { id })}
        />
      )}
      empty={
        <NothingYet
          icon="barcode-outline"
          title={t('pantry.products.empty')}
          hint={t('pantry.products.emptyHint')}
        />
      }
    />
  );
};
