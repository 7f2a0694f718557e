import type { Photos } from '@store/photos/photos';

import { usePhone } from './usePhone';

export { isUnusable } from '@store/photos/photos';

/** The account's photos. It keeps its identity. */
export const usePhotos = (): Photos => usePhone().photos;
