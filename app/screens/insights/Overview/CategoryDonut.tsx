import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Text } from '@components';
import { Donut, type Slice } from '@components/charts';
import { format } from '@config/format';
import { largestFirst } from '@domain/reports/costs';
import type { Conditions } from '@domain/reports/query';
import { spendingOf } from '@domain/reports/spending';
import { useCategories } from '@hooks/useCategories';
import type { Report } from '@hooks/useReport';

type CategoryDonutProps = { report: Report; query: Conditions };

const MOST_SLICES = 6;

/** The largest categories, and one slice for the rest. */
export const CategoryDonut = ({
  report: { ledger, viewer },
  query,
}: CategoryDonutProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const categories = useCategories();

  const whole = spendingOf(ledger, viewer, query);
  const keys = largestFirst(whole.byCategory).map(([key]) => key);
  const named =
    keys.length > MOST_SLICES ? keys.slice(0, MOST_SLICES - 1) : keys;
  const sliceOf = (
    title: string,
    color: string,
    conditions: Conditions,
  ): Slice => {
    const narrowed = { of: 'costs', ...query, ...conditions } as const;
    const spent = spendingOf(ledger, viewer, narrowed);
    return {
      key: JSON.stringify(conditions),
      title,
      color,
      value: spent.amount,
      text: format.total(spent),
      query: narrowed,
    };
  };
  const slices = named.map(category =>
    sliceOf(categories.label(category), categories.color(category), {
      category,
    }),
  );
  if (named.length < keys.length) {
    slices.push(
      sliceOf(t('insights.costs.rest'), colors.line, {
        exceptCategories: named,
      }),
    );
  }

  return (
    <>
      {slices.length > 0 && <Donut slices={slices} />}
      {whole.leftOut.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('insights.costs.notDrawn', {
            amount: format.moneys(whole.leftOut),
          })}
        </Text>
      )}
      {slices.length < 2 && whole.leftOut.length === 0 && (
        <Text variant="caption" tone="muted">
          {t(
            slices.length > 0
              ? 'insights.sparse.categories'
              : 'insights.empty.categories',
          )}
        </Text>
      )}
    </>
  );
};
