import type { Draft } from '@domain/entities';

export type PantryParams = {
  Expiry: undefined;
  ExpiryEditor:
    { id?: string; draft?: Partial<Draft<'expiry-items'>> } | undefined;
  Shopping: undefined;
  ShoppingEditor:
    { id?: string; draft?: Partial<Draft<'shopping-items'>> } | undefined;
  Products: undefined;
  ProductEditor:
    { id?: string; draft?: Partial<Draft<'products'>> } | undefined;
};
