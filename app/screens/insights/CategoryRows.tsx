import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { RankedRow } from '@components/charts';
import { format } from '@config/format';
import { sumTotals, type Total } from '@domain/money/total';
import type { Query } from '@domain/reports/query';
import { useCategories } from '@hooks/useCategories';

import { Ranking } from './Ranking';

type CategoryRowsProps = {
  /** Largest first. */
  rows: readonly (Total & { category: string; note?: string })[];
  /** Names the costs of all the rows. */
  query: Query;
  /** Replaces the link to a category's records. */
  onOpen?: (category: string) => void;
};

/** Categories ranked by their money. */
export const CategoryRows = ({
  rows,
  query,
  onOpen,
}: CategoryRowsProps): ReactNode => {
  const navigation = useNavigation();
  const categories = useCategories();

  return (
    <Ranking
      items={rows}
      sumOf={rest => format.total(sumTotals(rest, rest[0].currency))}
      renderItem={({ category, note, ...total }) => (
        <RankedRow
          key={category}
          title={categories.label(category)}
          text={format.total(total)}
          share={total.amount / Math.max(1, rows[0].amount)}
          color={categories.color(category)}
          note={note}
          onPress={() =>
            onOpen
              ? onOpen(category)
              : navigation.navigate('Records', {
                  title: categories.label(category),
                  query: { ...query, category },
                })
          }
        />
      )}
    />
  );
};
