import type { Draft } from '@domain/entities';

/** The list that a scanned product is added to. */
export type ScanTarget = 'expiry-items' | 'shopping-items';

export type PantryParams = {
  Expiry: undefined;
  ExpiryEditor:
    { id?: string; draft?: Partial<Draft<'expiry-items'>> } | undefined;
  Shopping: undefined;
  ShoppingEditor:
    { id?: string; draft?: Partial<Draft<'shopping-items'>> } | undefined;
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
