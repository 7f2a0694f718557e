import { useEffect, useRef, useState } from 'react';

import { StackActions, useNavigation } from '@react-navigation/native';
import i18next from 'i18next';

import { useFeedback } from '@components';
import type { Wish } from '@domain/entities/wish';
import { noticeOf } from '@domain/wishes/notices';
import { useAccount } from '@hooks/useAccount';
import { usePhone } from '@hooks/usePhone';
import { usePulled } from '@hooks/usePulled';
import { notifications } from '@libs/notifications';
import { createLocalPush } from '@services/push';

const openWish = (id: string) => StackActions.push('WishEditor', { id });

/** Tells of the partner's wishes and approvals as sync brings them, and opens the wish on a press. */
export const WishNotices = (): null => {
  const navigation = useNavigation();
  const { store } = usePhone();
  const { partnerId } = useAccount();
  const { notify } = useFeedback();
  const words = useRef({ title: '', body: '' });
  const [push] = useState(() => createLocalPush(() => words.current));

  useEffect(
    () =>
      notifications.onPress('wishId', id => navigation.dispatch(openWish(id))),
    [navigation],
  );
  useEffect(() => {
    if (partnerId) {
      push.registerToken();
    }
  }, [partnerId, push]);

  usePulled('wishes', (before: Wish | null, after: Wish | null) => {
    // The answer that brought the wish may have brought the link too, and nothing has rendered since.
    const user = store.getState().account.user;
    const kind = user && noticeOf(user, before, after);
    if (kind && after) {
      const name = user.partnerName || i18next.t('common.partner');
      words.current = {
        title: i18next.t(`wishes.notices.${kind}`, { name }),
        body: after.title,
      };
      push.notifyPartner(user.id, kind, after.id);
      notify(`${words.current.title}: ${after.title}`, {
        label: i18next.t('wishes.open'),
        onPress: () => navigation.dispatch(openWish(after.id)),
      });
    }
  });

  return null;
};
