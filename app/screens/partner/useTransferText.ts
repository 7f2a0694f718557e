import { useTranslation } from 'react-i18next';

import type { Transfer } from '@domain/sharing/transfers';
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
