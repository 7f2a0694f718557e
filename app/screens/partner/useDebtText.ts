import { useTranslation } from 'react-i18next';

import { eventTitle } from '@components/eventKinds';
import { format } from '@config/format';
import type { LifeEvent } from '@domain/entities/event';
import type { Ledger } from '@domain/ledger/table';
import { debtsOf, unsettledEvents } from '@domain/sharing/settlement';
import { useLedger } from '@hooks/useLedger';

import { useTransferText } from './useTransferText';

type DebtText = {
  /** Who still pays whom for an event. Empty if nobody does. */
  debtTextOf: (event: LifeEvent, ledger?: Ledger) => string;
  /** Each unsettled shared event with its debts. Empty if there is none. */
  unsettledText: () => string;
};

export const useDebtText = (): DebtText => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const transferText = useTransferText(false);

  const debtTextOf = (event: LifeEvent, from = ledger): string =>
    debtsOf(from, event)
      .map(debt => transferText(debt, format.money(debt.amount, debt.currency)))
      .join(' ');

  const lineOf = (event: LifeEvent): string =>
    t('partner.unsettledEvent', {
      title: eventTitle(event),
      debts: debtTextOf(event) || t('partner.noDebt'),
    });

  return {
    debtTextOf,
    unsettledText: () => {
      const lines = unsettledEvents(ledger).map(lineOf);
      return lines.length > 0
        ? [t('partner.unsettled'), ...lines].join('\n')
        : '';
    },
  };
};
