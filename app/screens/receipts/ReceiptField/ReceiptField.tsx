import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@components';
import { useBilling } from '@hooks/useBilling';
import { PhotoField } from '@screens/photos/PhotoField';

import { ReadingNotices } from './ReadingNotices';
import { type Failure, type ReceiptForm, useReceipt } from './useReceipt';

const WORTH_RETRYING: Failure[] = ['offline', 'timeout', 'failed'];

export const ReceiptField = ({ form }: { form: ReceiptForm }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billing = useBilling();
  const { isReading, read, failure, attachAndRead, attach } = useReceipt(form);
  const { imagePath } = form;

  const canPick = (): boolean => {
    const isActive = billing.isActive();
    if (!isActive) {
      navigation.navigate('Paywall');
    }
    return isActive;
  };

  const notice = failure ? (
    <Banner
      isError
      text={t(
        failure === 'notAnImage' || failure === 'tooLarge'
          ? `photos.${failure}`
          : `receipts.status.${failure}`,
      )}
      action={
        imagePath && WORTH_RETRYING.includes(failure)
          ? {
              label: t('photos.tryAgain'),
              onPress: () => attachAndRead(imagePath),
            }
          : undefined
      }
    />
  ) : (
    read && <ReadingNotices read={read} form={form} />
  );

  return (
    <PhotoField
      path={imagePath}
      onChange={path => (path ? attachAndRead(path) : attach(null))}
      label={t(isReading ? 'receipts.reading' : 'receipts.fromPhoto')}
      name={t('receipts.photo')}
      busy={isReading}
      canPick={canPick}
      notice={notice}
      attach={{ label: t('receipts.attach'), onChange: attach }}
    />
  );
};
