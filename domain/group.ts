/** Items by key, in the order in which the keys first appear. An item with no key is left out. */
export const groupBy = <Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key | null | undefined,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key !== null && key !== undefined && !groups.get(key)?.push(item)) {
      groups.set(key, [item]);
    }
  }
  return groups;
};
