import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@components';
import { format } from '@config/format';
import { doubtAboutDate } from '@domain/receipts/doubt';
import { useBilling } from '@hooks/useBilling';
import { useViewer } from '@hooks/useViewer';
import { PhotoField } from '@screens/photos/PhotoField';

import {
  type Failure,
  type ReadFields,
  type ReceiptForm,
  useReceipt,
} from './useReceipt';

type ReadingNoticesProps = { read: ReadFields; form: ReceiptForm };

const outcomeOf = ({
  amount,
  date,
}: ReadFields): 'read' | 'noAmount' | 'noDate' | 'nothing' => {
  if (amount) {
    return date ? 'read' : 'noDate';
  }
  return date ? 'noAmount' : 'nothing';
};

/** What a reading missed, where the form differs from it, and whether its date is in doubt. */
const ReadingNotices = ({ read, form }: ReadingNoticesProps): ReactNode => {
  const { t } = useTranslation();
  const { today } = useViewer();
  const { amount, currency = form.currency, date } = read;
  const outcome = outcomeOf(read);
  const doubt = date && doubtAboutDate(date, { currency, today });
  const other = doubt && 'other' in doubt ? doubt.other : undefined;
  const hasOtherAmount =
    !!amount && (amount !== form.amount || currency !== form.currency);
  const hasOtherDate = !!date && ![date, other].includes(form.date);
  const differences = [
    hasOtherAmount && format.money(amount, currency),
    hasOtherDate && format.date(date),
  ].filter(Boolean);
  const isDoubted = doubt && date === form.date;

  return (
    <>
      {(outcome !== 'read' || (differences.length === 0 && !isDoubted)) && (
        <Banner text={t(`receipts.status.${outcome}`)} />
      )}
      {differences.length > 0 && (
        <Banner
          text={t('receipts.differs', { read: differences.join(' · ') })}
          action={{
            label: t('receipts.useRead'),
            onPress: () =>
              form.overwrite(hasOtherDate ? read : { amount, currency }),
          }}
        />
      )}
      {isDoubted && (
        <Banner
          icon="calendar-outline"
          text={t(`receipts.doubts.${doubt.reason}`, {
            date: format.date(date),
          })}
          action={
            other
              ? {
                  label: t('receipts.useDate', { date: format.date(other) }),
                  onPress: () => form.overwrite({ date: other }),
                }
              : undefined
          }
        />
      )}
    </>
  );
};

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
              label: t('common.tryAgain'),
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
