import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@components';
import { useBilling } from '@hooks/useBilling';
import { PhotoField } from '@screens/photos/PhotoField';

import { type OnRead, type Status, useReceipt } from './useReceipt';

const READINGS: Status[] = ['read', 'noAmount', 'noDate', 'nothing'];
const WORTH_RETRYING: Status[] = ['offline', 'timeout', 'failed'];

type ReceiptFieldProps = {
  imagePath: string | null;
  currency: string;
  onRead: OnRead;
};

export const ReceiptField = ({
  imagePath,
  currency,
  onRead,
}: ReceiptFieldProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billing = useBilling();
  const { status, attach } = useReceipt(currency, onRead);
  const isReading = status === 'reading';
  const retry = {
    label: t('photos.tryAgain'),
    onPress: () => attach(imagePath),
  };

  const canPick = (): boolean => {
    const isActive = billing.isActive();
    if (!isActive) {
      navigation.navigate('Paywall');
    }
    return isActive;
  };

  return (
    <PhotoField
      path={imagePath}
      onChange={attach}
      label={t(isReading ? 'receipts.reading' : 'receipts.fromPhoto')}
      name={t('receipts.photo')}
      busy={isReading}
      canPick={canPick}
      notice={
        status &&
        !isReading && (
          <Banner
            isError={!READINGS.includes(status)}
            text={t(
              status === 'notAnImage' || status === 'tooLarge'
                ? `photos.${status}`
                : `receipts.status.${status}`,
            )}
            action={
              imagePath && WORTH_RETRYING.includes(status) ? retry : undefined
            }
          />
        )
      }
    />
  );
};
