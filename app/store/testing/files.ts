import type { Files } from '@libs/files/types';

/** Stands in for the device's files. */
export const memoryFiles = (): Files & { map: Map<string, string> } => {
  const map = new Map<string, string>();
  return {
    map,
    write: async (name, dataUri) => {
      map.set(name, dataUri);
    },
    read: async name => {
      const dataUri = map.get(name);
      return dataUri ? (await fetch(dataUri)).blob() : undefined;
    },
    uriOf: async name => map.get(name),
    remove: async prefix =>
      map.forEach((_, name) => name.startsWith(prefix) && map.delete(name)),
  };
};
