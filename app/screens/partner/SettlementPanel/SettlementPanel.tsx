import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, Card, Stack, Text } from '@components';
import type { LifeEvent } from '@domain/entities/event';
import { costsByEvent } from '@domain/ledger/links';
import { balancesOf, settlementsOf } from '@domain/sharing/settlement';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';

import { Standings } from './Standings';

type SettlementPanelProps = { event: LifeEvent };

export const SettlementPanel = ({ event }: SettlementPanelProps): ReactNode => {
  const { t } = useTranslation();
  const { costs } = useLedger();
  const { save } = useRecordWriter();
  const { report } = useRecordActions();
  const settlements = settlementsOf(
    event,
    costsByEvent(costs).get(event.id) ?? [],
  );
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
        <Text variant="caption" tone="muted">
          {t(event.settled ? 'partner.settledHint' : 'partner.settleHint')}
        </Text>
        <Button
          icon={event.settled ? 'lock-open-outline' : 'lock-closed-outline'}
          label={t(event.settled ? 'partner.unsettle' : 'partner.settle')}
          onPress={handleToggle}
        />
      </Stack>
    </Card>
  );
};
