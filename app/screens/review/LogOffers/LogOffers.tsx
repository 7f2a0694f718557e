import { type ReactNode, useCallback, useRef } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  Row,
  Section,
  Stack,
  useFeedback,
} from '@components';
import { periodName } from '@components/charts';
import { format } from '@config/format';
import { type Charge, dueCharges, nextPayment } from '@domain/patterns/charges';
import {
  keyOf,
  offeredReviews,
  type ReviewPeriod,
} from '@domain/review/periods';
import { useCategories } from '@hooks/useCategories';
import { useDeviceStorage, useDeviceValue } from '@hooks/useDeviceStorage';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { useRecords } from '@hooks/useRecords';
import { useViewer } from '@hooks/useViewer';
import { tap } from '@libs/haptics';

import { costName } from '../patternWords';
import { useLater } from '../useLater';

const DISMISSED = 'review.dismissed';
const MOST_REMEMBERED = 50;
/** Long enough for a start or a save to have been drawn. */
const DELAY_MS = 300;

/** A payment is named by the one before it, which holds none of the user's text. */
const offerKey = ({ latest }: Charge): string => latest.id;

/** Reviews of the period just ended, and repeating charges that are due. */
export const LogOffers = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const viewer = useViewer();
  const categories = useCategories();
  const records = useRecords();
  const { report, remove } = useRecordActions();
  const { notify } = useFeedback();
  const storage = useDeviceStorage();
  const dismissed = useDeviceValue<string[]>(DISMISSED) ?? [];
  const { costs } = ledger;
  const due = useLater(
    useCallback(() => dueCharges(costs, viewer), [costs, viewer]),
    DELAY_MS,
  );
  // A charge stays on show until the next search, and a second tap must not log it again.
  const logged = useRef(new WeakSet<Charge>());

  const reviews = offeredReviews(ledger, viewer.today).filter(
    period => !dismissed.includes(keyOf(period)),
  );
  const charges = (due ?? []).filter(
    charge => !dismissed.includes(offerKey(charge)),
  );

  const handleDismiss = (key: string): void => {
    storage.set(DISMISSED, [...dismissed, key].slice(-MOST_REMEMBERED));
  };

  const handleOpen = (period: ReviewPeriod): void => {
    navigation.navigate('Review', { period });
    handleDismiss(keyOf(period));
  };

  const handleLog = async (charge: Charge, name: string): Promise<void> => {
    if (logged.current.has(charge)) {
      return;
    }
    logged.current.add(charge);
    const result = await records.save('costs', nextPayment(charge));
    if (report(result) && result.ok) {
      tap();
      notify(t('review.offers.logged', { name }), {
        label: t('common.undo'),
        onPress: () => remove('costs', result.record),
      });
    } else {
      logged.current.delete(charge);
    }
  };

  const dismissal = (key: string, name: string): ReactNode => (
    <IconButton
      icon="close"
      tone="muted"
      label={t('review.offers.dismiss', { name })}
      onPress={() => handleDismiss(key)}
    />
  );

  if (reviews.length + charges.length === 0) {
    return null;
  }
  return (
    <Section title={t('review.offers.title')}>
      {reviews.map(period => {
        const title = t('review.offers.review', { period: periodName(period) });
        return (
          <Row
            key={period.unit}
            icon={period.unit === 'year' ? 'trophy-outline' : 'book-outline'}
            title={title}
            subtitle={t(`review.offers.${period.unit}`)}
            trailing={dismissal(keyOf(period), title)}
            onPress={() => handleOpen(period)}
          />
        );
      })}
      {charges.map(charge => {
        const name = costName(charge.latest, categories);
        return (
          <Row
            key={charge.key}
            title={name}
            subtitle={t('review.offers.due', {
              amount: format.money(charge.amount, charge.latest.currency),
              date: format.monthDay(charge.dueOn),
            })}
            trailing={
              <Stack row gap={0}>
                <Button
                  kind="accent"
                  label={t('review.offers.log')}
                  accessibilityLabel={t('review.offers.logNamed', { name })}
                  onPress={() => handleLog(charge, name)}
                />
                {dismissal(offerKey(charge), name)}
              </Stack>
            }
          />
        );
      })}
    </Section>
  );
};
