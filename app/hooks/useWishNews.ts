import { useEffect, useMemo } from 'react';

import i18next from 'i18next';

import { findRecord } from '@domain/ledger/table';
import { type NoticeKind, noticeOf } from '@domain/sharing/wishNotices';
import { createLocalPush, type Words } from '@services/push';
import type { State } from '@store/core';

import { useAccount } from './useAccount';
import { usePartnerNotices } from './usePartnerNotices';
import { usePhone } from './usePhone';
import { usePulled } from './usePulled';

const wordsOf = (
  { account, records }: State,
  kind: NoticeKind,
  wishId: string,
): Words => ({
  title: i18next.t(`wishes.notices.${kind}`, {
    name: account.user?.partnerName || i18next.t('common.partner'),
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
