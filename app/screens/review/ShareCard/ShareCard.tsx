import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Hint, Stack, Text } from '@components';
import { periodName } from '@components/charts';
import type { Review } from '@domain/review/review';
import { useCategories } from '@hooks/useCategories';

import { Sun } from '../Sun/Sun';
import { SunKey } from '../Sun/SunKey';
import { usePicture } from '../useReview';
import { factsOf } from './facts';
import { styles } from './styles';

type ShareCardProps = { review: Review; withAmounts: boolean; ref: Ref<View> };

export const ShareCard = ({
  review,
  withAmounts,
  ref,
}: ShareCardProps): ReactNode => {
  const { t } = useTranslation();
  const picture = usePicture(review);
  const { figures, lines } = factsOf(
    review,
    picture,
    withAmounts,
    useCategories(),
  );
  const name = periodName(review.period);

  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false}>
        <View testID="share-card" style={styles.card}>
          <Stack row wrap gap={2} justify="space-between">
            <Text variant="strong">
              {review.isUnfinished ? t('review.soFar', { period: name }) : name}
            </Text>
            <Text variant="label" tone="accentText">
              {t('common.appName')}
            </Text>
          </Stack>
          <Sun review={review} picture={picture} />
          <SunKey picture={picture} />
          {figures.length > 0 && (
            <View style={styles.figures}>
              {figures.map(({ label, value }) => (
                <Stack key={label} grow gap={0}>
                  <Text variant="heading" align="center">
                    {value}
                  </Text>
                  <Text variant="caption" align="center">
                    {label}
                  </Text>
                </Stack>
              ))}
            </View>
          )}
          <Stack gap={4}>
            {lines.map(({ label, value }) => (
              <Stack key={label} row align="flex-start">
                <Hint style={styles.label}>{label}</Hint>
                <Stack grow>
                  <Text variant="label">{value}</Text>
                </Stack>
              </Stack>
            ))}
          </Stack>
        </View>
      </View>
    </View>
  );
};
