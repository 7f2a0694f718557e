import { useTranslation } from 'react-i18next';

import { useAccount } from './useAccount';

type People = {
  me: string;
  partnerId: string | null;
  /** Null is someone without an account. */
  nameOf: (userId: string | null) => string;
};

/** The names of those who pay and share costs. */
export const usePeople = (): People => {
  const { t } = useTranslation();
  const { id, partnerId, partnerName } = useAccount();
  return {
    me: id,
    partnerId,
    nameOf: userId => {
      if (userId === null) {
        return t('common.others');
      }
      if (userId === id) {
        return t('common.you');
      }
      return userId === partnerId
        ? partnerName || t('common.partner')
        : t('partner.former');
    },
  };
};
