import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Card, Group, Row, Screen, Text } from '@components';
import { format } from '@config/format';
import type { Wish } from '@domain/entities/wish';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';
import { useViewer } from '@hooks/useViewer';

import { linkName, linkOfRef } from '../../links/links';
import { Decision } from '../Decision';

type PartnersWishProps = { wish: Wish };

/** The partner's wish can be read and decided on, but not edited. */
export const PartnersWish = ({ wish }: PartnersWishProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { currency } = useViewer();
  const { nameOf } = usePeople();
  const facts = [
    [t('wishes.phase'), t(`wishes.phases.${wish.phase}`)],
    [
      t('wishes.estimate'),
      wish.estCost === null
        ? ''
        : format.money(wish.estCost, wish.currency ?? currency),
    ],
    [t('wishes.source'), linkName(ledger, linkOfRef(wish.sourceRef))],
    [t('wishes.destination'), linkName(ledger, linkOfRef(wish.destRef))],
  ];

  return (
    <Screen title={t('wishes.one')}>
      <Card tone="feature">
        <Text variant="label">
          {t('wishes.by', { name: nameOf(wish.ownerId) })}
        </Text>
        <Text variant="heading">{wish.title}</Text>
        {!!wish.note && <Text selectable>{wish.note}</Text>}
      </Card>
      <Decision wish={wish} />
      <Group>
        {facts.map(
          ([title = '', value]) =>
            !!value && <Row key={title} flat title={title} value={value} />,
        )}
      </Group>
    </Screen>
  );
};
