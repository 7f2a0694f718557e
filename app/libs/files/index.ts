import RNFS from 'react-native-fs';

import type { Files } from './types';

/** Not the cache folder, which the system empties when space is short. */
const FOLDER = `${RNFS.DocumentDirectoryPath}/photos`;

/** Without an extension, iOS looks for a PNG of that name. Readers tell the format by its bytes. */
const pathOf = (name: string): string => `${FOLDER}/${name}.jpg`;

const uriOf: Files['uriOf'] = async name =>
  (await RNFS.exists(pathOf(name))) ? `file://${pathOf(name)}` : undefined;

export const files: Files = {
  uriOf,

  write: async (name, dataUri) => {
    await RNFS.mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await RNFS.writeFile(pathOf(name), dataUri.split(',')[1], 'base64');
  },

  // React Native's FormData takes a file as `{uri, name, type}`; Android requires the type.
  read: async name => {
    const uri = await uriOf(name);
    return uri
      ? ({ uri, name, type: 'image/jpeg' } as unknown as Blob)
      : undefined;
  },

  remove: async prefix => {
    await RNFS.mkdir(FOLDER);
    for (const name of await RNFS.readdir(FOLDER)) {
      if (name.startsWith(prefix)) {
        await RNFS.unlink(`${FOLDER}/${name}`);
      }
    }
  },
};
