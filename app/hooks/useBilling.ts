import { useMemo } from 'react';

import { type Billing, createLocalBilling } from '@services/billing';

import { usePhone } from './usePhone';

/** The one place that chooses how subscriptions are sold. */
export const useBilling = (): Billing => {
  const phone = usePhone();

  return useMemo(() => {
    const state = () => phone.store.getState().account;
    return createLocalBilling({
      call: (method, path) => phone.call({ method, path }),
      refreshAccount: phone.sync,
      account: () => state().user,
      now: () => Date.now() + state().clockOffset,
    });
  }, [phone]);
};
