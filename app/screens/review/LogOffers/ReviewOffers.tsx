import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, Section } from '@components';
import { periodName } from '@components/charts';
import {
  offeredReviews,
  reviewKey,
  type ReviewPeriod,
} from '@domain/review/periods';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { useDismissed } from './useDismissed';

/** Reviews of the month and the year just ended. */
export const ReviewOffers = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [dismissed, dismiss] = useDismissed();
  const reviews = offeredReviews(useLedger(), useViewer().today).filter(
    period => !dismissed.includes(reviewKey(period)),
  );

  const handleOpen = (period: ReviewPeriod): void => {
    navigation.navigate('Review', { period });
    dismiss(reviewKey(period));
  };

  if (reviews.length === 0) {
    return null;
  }
  return (
    <Section title={t('review.offers.reviews')}>
      {reviews.map(period => {
        const name = t('review.offers.review', { period: periodName(period) });
        return (
          <Row
            key={period.unit}
            icon={period.unit === 'year' ? 'trophy-outline' : 'book-outline'}
            title={name}
            subtitle={t(`review.offers.${period.unit}`)}
            trailing={
              <IconButton
                icon="close"
                tone="muted"
                label={t('review.offers.dismiss', { name })}
                onPress={() => dismiss(reviewKey(period))}
              />
            }
            onPress={() => handleOpen(period)}
          />
        );
      })}
    </Section>
  );
};
