import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@components';
import { joined } from '@components/reportWords';
import { format } from '@config/format';
import type { Wish } from '@domain/entities/wish';
import { isRejected } from '@domain/sharing/wishes';
import { usePeople } from '@hooks/usePeople';
import { useViewer } from '@hooks/useViewer';

type WishRowProps = { wish: Wish; showPhase?: boolean; flat?: boolean };

export const WishRow = ({
  wish,
  showPhase = false,
  flat,
}: WishRowProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useViewer();
  const { me, nameOf } = usePeople();
  const details = [
    showPhase && t(`wishes.phases.${wish.phase}`),
    wish.estCost !== null &&
      format.money(wish.estCost, wish.currency ?? currency),
    isRejected(wish) && t('wishes.rejected'),
    wish.ownerId !== me && t('wishes.by', { name: nameOf(wish.ownerId) }),
  ];

  return (
    <Row
      flat={flat}
      icon={flat ? undefined : 'star-outline'}
      title={wish.title}
      subtitle={joined(...details)}
      onPress={() => navigation.navigate('WishEditor', { id: wish.id })}
    />
  );
};
