import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RankedRow } from '@components/charts';
import { format } from '@config/format';
import { sumTotals, type Total } from '@domain/money/total';
import type { Query } from '@domain/reports/query';
import { useCategories } from '@hooks/useCategories';

type CategoryRowsProps = {
  /** Largest first. */
  rows: readonly (Total & { category: string; note?: string })[];
  /** Names the costs of all the rows. */
  query: Query;
  /** Replaces the link to a category's records. */
  onOpen?: (category: string) => void;
};

const MOST_ROWS = 12;

/** Categories ranked by their money. Those past a dozen fold into one row. */
export const CategoryRows = ({
  rows,
  query,
  onOpen,
}: CategoryRowsProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();

  const named = rows.length > MOST_ROWS ? rows.slice(0, MOST_ROWS - 1) : rows;
  const rest =
    named !== rows && sumTotals(rows.slice(named.length), rows[0].currency);
  const longest = Math.max(1, rows[0]?.amount ?? 0, rest ? rest.amount : 0);
  const showRecords = (title: string, only: Partial<Query>): void =>
    navigation.navigate('Records', { title, query: { ...query, ...only } });

  return (
    <>
      {named.map(({ category, note, ...total }) => (
        <RankedRow
          key={category}
          title={categories.label(category)}
          text={format.total(total)}
          share={total.amount / longest}
          color={categories.color(category)}
          note={note}
          onPress={() =>
            onOpen
              ? onOpen(category)
              : showRecords(categories.label(category), { category })
          }
        />
      ))}
      {rest && (
        <RankedRow
          title={t('insights.costs.rest')}
          text={format.total(rest)}
          share={rest.amount / longest}
          onPress={() =>
            showRecords(t('insights.costs.rest'), {
              exceptCategories: named.map(row => row.category),
            })
          }
        />
      )}
    </>
  );
};
