import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState, ListScreen, Row, SearchField } from '@components';
import { alphabetically } from '@domain/alphabet';
import { rankCategories } from '@domain/costs/suggest';
import { foldSearch } from '@domain/fold';
import { useCategories } from '@hooks/useCategories';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

const SEARCH_FROM = 16;

export const CategoriesScreen = ({
  navigation,
}: ScreenProps<'Categories'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const categories = useCategories();
  const [search, setSearch] = useState('');

  const all = useMemo(
    () =>
      rankCategories(ledger)
        .map(name => ({
          name,
          label: categories.label(name),
          isHidden: categories.isHidden(name),
        }))
        .sort(
          (a, b) =>
            Number(a.isHidden) - Number(b.isHidden) ||
            alphabetically(a.label, b.label),
        ),
    [ledger, categories],
  );
  const wanted = foldSearch(search.trim());

  return (
    <ListScreen
      title={t('categories.title')}
      add={{
        label: t('costs.newCategory'),
        onPress: () => navigation.navigate('CategoryEditor'),
      }}
      items={
        wanted
          ? all.filter(({ label }) => foldSearch(label).includes(wanted))
          : all
      }
      keyOf={({ name }) => name}
      renderItem={({ name, label, isHidden }) => (
        <Row
          chevron
          icon={categories.icon(name)}
          iconColor={categories.color(name)}
          title={label}
          subtitle={isHidden ? t('categories.hidden') : undefined}
          onPress={() => navigation.navigate('CategoryEditor', { name })}
        />
      )}
      header={
        (all.length > SEARCH_FROM || search !== '') && (
          <SearchField
            label={t('common.search')}
            value={search}
            onChange={setSearch}
          />
        )
      }
      empty={<EmptyState icon="search-outline" title={t('common.noMatches')} />}
    />
  );
};
