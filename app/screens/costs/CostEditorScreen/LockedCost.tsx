import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Figure, Group, Row, Screen, Text } from '@components';
import { eventTitle } from '@components/eventKinds';
import { format } from '@config/format';
import { payerOf } from '@domain/costs/people';
import { periodOf } from '@domain/costs/prorate';
import { countedAmount, sharesOf } from '@domain/costs/shares';
import type { Cost } from '@domain/entities/cost';
import type { LifeEvent } from '@domain/entities/event';
import { eventOf } from '@domain/ledger/links';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';

import { Photo } from '../../photos/Photo/Photo';
import { useConvertedText } from '../../rates/useConvertedText';
import { CostMenu } from '../CostMenu';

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

type LockedCostProps = { cost: Cost; lock: 'settled' | 'forbidden' };

/** A cost that can be read but not changed, and why. */
export const LockedCost = ({ cost, lock }: LockedCostProps): ReactNode => {
  const { t } = useTranslation();
  const categories = useCategories();
  const { nameOf, nameOfPerson } = usePeople();
  const event = eventOf(useLedger(), cost);
  const converted = useConvertedText(cost);
  const period = periodOf(cost);

  return (
    <Screen
      title={t(cost.refund ? 'costs.refund' : 'costs.one')}
      actions={<CostMenu cost={cost} />}>
      <LockBanner lock={lock} event={event} ownerName={nameOf(cost.ownerId)} />
      <Card tone="feature">
        <Figure>{format.money(countedAmount(cost), cost.currency)}</Figure>
        {!!converted && <Text variant="strong">{converted}</Text>}
        {!!cost.note && <Text selectable>{cost.note}</Text>}
      </Card>
      <Group>
        <Row
          flat
          title={t('costs.category')}
          value={categories.label(cost.category)}
        />
        <Row flat title={t('costs.date')} value={format.date(cost.date)} />
        <Row
          flat
          title={t(cost.refund ? 'costs.receiver' : 'costs.payer')}
          value={nameOfPerson(payerOf(cost))}
        />
        {sharesOf(cost, event).map((share, index) => (
          <Row
            key={index}
            flat
            title={t('costs.shareOf', { name: nameOfPerson(share) })}
            value={format.money(share.amount, cost.currency)}
          />
        ))}
        {period && (
          <Row flat title={t('costs.spread')} value={format.range(period)} />
        )}
      </Group>
      {!!cost.imagePath && (
        <Photo path={cost.imagePath} name={t('receipts.photo')} />
      )}
    </Screen>
  );
};
