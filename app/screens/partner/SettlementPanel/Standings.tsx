import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Stack, Text } from '@components';
import { format } from '@config/format';
import { personKey } from '@domain/costs/people';
import type { Settlement } from '@domain/sharing/settlement';
import type { Transfer } from '@domain/sharing/transfers';
import { usePeople } from '@hooks/usePeople';

import { useTransferText } from '../useTransferText';

const toneOf = (net: number): 'muted' | 'danger' | 'good' => {
  if (net === 0) {
    return 'muted';
  }
  return net < 0 ? 'danger' : 'good';
};

type StandingsProps = { settlement: Settlement; isSettled: boolean };

/** One currency's settlement: who pays whom, then what each paid and owes. */
export const Standings = ({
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
              <Text variant="caption" tone="muted">
                {t('partner.paidAndOwed', {
                  paid: format.money(paid, currency),
                  owed: format.money(owed, currency),
                })}
              </Text>
            </Stack>
            <Text variant="strong" align="right" tone={toneOf(net)}>
              {format.signedMoney(net, currency)}
            </Text>
          </Stack>
        ))}
    </Stack>
  );
};
