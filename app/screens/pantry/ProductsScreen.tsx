import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Row } from '@components';
import { joined } from '@components/reportWords';
import { productsByName } from '@domain/pantry/products';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

import { RecordList } from '../RecordList';

export const ProductsScreen = ({
  navigation,
}: ScreenProps<'Products'>): ReactNode => {
  const { t } = useTranslation();
  const { products } = useLedger();

  return (
    <RecordList
      strings="pantry.products"
      icon="barcode-outline"
      editor="ProductEditor"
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
    />
  );
};
