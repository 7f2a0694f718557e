import { joined } from '@components/reportWords';
import { byAmount } from '@domain/reports/costs';
import type { Spending } from '@domain/reports/spending';
import { useCategories } from '@hooks/useCategories';

const NAMED = 2;

/** Says what some money mostly went on: `Home · Utilities …` */
export const useCategoryNames = (): ((spending: Spending) => string) => {
  const { label } = useCategories();
  return ({ totalByCategory }) =>
    joined(
      ...byAmount(totalByCategory)
        .slice(0, NAMED)
        .map(([category]) => label(category)),
    ) + (totalByCategory.size > NAMED ? ' …' : '');
};
