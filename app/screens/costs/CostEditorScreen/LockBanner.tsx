import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@components';
import { eventTitle } from '@components/eventKinds';
import type { LifeEvent } from '@domain/entities/event';

type LockBannerProps = {
  lock: 'settled' | 'forbidden';
  event: LifeEvent | undefined;
  ownerName?: string;
};

/** Why a cost cannot be changed, with the way to its event. */
export const LockBanner = ({
  lock,
  event,
  ownerName,
}: LockBannerProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon="lock-closed-outline"
      text={t(`costs.locked.${lock}`, {
        title: event && eventTitle(event),
        name: ownerName,
      })}
      action={
        event && {
          label: t('costs.openEvent'),
          onPress: () => navigation.navigate('EventDetail', { id: event.id }),
        }
      }
    />
  );
};
