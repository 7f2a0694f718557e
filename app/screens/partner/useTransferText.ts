import { useTranslation } from 'react-i18next';

import type { Transfer } from '@domain/sharing/settlement';
import { usePeople } from '@hooks/usePeople';

/** Says who pays, or has paid, whom an amount that is already written out. */
export const useTransferText = (
  isSettled: boolean,
): ((transfer: Transfer, amount: string) => string) => {
  const { t } = useTranslation();
  const { me, nameOf } = usePeople();
  return ({ from, to }, amount) => {
    const way = from === me ? 'youPay' : to === me ? 'paysYou' : 'pays';
    return t(`partner.${isSettled ? 'paid' : 'toPay'}.${way}`, {
      from: nameOf(from),
      to: nameOf(to),
      amount,
    });
  };
};
