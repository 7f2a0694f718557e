import { type ReactNode, useRef } from 'react';

import { useLedger } from '@hooks/useLedger';
import { usePhotos } from '@hooks/usePhotos';
import { useSynced } from '@hooks/useSynced';

/** A sync shows that the server can be reached, so the photos that are waiting follow it. */
export const PhotoUploader = (): ReactNode => {
  const ledger = useLedger();
  const photos = usePhotos();
  const isBusy = useRef(false);

  useSynced(async () => {
    if (!isBusy.current) {
      isBusy.current = true;
      await photos.uploadWaiting(ledger);
      isBusy.current = false;
    }
  });

  return null;
};
