import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import type { BarPart, LegendItem } from '@components/charts';
import { layersText } from '@components/reportWords';
import { format } from '@config/format';
import { byAmount } from '@domain/reports/costs';
import type { Spending } from '@domain/reports/spending';
import { useCategories } from '@hooks/useCategories';

const MOST_LAYERS = 8;
const NAMED_LAYERS = 4;

export type Layers = {
  legend: readonly LegendItem[];
  /** One for each item of the legend. */
  partsOf: (spending: Spending) => BarPart[];
  /** Its largest categories in words. */
  detailOf: (spending: Spending) => string;
};

/** How bars are stacked: by the largest categories of the whole, and then the rest as one. */
export const useLayers = (): ((whole: Spending) => Layers) => {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const categories = useCategories();

  return whole => {
    const all = byAmount(whole.totalByCategory)
      .map(([key]) => key)
      .filter(key => whole.byCategory.has(key));
    const hasRest = all.length > MOST_LAYERS;
    const named = hasRest ? all.slice(0, MOST_LAYERS - 1) : all;
    const legend = named.map(key => ({
      label: categories.label(key),
      color: categories.color(key),
    }));
    if (hasRest) {
      legend.push({ label: t('insights.costs.rest'), color: colors.muted });
    }
    return {
      legend,
      partsOf: ({ amount, byCategory }) => {
        const values = named.map(key => byCategory.get(key) ?? 0);
        const rest = values.reduce((left, value) => left - value, amount);
        return legend.map(({ color }, index) => ({
          color,
          value: values[index] ?? rest,
        }));
      },
      detailOf: ({ totalByCategory }) =>
        layersText(
          byAmount(totalByCategory)
            .slice(0, NAMED_LAYERS)
            .map(([key, total]) => [
              categories.label(key),
              format.total(total),
            ]),
        ),
    };
  };
};
