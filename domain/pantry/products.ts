import { remember } from '../remember';
import { alphabetically } from '../alphabet';
import type { Product } from '../entities/pantry';
import { allRecords, type Ledger } from '../ledger/table';
import { codeKey, keysOf } from './barcode';

/** What the catalogue knows of a product. */
export type CatalogueProduct = Pick<
  Product,
  'code' | 'codeType' | 'name' | 'brand' | 'category'
>;

type Products = Ledger['products'];

export const productsByName = remember((products: Products): Product[] =>
  [...allRecords(products)].sort((a, b) => alphabetically(a.name, b.name)),
);

/** Two phones can each add a code while offline; the later edit answers for it. */
const byKey = remember(
  (products: Products) =>
    new Map(
      [...allRecords(products)]
        .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt))
        .map(product => [codeKey(product.code), product]),
    ),
);

/** The user's product with this code, in any of its forms. */
export const findProduct = (
  products: Products,
  code: string,
): Product | undefined =>
  keysOf(code)
    .map(key => byKey(products).get(key))
    .find(Boolean);

/** Another product that has the code which a new or edited one is being given. */
export const rivalOf = (
  products: Products,
  code: string,
  edited?: Product,
): Product | undefined => {
  const owner =
    !code.trim() || code === edited?.code
      ? undefined
      : findProduct(products, code);
  return owner?.id === edited?.id ? undefined : owner;
};
