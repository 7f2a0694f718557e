import { remember } from '../remember';
import { alphabetically } from '../alphabet';
import type { DateTime } from '../dates/days';
import type { ShoppingItem } from '../entities/pantry';
import { foldLabel } from '../fold';
import { type Ledger, recordsIn } from '../ledger/table';

/** Open and bought items by name, so that a tap never moves one from under the finger. */
export const shoppingList = remember(
  (items: Ledger['shopping-items']): ShoppingItem[] =>
    recordsIn(items, { kinds: ['open'] }).sort(
      (a, b) => alphabetically(a.name, b.name) || alphabetically(a.id, b.id),
    ),
);

/** The row that a product has on the list, whether it was scanned or typed there. */
export const listedItemOf = (
  items: Ledger['shopping-items'],
  product: { id?: string; name: string },
): ShoppingItem | undefined => {
  const rows = shoppingList(items).filter(({ productId, name }) =>
    productId
      ? productId === product.id
      : foldLabel(name) === foldLabel(product.name),
  );
  return rows.find(row => row.status === 'open') ?? rows[0];
};

export const toggleBought = (
  item: ShoppingItem,
  now: DateTime,
): ShoppingItem =>
  item.status === 'open'
    ? { ...item, status: 'bought', boughtAt: now }
    : { ...item, status: 'open', boughtAt: null };

/** The bought items of a list, as "Clear bought" leaves them. */
export const archiveBought = (items: readonly ShoppingItem[]): ShoppingItem[] =>
  items
    .filter(item => item.status === 'bought')
    .map(item => ({ ...item, status: 'archived' }));

/** `Milk`, or `Milk × 2`. */
export const itemLabel = ({
  name,
  quantity,
}: Pick<ShoppingItem, 'name' | 'quantity'>): string =>
  quantity > 1 ? `${name} × ${quantity}` : name;
