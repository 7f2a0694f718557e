import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner } from '@components';
import { format } from '@config/format';
import { doubtAboutDate } from '@domain/receipts/doubt';
import { useViewer } from '@hooks/useViewer';

import type { ReadFields, ReceiptForm } from './useReceipt';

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
export const ReadingNotices = ({
  read,
  form,
}: ReadingNoticesProps): ReactNode => {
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
