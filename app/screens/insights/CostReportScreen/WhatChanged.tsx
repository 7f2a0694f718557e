import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Hint, Text } from '@components';
import {
  ChartCard,
  type DivergingBar,
  DivergingBars,
  type Mark,
} from '@components/charts';
import { joined, rangeName } from '@components/reportWords';
import { format } from '@config/format';
import type { DayRange } from '@domain/dates/days';
import type { Total } from '@domain/money/total';
import {
  type Baseline,
  changesOf,
  type Compared,
  type Comparison,
} from '@domain/reports/comparison';
import type { Conditions, Counting } from '@domain/reports/query';
import { useCategories } from '@hooks/useCategories';

type WhatChangedProps = {
  baseline: Baseline;
  comparison: Comparison;
  counting: Counting;
};

const MOST_BARS = 6;

/** The categories that rose and fell most, as bars to either side of zero. */
export const WhatChanged = ({
  baseline,
  comparison,
  counting,
}: WhatChangedProps): ReactNode => {
  const { t } = useTranslation();
  const categories = useCategories();

  const { named, rest, unknown } = changesOf(comparison, MOST_BARS);
  if (named.length === 0 && !rest) {
    return null;
  }
  const other = baseline === 'usual' ? null : comparison.earlier[0].range;

  const barOf = (
    key: string,
    title: string,
    { difference, approximate, now, was }: Compared,
    conditions: Conditions,
  ): DivergingBar => {
    const sideOf = (total: Total, range: DayRange | null): Mark => ({
      key: range?.from ?? baseline,
      title: joined(
        title,
        range ? rangeName(range) : t('insights.compare.usually'),
      ),
      text: format.total(total),
      query:
        range && total.amount !== 0
          ? { of: 'costs', ...counting, ...conditions, range }
          : undefined,
    });
    const size = format.signedMoney(difference, now.currency);
    return {
      key,
      title,
      text:
        difference === 0
          ? t('insights.change.none')
          : `${approximate ? '≈\u00a0' : ''}${size}`,
      value: difference,
      sides: [sideOf(now, comparison.range), sideOf(was, other)],
    };
  };
  const bars = named.map(({ category, ...change }) =>
    barOf(category, categories.label(category), change, { category }),
  );
  if (rest?.difference) {
    bars.push(
      barOf('', t('insights.costs.rest'), rest, {
        exceptCategories: [...named.map(row => row.category), ...unknown],
      }),
    );
  }

  return (
    <ChartCard
      title={t('insights.compare.changed')}
      hint={
        other
          ? t('insights.compare.against', { other: rangeName(other) })
          : t('insights.compare.againstUsual')
      }>
      {bars.length > 0 ? (
        <DivergingBars
          bars={bars}
          ends={{
            below: t('insights.compare.less'),
            above: t('insights.compare.more'),
          }}
        />
      ) : (
        <Text>{t('insights.change.none')}</Text>
      )}
      {unknown.length > 0 && (
        <Hint numberOfLines={3}>
          {t('insights.compare.unknown', {
            categories: joined(...unknown.map(categories.label)),
          })}
        </Hint>
      )}
    </ChartCard>
  );
};
