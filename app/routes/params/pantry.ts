import type { Draft } from '@domain/entities';
import type { CatalogueProduct } from '@domain/pantry/products';

/** The list that a scanned product is added to. */
export type ScanTarget = 'expiry-items' | 'shopping-items';

export type ItemParams<E extends ScanTarget> = {
  id?: string;
  draft?: Partial<Draft<E>>;
  /** Found in the catalogue; it joins the user's products when the item is saved. */
  found?: CatalogueProduct;
};

export type PantryParams = {
  Expiry: undefined;
  ExpiryEditor: ItemParams<'expiry-items'> | undefined;
  Shopping: undefined;
  ShoppingEditor: ItemParams<'shopping-items'> | undefined;
  Products: undefined;
  ProductEditor:
    | {
        id?: string;
        draft?: Partial<Draft<'products'>>;
        continueTo?: ScanTarget;
      }
    | undefined;
  Scan: { target: ScanTarget };
};
