import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Hint } from '@components';
import { Donut, type Slice } from '@components/charts';
import { format } from '@config/format';
import { sumTotals } from '@domain/money/total';
import type { CostSummary, RankedCategory } from '@domain/reports/costs';
import type { Conditions } from '@domain/reports/query';
import { useCategories } from '@hooks/useCategories';
import type { Report } from '@hooks/useReport';

type CategoryDonutProps = { report: Report; summary: CostSummary };

const MOST_SLICES = 6;

/** The largest categories, and one slice for the rest. */
export const CategoryDonut = ({
  report: { counting },
  summary: { spent: whole, range, categories: ranked },
}: CategoryDonutProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const categories = useCategories();

  const drawn = ranked.filter(({ amount }) => amount > 0);
  const named =
    drawn.length > MOST_SLICES ? drawn.slice(0, MOST_SLICES - 1) : drawn;
  const sliceOf = (
    title: string,
    color: string,
    rows: RankedCategory[],
    conditions: Conditions,
  ): Slice => {
    const spent = sumTotals(rows, whole.currency);
    return {
      key: JSON.stringify(conditions),
      title,
      color,
      value: spent.amount,
      share:
        rows[0].share === null
          ? null
          : rows.reduce((sum, { share }) => sum + (share ?? 0), 0),
      text: format.total(spent),
      query: { of: 'costs', ...counting, range, ...conditions },
    };
  };
  const slices = named.map(row => {
    const { category } = row;
    return sliceOf(
      categories.label(category),
      categories.color(category),
      [row],
      { category },
    );
  });
  if (named.length < drawn.length) {
    slices.push(
      sliceOf(
        t('insights.costs.rest'),
        colors.line,
        ranked.slice(named.length),
        {
          exceptCategories: named.map(({ category }) => category),
        },
      ),
    );
  }

  return (
    <>
      {slices.length > 0 && <Donut slices={slices} />}
      {whole.leftOut.length > 0 && (
        <Hint>
          {t('insights.costs.notDrawn', {
            amount: format.moneys(whole.leftOut),
          })}
        </Hint>
      )}
      {slices.length < 2 && whole.leftOut.length === 0 && (
        <Hint>
          {t(
            slices.length > 0
              ? 'insights.sparse.categories'
              : 'insights.empty.categories',
          )}
        </Hint>
      )}
    </>
  );
};
