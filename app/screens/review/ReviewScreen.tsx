import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Screen } from '@components';
import { periodName } from '@components/charts';
import type { ScreenProps } from '@routes/types';

import { ReviewLinks } from './ReviewLinks';
import { Story } from './Story';

/** One period's review, as Log offers it. */
export const ReviewScreen = ({ route }: ScreenProps<'Review'>): ReactNode => {
  const { t } = useTranslation();
  const { period } = route.params;
  return (
    <Screen title={t('review.offers.review', { period: periodName(period) })}>
      <Story period={period} />
      <ReviewLinks period={period} />
    </Screen>
  );
};
