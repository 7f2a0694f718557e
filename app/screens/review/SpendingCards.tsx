import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, Stack, Text } from '@components';
import { format } from '@config/format';
import { hasMoney, inPaidCurrency } from '@domain/money/total';
import type { Review } from '@domain/review/review';
import type { SpendingStory } from '@domain/review/spending';
import { useCategories } from '@hooks/useCategories';

import { StoryCard } from './StoryCard';
import { causeText, comparisonText, countedTotalText } from './storyWords';

type SpendingCardsProps = { review: Review; spending: SpendingStory };

export const SpendingCards = ({
  review,
  spending,
}: SpendingCardsProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();
  const { spent, previous, largest, movers } = spending;
  const { currency, totalByCategory } = spent;
  const { leftOut } = inPaidCurrency(spent);
  const rows =
    movers.length > 0
      ? movers.map(row => ({
          category: row.category,
          value: `${row.change.approximate ? '≈\u00a0' : ''}${format.signedMoney(row.change.difference, currency)}`,
          note: hasMoney(row)
            ? t('insights.events.inAll', { amount: format.total(row) })
            : t('review.spending.nothing'),
        }))
      : largest.map(row => ({
          category: row.category,
          value: format.total(row),
          note: row.share === null ? undefined : format.percent(row.share),
        }));

  const handleOpen = (category?: string): void => {
    // A category that fell to nothing has records only in the period before.
    const range =
      category && previous && !totalByCategory.has(category)
        ? previous.range
        : review.range;
    navigation.navigate('Records', {
      title: category ? categories.label(category) : t('review.spending.title'),
      query: { of: 'costs', range, currency, category },
    });
  };

  return (
    <>
      <StoryCard
        tone="feature"
        icon="wallet-outline"
        title={t(`review.spending.${review.isUnfinished ? 'soFar' : 'title'}`)}
        figure={countedTotalText(spent)}
        sentence={comparisonText(review, spending)}
        onPress={() => handleOpen()}>
        {leftOut.length > 0 && (
          <Text variant="caption">
            {t('review.spending.spentAlso', {
              amounts: format.moneys(leftOut),
            })}
          </Text>
        )}
        {spent.isShared && (
          <Text variant="caption">{t('review.spending.myShare')}</Text>
        )}
      </StoryCard>
      <StoryCard
        icon={movers.length > 0 ? 'swap-vertical-outline' : 'pie-chart-outline'}
        title={t(`review.spending.${movers.length > 0 ? 'moved' : 'where'}`)}
        sentence={causeText(spending, categories)}>
        <Stack gap={0}>
          {rows.map(({ category, value, note }) => (
            <Row
              key={category}
              flat
              icon={categories.icon(category)}
              iconColor={categories.color(category)}
              title={categories.label(category)}
              subtitle={note}
              value={value}
              onPress={() => handleOpen(category)}
            />
          ))}
        </Stack>
      </StoryCard>
    </>
  );
};
