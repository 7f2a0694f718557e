import { StackActions, useNavigation } from '@react-navigation/native';

import type { Product } from '@domain/entities/pantry';
import { expiryFrom } from '@domain/pantry/expiry';
import type { CatalogueProduct } from '@domain/pantry/products';
import { useViewer } from '@hooks/useViewer';
import type { StackParams, ScanTarget } from '@routes/types';

type OpenItem = (
  target: ScanTarget,
  product: Product | CatalogueProduct,
) => void;

/** Replaces the screen with the form of a new item, filled in from a product. */
export const useOpenItem = (): OpenItem => {
  const navigation = useNavigation();
  const { today } = useViewer();

  return (target, product) => {
    const { name } = product;
    const params: StackParams['ExpiryEditor'] =
      'id' in product
        ? {
            draft: {
              name,
              productId: product.id,
              expiresOn: expiryFrom(product.shelfLifeDays, today),
            },
          }
        : { draft: { name }, found: product };
    navigation.dispatch(
      StackActions.replace(
        target === 'expiry-items' ? 'ExpiryEditor' : 'ShoppingEditor',
        params,
      ),
    );
  };
};
