import { alphabetically } from '../alphabet';
import type { DateTime } from '../dates/days';
import type { ShoppingItem } from '../entities/pantry';
import { type Ledger, recordsIn, remember } from '../ledger/table';

/** Open and bought items by name, so that a tap never moves one from under the finger. */
export const shoppingList = remember(
  (items: Ledger['shopping-items']): ShoppingItem[] =>
    recordsIn(items, { kinds: ['open'] }).sort(
      (a, b) => alphabetically(a.name, b.name) || alphabetically(a.id, b.id),
    ),
);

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
