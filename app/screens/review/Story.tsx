import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Below, Button } from '@components';
import { periodName } from '@components/charts';
import type { ReviewPeriod } from '@domain/review/periods';

import { NothingYet } from '../NothingYet';
import { RangeRateOffer } from '../rates/RateOffer';
import { AchievementCards } from './AchievementCards';
import { EventCards } from './EventCards';
import { SpendingCards } from './SpendingCards';
import { PictureCard } from './Sun/PictureCard';
import { useReview } from './useReview';

type StoryProps = { period: ReviewPeriod };

/** A period's review, card by card. */
export const Story = ({ period }: StoryProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const review = useReview(period);
  const { spending, events, range } = review;

  if (review.isEmpty) {
    return (
      <NothingYet
        icon="book-outline"
        title={t('review.empty')}
        hint={t('review.emptyHint', { period: periodName(period) })}>
        <Button
          label={t('insights.add.cost')}
          onPress={() => navigation.navigate('CostEditor')}
        />
        <Button
          label={t('insights.add.event')}
          onPress={() => navigation.navigate('EventEditor')}
        />
      </NothingYet>
    );
  }
  return (
    <>
      <PictureCard review={review} />
      <Below>
        <RangeRateOffer range={range} />
        {spending && <SpendingCards review={review} spending={spending} />}
        {events && <EventCards events={events} range={range} />}
        <AchievementCards review={review} />
      </Below>
    </>
  );
};
