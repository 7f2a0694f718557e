import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { ListScreen, Row } from '@components';
import { format } from '@config/format';
import type { LifeEvent } from '@domain/entities/event';
import { eventTotal } from '@domain/reports/spending';
import { householdOn, householdsOf } from '@domain/sharing/household';
import { useAccount } from '@hooks/useAccount';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { NothingYet } from '../NothingYet';
import { useDebtText } from './useDebtText';

/** The couple's everyday costs, month by month, with what is still owed for each. */
export const HouseholdScreen = ({
  navigation,
}: ScreenProps<'Household'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const { partnerId, nameOf } = usePeople();
  const { debtTextOf } = useDebtText();
  const current = householdOn(ledger, useAccount(), viewer.today);

  const stateOf = (event: LifeEvent): string =>
    event.settled
      ? t('events.settled')
      : debtTextOf(event) || t('partner.noDebt');

  return (
    <ListScreen
      title={t('partner.household.title')}
      add={
        current && {
          label: t('costs.add'),
          onPress: () =>
            navigation.navigate('CostEditor', {
              draft: { eventId: current.id },
            }),
        }
      }
      items={householdsOf(ledger)}
      keyOf={event => event.id}
      renderItem={event => (
        <Row
          icon={event.settled ? 'lock-closed-outline' : 'home-outline'}
          title={format.month(event.startAt)}
          subtitle={stateOf(event)}
          value={format.total(
            eventTotal(ledger, viewer, event, { basis: 'total' }),
          )}
          onPress={() => navigation.navigate('EventDetail', { id: event.id })}
        />
      )}
      empty={
        <NothingYet
          icon="home-outline"
          title={t('partner.household.empty')}
          hint={
            partnerId
              ? t('partner.household.emptyHint', { name: nameOf(partnerId) })
              : t('partner.household.needsPartner')
          }
        />
      }
    />
  );
};
