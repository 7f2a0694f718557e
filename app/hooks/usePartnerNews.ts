import { useEffect, useEffectEvent, useMemo } from 'react';

import { t } from 'i18next';

import type { Entity, RecordOf } from '@domain/entities';
import type { LifeEvent } from '@domain/entities/event';
import { findRecord, type Ledger } from '@domain/ledger/table';
import { copyIdOf } from '@domain/sharing/unlinking';
import { type NoticeKind, noticeOf } from '@domain/sharing/wishNotices';
import { notifications } from '@libs/notifications';
import { createLocalPush, type Words } from '@services/push';
import type { State } from '@store/core';

import { useAccount } from './useAccount';
import { useDeviceStorage } from './useDeviceStorage';
import { type PartnerNotice, usePartnerNotices } from './usePartnerNotices';
import { usePhone } from './usePhone';

type Copy<E extends Entity> = RecordOf<E> | null;

/** Hears of each record that sync changes after the first download. Null stands for absent. */
const usePulled = <E extends Entity>(
  entity: E,
  listener: (before: Copy<E>, after: Copy<E>, earlier: Ledger) => void,
): void => {
  const { onPulled } = usePhone();
  const hear = useEffectEvent(listener);

  useEffect(
    () =>
      onPulled(({ entity: changed, before, after, earlier }) => {
        if (changed === entity) {
          hear(before as Copy<E>, after as Copy<E>, earlier);
        }
      }),
    [entity, onPulled],
  );
};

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

const wordsOf = (
  { account, records }: State,
  kind: NoticeKind,
  wishId: string,
): Words => ({
  title: t(`wishes.notices.${kind}`, {
    name: account.user?.partnerName || t('common.partner'),
  }),
  body: findRecord(records.ledger.wishes, wishId)?.title ?? '',
});

/** Raises a notice for each wish or decision that sync brings, and drops one that is overtaken. */
export const useWishNews = (): void => {
  const { store } = usePhone();
  const { partnerId } = useAccount();
  const { keep, dismiss } = usePartnerNotices();
  const push = useMemo(
    () =>
      createLocalPush((kind, wishId) =>
        wordsOf(store.getState(), kind, wishId),
      ),
    [store],
  );

  useEffect(() => {
    if (partnerId) {
      push.registerToken();
    }
  }, [partnerId, push]);

  usePulled('wishes', (before, after) => {
    // The answer that brought the wish may have brought the link too, and nothing has rendered since.
    const state = store.getState();
    const { user } = state.account;
    const kind = user && noticeOf(user, before, after);
    if (kind && after) {
      const { id } = after;
      keep({ id, isWish: true, ...wordsOf(state, kind, id) });
      push.notifyPartner(user.id, kind, id);
    } else if (before && before.phase !== after?.phase) {
      dismiss(notice => notice.id === before.id);
    }
  });
};
