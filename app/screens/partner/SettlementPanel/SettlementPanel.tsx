import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Hint, Button, Card, Stack, Text } from '@components';
import { format } from '@config/format';
import { personKey } from '@domain/costs/people';
import type { LifeEvent } from '@domain/entities/event';
import { costsByEvent } from '@domain/ledger/links';
import { ownRates } from '@domain/rates/conversion';
import {
  balancesOf,
  nettedTransfers,
  type Settlement,
  settlementsOf,
} from '@domain/sharing/settlement';
import type { Transfer } from '@domain/sharing/transfers';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';
import { useRecordActions } from '@hooks/useRecordActions';
import { useViewer } from '@hooks/useViewer';

import { useTransferText } from '../useDebtText';
import { ShareButton } from './ShareButton';

const toneOf = (net: number): 'muted' | 'danger' | 'good' => {
  if (net === 0) {
    return 'muted';
  }
  return net < 0 ? 'danger' : 'good';
};

type StandingsProps = { settlement: Settlement; isSettled: boolean };

/** One currency's settlement: who pays whom, then what each paid and owes. */
const Standings = ({
  settlement: { currency, people, transfers },
  isSettled,
}: StandingsProps): ReactNode => {
  const { t } = useTranslation();
  const { nameOfPerson } = usePeople();
  const transferText = useTransferText(isSettled);

  const sentenceOf = (transfer: Transfer): string =>
    transferText(transfer, format.money(transfer.amount, currency));

  return (
    <Stack>
      <Text variant="strong">
        {transfers.map(sentenceOf).join('\n') ||
          t('partner.even', { currency })}
      </Text>
      {people.length > 1 &&
        people.map(({ paid, owed, net, ...person }) => (
          <Stack key={personKey(person)} row>
            <Stack grow gap={0}>
              <Text>{nameOfPerson(person)}</Text>
              <Hint>
                {t('partner.paidAndOwed', {
                  paid: format.money(paid, currency),
                  owed: format.money(owed, currency),
                })}
              </Hint>
            </Stack>
            <Text variant="strong" align="right" tone={toneOf(net)}>
              {format.signedMoney(net, currency)}
            </Text>
          </Stack>
        ))}
    </Stack>
  );
};

type SettlementPanelProps = { event: LifeEvent };

export const SettlementPanel = ({ event }: SettlementPanelProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const transferText = useTransferText(false);
  const { saveAll } = useRecordActions();
  const costs = costsByEvent(ledger.costs).get(event.id) ?? [];
  const settlements = settlementsOf(event, costs);
  const netted =
    !event.settled &&
    nettedTransfers(event, costs, viewer.currency, ownRates(ledger.rates));
  if (settlements.length === 0 && !event.settled) {
    return null;
  }

  const handleToggle = (): void => {
    const options = event.settled ? {} : { balances: balancesOf(settlements) };
    const draft = { ...event, settled: !event.settled };
    saveAll([{ entity: 'events', draft, options }]);
  };

  return (
    <Card>
      <Stack gap={12}>
        <Text variant="heading" role="heading">
          {t('partner.settlement')}
        </Text>
        {settlements.map(settlement => (
          <Standings
            key={settlement.currency}
            settlement={settlement}
            isSettled={event.settled}
          />
        ))}
        {netted && (
          <Card tone="group">
            <Text variant="label">
              {t('rates.netted.title', { currency: netted.currency })}
            </Text>
            <Text variant="strong">
              {netted.transfers
                .map(transfer =>
                  transferText(
                    transfer,
                    `≈ ${format.money(transfer.amount, netted.currency)}`,
                  ),
                )
                .join('\n') || t('rates.netted.even')}
            </Text>
          </Card>
        )}
        <Hint>
          {t(event.settled ? 'partner.settledHint' : 'partner.settleHint')}
        </Hint>
        <Button
          icon={event.settled ? 'lock-open-outline' : 'lock-closed-outline'}
          label={t(event.settled ? 'partner.unsettle' : 'partner.settle')}
          onPress={handleToggle}
        />
        {settlements.some(({ people }) => people.length > 1) && (
          <ShareButton
            event={event}
            settlements={settlements}
            netted={netted || null}
          />
        )}
      </Stack>
    </Card>
  );
};
