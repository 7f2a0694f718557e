import { useMemo } from 'react';

import { t } from 'i18next';
import { useUnistyles } from 'react-native-unistyles';
import { useSelector } from 'react-redux';

import type { IconName, Option } from '@components';
import { CATEGORY_ICONS } from '@components/categoryIcons';
import {
  BUILT_IN_CATEGORIES,
  type BuiltInCategory,
  categoriesOf,
  categoryKey,
  categoryNamed,
  isBuiltIn,
} from '@domain/costs/categories';
import type { State } from '@store/core';

const ICONS = new Map<string, IconName>(Object.entries(CATEGORY_ICONS));

const nameOf = (key: BuiltInCategory): string => t(`common.categories.${key}`);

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
  /** For a picker. */
  option: (category: string) => Option<string>;
  /** The name to store for one that was typed, which may be a built-in one's in the app's language. */
  meant: (typed: string) => string;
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
    const looks: Categories = {
      // Lazy, since every row of costs uses this hook and few screens list them all.
      get all() {
        return categoriesOf(tables).map(({ name }) => name);
      },
      get shownAs() {
        return Object.fromEntries(
          BUILT_IN_CATEGORIES.map(key => [key, nameOf(key)]),
        );
      },
      label: category => {
        const { key, name } = categoryNamed(tables, category);
        return isBuiltIn(key) ? nameOf(key) : name;
      },
      color: category =>
        series[categoryNamed(tables, category).color % series.length],
      icon: category =>
        ICONS.get(categoryNamed(tables, category).icon) ?? CATEGORY_ICONS.tag,
      isHidden: category => categoryNamed(tables, category).hidden,
      option: value => ({
        value,
        label: looks.label(value),
        icon: looks.icon(value),
        color: looks.color(value),
      }),
      meant: typed =>
        BUILT_IN_CATEGORIES.find(
          key => categoryKey(nameOf(key)) === categoryKey(typed),
        ) ?? typed.trim(),
    };
    return looks;
  }, [categories, preferences, series]);
};
