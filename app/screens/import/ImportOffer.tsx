import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components';

/** For a screen that is empty since nothing was logged yet. */
export const ImportOffer = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="plain"
      label={t('dataImport.offer')}
      onPress={() => navigation.navigate('Import')}
    />
  );
};
