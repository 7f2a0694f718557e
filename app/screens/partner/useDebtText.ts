import { useTranslation } from 'react-i18next';

import { eventTitle } from '@components/eventKinds';
import { format } from '@config/format';
import type { LifeEvent } from '@domain/entities/event';
import type { Ledger } from '@domain/ledger/table';
import { debtsOf, unsettledEvents } from '@domain/sharing/settlement';
import type { Transfer } from '@domain/sharing/transfers';
import { useLedger } from '@hooks/useLedger';
import { usePeople } from '@hooks/usePeople';

/** Says who pays, or has paid, whom an amount that is already written out. */
export const useTransferText = (
  isSettled: boolean,
): ((transfer: Transfer, amount: string) => string) => {
  const { t } = useTranslation();
  const { me, nameOfPerson } = usePeople();
  return ({ from, to }, amount) => {
    const way =
      from.userId === me ? 'youPay' : to.userId === me ? 'paysYou' : 'pays';
    return t(`partner.${isSettled ? 'paid' : 'toPay'}.${way}`, {
      from: nameOfPerson(from),
      to: nameOfPerson(to),
      amount,
    });
  };
};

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
        ? [t('partner.unsettled'), ...lines].join('\n• ')
        : '';
    },
  };
};
