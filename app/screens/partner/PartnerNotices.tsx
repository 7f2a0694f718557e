import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Group, IconButton, Row } from '@components';
import { useOpenOnPress } from '@hooks/useOpenOnPress';
import { usePartnerNews, useWishNews } from '@hooks/usePartnerNews';
import { usePartnerNotices } from '@hooks/usePartnerNotices';
import { usePeople } from '@hooks/usePeople';

import { useDebtText } from './useDebtText';

/** Listens, wherever the user is, for the partner's wishes and decisions, and for what they have taken away. */
export const PartnerNews = (): null => {
  const { t } = useTranslation();
  const { nameOf } = usePeople();
  const { debtTextOf } = useDebtText();

  useWishNews();
  useOpenOnPress('wishId');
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
  const navigation = useNavigation();
  const { notices, dismiss } = usePartnerNotices();
  const ofWishes = notices.filter(notice => notice.isWish);
  const others = notices.filter(notice => !notice.isWish);
  const dismissalOf = (id: string): { label: string; onPress: () => void } => ({
    label: t('partner.notices.dismiss'),
    onPress: () => dismiss(notice => notice.id === id),
  });

  return (
    <>
      {others.map(({ id, title, body }) => (
        <Banner
          key={id}
          icon="people-outline"
          text={`${title} ${body}`}
          action={dismissalOf(id)}
        />
      ))}
      {ofWishes.length > 0 && (
        <Group>
          {ofWishes.map(({ id, title, body }) => (
            <Row
              key={id}
              flat
              icon="star-outline"
              title={body}
              subtitle={title}
              trailing={<IconButton icon="close" {...dismissalOf(id)} />}
              onPress={() => navigation.navigate('WishEditor', { id })}
            />
          ))}
        </Group>
      )}
    </>
  );
};
