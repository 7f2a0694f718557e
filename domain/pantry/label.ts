import type { ShoppingItem } from '../entities/pantry';

/** `Milk`, or `Milk × 2`. */
export const labelOf = ({
  name,
  quantity,
}: Pick<ShoppingItem, 'name' | 'quantity'>): string =>
  quantity > 1 ? `${name} × ${quantity}` : name;
