import { useEffect, useMemo } from 'react';

import i18next from 'i18next';

import { findRecord } from '@domain/ledger/table';
import { type NoticeKind, noticeOf } from '@domain/wishes/notices';
import { createLocalPush, type Words } from '@services/push';
import type { State } from '@store/core';

import { useAccount } from './useAccount';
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

/** Raises a notification for each wish or approval that sync brings, and tells the listener. */
export const useWishNews = (
  listener: (wishId: string, words: Words) => void,
): void => {
  const { store } = usePhone();
  const { partnerId } = useAccount();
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
      push.notifyPartner(user.id, kind, after.id);
      listener(after.id, wordsOf(state, kind, after.id));
    }
  });
};
