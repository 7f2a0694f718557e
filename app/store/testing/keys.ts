/**
 * Stands in for MMKV. `writes` lists what was set. `crashAfter(n)` lets n more writes
 * through and refuses the rest; `isFull` refuses whatever would take room.
 */
export const memoryKeys = (entries = []) => {
  const map = new Map(entries);
  let allowed = Infinity;
  const step = () => {
    if ((allowed -= 1) < 0) {
      keys.hasCrashed = true;
      throw new Error('Crashed');
    }
  };
  const keys = {
    map,
    writes: [],
    isFull: false,
    isUnreadable: false,
    hasCrashed: false,
    crashAfter: count => {
      allowed = count;
    },
    getString: key => {
      if (keys.isUnreadable) {
        throw new Error('Unreadable');
      }
      return map.get(key);
    },
    contains: key => map.has(key),
    getAllKeys: () => [...map.keys()],
    set: (key, value) => {
      step();
      if (keys.isFull) {
        throw new Error('No space left on device');
      }
      keys.writes.push([key, value]);
      map.set(key, value);
    },
    remove: key => {
      step();
      return map.delete(key);
    },
  };
  return keys;
};
