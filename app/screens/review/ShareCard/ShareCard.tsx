import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Stack, Text } from '@components';
import { periodName } from '@components/charts';
import type { Review } from '@domain/review/review';
import { useCategories } from '@hooks/useCategories';

import { factsOf } from './facts';
import { styles } from './styles';

type ShareCardProps = { review: Review; withAmounts: boolean; ref: Ref<View> };

export const ShareCard = ({
  review,
  withAmounts,
  ref,
}: ShareCardProps): ReactNode => {
  const { t } = useTranslation();
  const name = periodName(review.period);
  const { figures, lines } = factsOf(review, withAmounts, useCategories());

  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false}>
        <View testID="share-card" style={styles.card}>
          <View style={styles.sun} />
          <Stack gap={0}>
            <Text variant="label">{t('common.appName')}</Text>
            <Text variant="title">
              {review.isUnfinished ? t('review.soFar', { period: name }) : name}
            </Text>
          </Stack>
          {figures.length > 0 && (
            <Stack row wrap align="stretch" gap={10}>
              {figures.map(({ label, value }) => (
                <View key={label} style={styles.tile}>
                  <Text variant="title">{value}</Text>
                  <Text variant="label" tone="muted">
                    {label}
                  </Text>
                </View>
              ))}
            </Stack>
          )}
          {lines.map(({ label, value }) => (
            <Stack key={label} gap={0}>
              <Text variant="caption">{label}</Text>
              <Text variant="heading">{value}</Text>
            </Stack>
          ))}
        </View>
      </View>
    </View>
  );
};
