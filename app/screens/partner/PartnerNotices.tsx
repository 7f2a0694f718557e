import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@components';
import { usePartnerNews, usePartnerNotices } from '@hooks/usePartnerNews';
import { usePeople } from '@hooks/usePeople';

import { useDebtText } from './useDebtText';

/** Listens, wherever the user is, for what the partner has taken away. */
export const PartnerNews = (): null => {
  const { t } = useTranslation();
  const { nameOf } = usePeople();
  const { debtTextOf } = useDebtText();

  usePartnerNews({
    unlinked: name => ({
      title: t('partner.notices.unlinked', {
        name: name || t('common.partner'),
      }),
      body: t('partner.notices.kept'),
    }),
    withdrawn: (event, earlier) => {
      const debts = debtTextOf(event, earlier);
      return {
        title: t('partner.notices.withdrawn', {
          name: nameOf(event.ownerId),
          title: event.title,
        }),
        body: debts
          ? t('partner.notices.wasOpen', { debts })
          : t('partner.notices.ownCosts'),
      };
    },
  });
  return null;
};

/** Those notices, until each is dismissed. */
export const PartnerNotices = (): ReactNode => {
  const { t } = useTranslation();
  const { notices, dismiss } = usePartnerNotices();
  return notices.map(({ id, title, body }) => (
    <Banner
      key={id}
      icon="people-outline"
      text={`${title} ${body}`}
      action={{
        label: t('partner.notices.dismiss'),
        onPress: () => dismiss(id),
      }}
    />
  ));
};
