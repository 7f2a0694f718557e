import { useEffect, useEffectEvent } from 'react';

import type { LifeEvent } from '@domain/entities/event';
import { findRecord, type Ledger } from '@domain/ledger/table';
import { copyIdOf } from '@domain/sharing/unlinking';
import { notifications } from '@libs/notifications';
import type { Words } from '@services/push';

import { useAccount } from './useAccount';
import { useDeviceStorage } from './useDeviceStorage';
import { type PartnerNotice, usePartnerNotices } from './usePartnerNotices';
import { usePhone } from './usePhone';
import { usePulled } from './usePulled';

/** The partner whom this device last knew of. */
const LAST_PARTNER = 'partner.last';

type LastPartner = { id: string; name: string | null };

type Wording = {
  unlinked: (name: string | null) => Words;
  /** `earlier` still holds the event's costs. */
  withdrawn: (event: LifeEvent, earlier: Ledger) => Words;
};

/** Raises a notice when the link ends, or the partner unshares or deletes an event. */
export const usePartnerNews = (wording: Wording): void => {
  const { store } = usePhone();
  const device = useDeviceStorage();
  const { keep } = usePartnerNotices();
  const { id: me, partnerId, partnerName } = useAccount();

  const raise = (notice: PartnerNotice): void => {
    keep(notice);
    notifications.show({ ...notice, data: {} });
  };

  const notePartner = useEffectEvent((now: LastPartner | null) => {
    const last = device.get<LastPartner | null>(LAST_PARTNER);
    if (last && last.id !== now?.id) {
      raise({ id: 'unlinked', ...wording.unlinked(last.name) });
    }
    if (last?.id !== now?.id || last?.name !== now?.name) {
      device.set(LAST_PARTNER, now);
    }
  });
  useEffect(() => {
    notePartner(partnerId ? { id: partnerId, name: partnerName } : null);
  }, [partnerId, partnerName]);

  usePulled('events', (before, after, earlier) => {
    const { account, records } = store.getState();
    if (
      before &&
      !after &&
      before.ownerId === account.user?.partnerId &&
      !findRecord(records.ledger.events, copyIdOf(me, before.id))
    ) {
      raise({
        id: `withdrawn-${before.id}`,
        ...wording.withdrawn(before, earlier),
      });
    }
  });
};

/** Gives a function that keeps this device from announcing an unlinking that is made on it. */
export const useExpectUnlink = (): (() => void) => {
  const device = useDeviceStorage();
  return () => device.remove(LAST_PARTNER);
};
