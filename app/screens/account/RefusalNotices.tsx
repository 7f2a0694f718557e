import { type ReactNode, useEffect, useRef } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, useFeedback } from '@components';
import { useCategories } from '@hooks/useCategories';
import { type Rejection, useRejections } from '@hooks/useSyncState';

import { describeEdit, reasonOf } from './describeEdit';

type Notice = { text: string; action: { label: string; onPress: () => void } };

const useNoticeOf = (): ((rejection: Rejection) => Notice) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();
  return rejection => ({
    text: t('common.refused', {
      name: describeEdit(rejection, categories).title,
      reason: reasonOf(rejection),
    }),
    action: {
      label: t('account.sync.review'),
      onPress: () => navigation.navigate('SyncState'),
    },
  });
};

/** Says that the server has refused an edit, on whichever page is open when it does. */
export const RefusalSnackbar = (): null => {
  const { t } = useTranslation();
  const rejections = useRejections();
  const noticeOf = useNoticeOf();
  const { notify } = useFeedback();
  const known = useRef(rejections);

  useEffect(() => {
    const fresh = rejections.find(
      ({ key }) => !known.current.some(other => other.key === key),
    );
    known.current = rejections;
    if (fresh) {
      const { text, action } = noticeOf(fresh);
      notify(text, { ...action, label: t('common.show') });
    }
  });
  return null;
};

/** The refused edits of an event and its costs, until they are reopened or discarded. */
export const EventRefusals = ({ eventId }: { eventId: string }): ReactNode => {
  const noticeOf = useNoticeOf();
  return useRejections()
    .filter(({ change, removed }) => {
      const record = change.record ?? removed ?? change;
      return ('eventId' in record ? record.eventId : record.id) === eventId;
    })
    .map(rejection => (
      <Banner key={rejection.key} isError {...noticeOf(rejection)} />
    ));
};
