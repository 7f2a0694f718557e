import { useEffect } from 'react';

import { useIsFocused } from '@react-navigation/native';

import type { Words } from '@services/push';

import { useDeviceStorage, useDeviceValue } from './useDeviceStorage';

/** Something that the partner did. A notice of a wish has that wish's id. */
export type PartnerNotice = Words & { id: string; isWish?: boolean };

const KEY = 'partner.notices';

type PartnerNotices = {
  /** Those that have not been dismissed on this device, oldest first. */
  notices: PartnerNotice[];
  /** Replaces any notice with the same id. */
  keep: (notice: PartnerNotice) => void;
  dismiss: (which: (notice: PartnerNotice) => boolean) => void;
};

export const usePartnerNotices = (): PartnerNotices => {
  const device = useDeviceStorage();
  // One sync can bring several, with no render between them.
  const stored = (): PartnerNotice[] => device.get(KEY) ?? [];
  return {
    notices: useDeviceValue<PartnerNotice[]>(KEY) ?? [],
    keep: notice =>
      device.set(KEY, [
        ...stored().filter(({ id }) => id !== notice.id),
        notice,
      ]),
    dismiss: which => {
      if (stored().some(which)) {
        device.set(
          KEY,
          stored().filter(notice => !which(notice)),
        );
      }
    },
  };
};

/** Dismisses the notice of a wish while a screen shows that wish. */
export const useWishSeen = (wishId: string | undefined): void => {
  const { dismiss } = usePartnerNotices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      dismiss(({ id }) => id === wishId);
    }
  });
};
