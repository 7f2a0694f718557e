import { StackActions, useNavigation } from '@react-navigation/native';

import type { Product } from '@domain/entities/pantry';
import { expiryFrom } from '@domain/pantry/expiry';
import type { CatalogueProduct } from '@domain/pantry/products';
import { listedItemOf } from '@domain/pantry/shopping';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';
import type { StackParams, ScanTarget } from '@routes/types';

type OpenItem = (
  target: ScanTarget,
  product: Product | CatalogueProduct,
) => void;

/** Replaces the screen with the form of a new item, filled in from a product, or of its row on the shopping list. */
export const useOpenItem = (): OpenItem => {
  const navigation = useNavigation();
  const { today } = useViewer();
  const ledger = useLedger();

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
    const listed =
      target === 'shopping-items' && listedItemOf(ledger[target], product);
    const again: StackParams['ShoppingEditor'] = listed
      ? {
          id: listed.id,
          isListed: listed.status === 'open',
          draft: {
            productId: params.draft?.productId,
            status: 'open',
            boughtAt: null,
          },
        }
      : undefined;
    navigation.dispatch(
      StackActions.replace(
        target === 'expiry-items' ? 'ExpiryEditor' : 'ShoppingEditor',
        { ...params, ...again },
      ),
    );
  };
};
