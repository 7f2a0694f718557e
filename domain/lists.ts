/** Orders text by its code units, which suits days and ids. Names go `alphabetically`. */
export const compare = (a: string, b: string): number =>
  Number(a > b) - Number(a < b);

export const sumBy = <Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): number => items.reduce((sum, item) => sum + valueOf(item), 0);
