import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import RNFS from 'react-native-fs';

import type { PickFiles } from './types';

/** Android hands over a `content://` address, which only a copy turns into a path. */
const read = async (uri: string): Promise<Uint8Array> => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  try {
    return toByteArray(await RNFS.readFile(path, 'base64'));
  } finally {
    await RNFS.unlink(path);
  }
};

export const pickFiles: PickFiles = async () => {
  try {
    const files = await pick({ allowMultiSelection: true });
    return files.map(({ uri, name, size }) => ({
      name: name ?? '',
      size: size ?? 0,
      read: () => read(uri),
    }));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
};
