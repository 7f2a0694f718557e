import { useMemo } from 'react';

import type { ReceiptDraft } from '@domain/receipts/draft';
import { imagePicker } from '@libs/imagePicker';
import { createPhotos, type Photos } from '@services/receipts/photos';
import { readReceipt, type ReadRequest } from '@services/receipts/read';

import { usePhone } from './usePhone';

type AccountPhotos = Photos & {
  read(request: ReadRequest): Promise<ReceiptDraft>;
};

/** The account's receipt photos. It keeps its identity. */
export const usePhotos = (): AccountPhotos => {
  const { call, device, store, now } = usePhone();

  return useMemo(() => {
    const photos = createPhotos({
      call,
      device: {
        ...device,
        keys: () => Object.keys(store.getState().account.device),
      },
      toFormFile: imagePicker.toFormFile,
      now,
    });
    return { ...photos, read: request => readReceipt(call, photos, request) };
  }, [call, device, store, now]);
};
