import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Stack } from '@components';
import type { ReviewPeriod } from '@domain/review/periods';

type ReviewLinksProps = { period: ReviewPeriod };

/** The ways from a review to Patterns and Analyse. */
export const ReviewLinks = ({ period }: ReviewLinksProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack row gap={10}>
      <Stack grow>
        <Button
          icon="bulb-outline"
          label={t('review.patterns.title')}
          onPress={() => navigation.navigate('Patterns')}
        />
      </Stack>
      <Stack grow>
        <Button
          icon="sparkles-outline"
          label={t('review.analyse.title')}
          onPress={() => navigation.navigate('Analyse', { period })}
        />
      </Stack>
    </Stack>
  );
};
