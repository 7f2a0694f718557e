import { useTranslation } from 'react-i18next';

import type { Person } from '@domain/costs/people';

import { useAccount } from './useAccount';

type People = {
  me: string;
  partnerId: string | null;
  /** Null is someone without an account. */
  nameOf: (userId: string | null) => string;
  nameOfPerson: (person: Person) => string;
};

/** The names of those who pay and share costs. */
export const usePeople = (): People => {
  const { t } = useTranslation();
  const { id, partnerId, partnerName } = useAccount();
  const nameOf = (userId: string | null): string => {
    if (userId === null) {
      return t('common.others');
    }
    if (userId === id) {
      return t('common.you');
    }
    return userId === partnerId
      ? partnerName || t('common.partner')
      : t('partner.former');
  };
  return {
    me: id,
    partnerId,
    nameOf,
    nameOfPerson: ({ userId, name }) => name || nameOf(userId),
  };
};
