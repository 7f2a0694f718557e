import { chooseFiles } from '../chooseFiles.web';
import type { PickFiles } from './types';

export const pickFiles: PickFiles = async () =>
  (await chooseFiles({ multiple: true })).map(file => ({
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  }));
