import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components';
import type { ScanTarget } from '@routes/types';

type ScanButtonProps = { target: ScanTarget };

export const ScanButton = ({ target }: ScanButtonProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon="barcode-outline"
      label={t('pantry.scan.title')}
      onPress={() => navigation.navigate('Scan', { target })}
    />
  );
};
