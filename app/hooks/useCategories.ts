import { useMemo } from 'react';

import i18next from 'i18next';
import { useSelector } from 'react-redux';
import { useUnistyles } from 'react-native-unistyles';

import type { IconName } from '@components';
import {
  BUILT_IN_CATEGORIES,
  type BuiltInCategory,
  categoriesOf,
  categoryNamed,
  isBuiltIn,
} from '@domain/costs/categories';
import type { State } from '@store/core';

/** By the word that a category's record holds. */
const ICONS = new Map<string, IconName>(
  Object.entries({
    groceries: 'basket-outline',
    'eating out': 'restaurant-outline',
    transport: 'train-outline',
    home: 'home-outline',
    utilities: 'flash-outline',
    shopping: 'bag-handle-outline',
    fun: 'ticket-outline',
    health: 'heart-outline',
    travel: 'airplane-outline',
    gifts: 'gift-outline',
    other: 'ellipsis-horizontal-outline',
  } satisfies Record<BuiltInCategory, IconName>),
);

/** Each function takes a category in any spelling, by its key, or by a name that it had. */
export type Categories = {
  /** The built-in ones, then the user's own, as they are stored on a cost. Hidden ones too. */
  all: string[];
  label: (category: string) => string;
  /** The built-in ones' names in the app's language, for a search. */
  shownAs: Record<string, string>;
  color: (category: string) => string;
  icon: (category: string) => IconName;
  isHidden: (category: string) => boolean;
};

/** A category's name, colour and icon, the same everywhere. */
export const useCategories = (): Categories => {
  const categories = useSelector(
    (state: State) => state.records.ledger.categories,
  );
  const preferences = useSelector(
    (state: State) => state.records.ledger.preferences,
  );
  const { series } = useUnistyles().theme;

  return useMemo(() => {
    const tables = { categories, preferences };
    return {
      // Lazy, since every row of costs uses this hook and few screens list them all.
      get all() {
        return categoriesOf(tables).map(({ name }) => name);
      },
      get shownAs() {
        return Object.fromEntries(
          BUILT_IN_CATEGORIES.map(key => [
            key,
            i18next.t(`common.categories.${key}`),
          ]),
        );
      },
      label: category => {
        const { key, name } = categoryNamed(tables, category);
        return isBuiltIn(key) ? i18next.t(`common.categories.${key}`) : name;
      },
      color: category =>
        series[categoryNamed(tables, category).color % series.length],
      icon: category =>
        ICONS.get(categoryNamed(tables, category).icon) ?? 'pricetag-outline',
      isHidden: category => categoryNamed(tables, category).hidden,
    };
  }, [categories, preferences, series]);
};
