import { foldLabel } from '../fold';

/** Stored in English and shown in the app's language. */
export const BUILT_IN_CATEGORIES = [
  'groceries',
  'eating out',
  'transport',
  'home',
  'utilities',
  'shopping',
  'fun',
  'health',
  'travel',
  'gifts',
  'other',
] as const;

export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[number];

const keys = new Map<string, string>();

/** What costs are grouped by: every spelling has one key, and no category is `other`. */
export const categoryKey = (category: string): string => {
  let key = keys.get(category);
  if (key === undefined) {
    key = foldLabel(category) || 'other';
    keys.set(category, key);
  }
  return key;
};

export const isBuiltIn = (key: string): key is BuiltInCategory =>
  (BUILT_IN_CATEGORIES as readonly string[]).includes(key);
