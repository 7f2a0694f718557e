import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Screen } from '@components';
import { useAccount } from '@hooks/useAccount';

import { LinkedPartner } from './LinkedPartner';
import { Linking } from './Linking';

export const PartnerScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { partnerId } = useAccount();
  return (
    <Screen title={t('common.partner')}>
      {partnerId ? <LinkedPartner /> : <Linking />}
    </Screen>
  );
};
