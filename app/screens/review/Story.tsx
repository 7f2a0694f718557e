import { memo, type ReactNode, useDeferredValue } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@components';
import { periodName } from '@components/charts';
import type { ReviewPeriod } from '@domain/review/periods';
import type { Review } from '@domain/review/review';

import { RangeRateOffer } from '../rates/RateOffer';
import { EventCards } from './EventCards';
import { AchievementCards } from './AchievementCards';
import { PictureCard } from './Sun/PictureCard';
import { SpendingCards } from './SpendingCards';
import { useReview } from './useReview';

type StoryProps = { period: ReviewPeriod };

const Cards = memo(({ review }: { review: Review }): ReactNode => {
  const { spending, events, range } = review;
  return (
    <>
      <RangeRateOffer range={range} />
      {spending && <SpendingCards review={review} spending={spending} />}
      {events && <EventCards events={events} range={range} />}
      <AchievementCards review={review} />
    </>
  );
});

/** A period's review, card by card. */
export const Story = ({ period }: StoryProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const review = useReview(period);
  // The picture fills the screen, so it is drawn first.
  const told = useDeferredValue<Review | null>(review, null);

  if (review.isEmpty) {
    return (
      <EmptyState
        icon="book-outline"
        title={t('review.empty')}
        hint={t('review.emptyHint', { period: periodName(period) })}>
        <Button
          label={t('review.addCost')}
          onPress={() => navigation.navigate('CostEditor')}
        />
        <Button
          label={t('review.addEvent')}
          onPress={() => navigation.navigate('EventEditor')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <PictureCard review={review} />
      {told && <Cards review={told} />}
    </>
  );
};
