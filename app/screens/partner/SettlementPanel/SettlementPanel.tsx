import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Card, Stack, Text } from '@components';
import { format } from '@config/format';
import type { LifeEvent } from '@domain/entities/event';
import { costsByEvent } from '@domain/ledger/links';
import { ownRates } from '@domain/rates/conversion';
import {
  balancesOf,
  nettedTransfers,
  settlementsOf,
} from '@domain/sharing/settlement';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';

import { useTransferText } from '../useTransferText';
import { ShareButton } from './ShareButton';
import { Standings } from './Standings';

type SettlementPanelProps = { event: LifeEvent };

export const SettlementPanel = ({ event }: SettlementPanelProps): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const transferText = useTransferText(false);
  const { save } = useRecordWriter();
  const { report } = useRecordActions();
  const costs = costsByEvent(ledger.costs).get(event.id) ?? [];
  const settlements = settlementsOf(event, costs);
  const netted =
    !event.settled &&
    nettedTransfers(event, costs, viewer.currency, ownRates(ledger.rates));
  if (settlements.length === 0 && !event.settled) {
    return null;
  }

  const handleToggle = async (): Promise<void> => {
    const options = event.settled ? {} : { balances: balancesOf(settlements) };
    report(
      await save('events', { ...event, settled: !event.settled }, options),
    );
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
        <Text variant="caption" tone="muted">
          {t(event.settled ? 'partner.settledHint' : 'partner.settleHint')}
        </Text>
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
