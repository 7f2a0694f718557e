import { useMemo } from 'react';

import i18next from 'i18next';
import { useUnistyles } from 'react-native-unistyles';

import type { IconName } from '@components';
import {
  BUILT_IN_CATEGORIES,
  type BuiltInCategory,
  categoryKey,
  isBuiltIn,
} from '@domain/costs/categories';
import { distinctLabels } from '@domain/fold';

import { usePreferences } from './usePreferences';

const ICONS: Record<BuiltInCategory, IconName> = {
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
};

/** Each function takes a category in any spelling, or its key. */
export type Categories = {
  /** The built-in ones, then the user's own, as they are stored on a cost. */
  all: string[];
  label: (category: string) => string;
  color: (category: string) => string;
  icon: (category: string) => IconName;
};

const hash = (text: string): number =>
  [...text].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);

/** A category's name, colour and icon, the same everywhere. */
export const useCategories = (): Categories => {
  const { categories } = usePreferences();
  const { series } = useUnistyles().theme;

  return useMemo(() => {
    const all = distinctLabels([...BUILT_IN_CATEGORIES, ...categories]);
    const places = new Map(
      all.map((name, index) => [categoryKey(name), index]),
    );
    return {
      all,
      label: category => {
        const key = categoryKey(category);
        if (isBuiltIn(key)) {
          return i18next.t(`common.categories.${key}`);
        }
        return (
          all[places.get(key) ?? -1] ??
          key.replace(/^./, first => first.toUpperCase())
        );
      },
      color: category => {
        const key = categoryKey(category);
        const spare = series.length - BUILT_IN_CATEGORIES.length;
        const place =
          places.get(key) ?? BUILT_IN_CATEGORIES.length + (hash(key) % spare);
        return series[place % series.length];
      },
      icon: category => {
        const key = categoryKey(category);
        return isBuiltIn(key) ? ICONS[key] : 'pricetag-outline';
      },
    };
  }, [categories, series]);
};
