import { v5 as uuidFrom } from 'uuid';

import type { Draft } from '../entities';
import type { CategoryRecord } from '../entities/category';
import { foldLabel } from '../fold';
import { allRecords, type Ledger } from '../ledger/table';
import { remember, rememberByText } from '../remember';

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

/** How many of the palette's colours the built-in categories leave over. */
const SPARE_COLORS = 5;

/** A category as it shows, whether or not it has a record. */
export type Category = {
  key: string;
  name: string;
  icon: string;
  color: number;
  hidden: boolean;
};

type Tables = Pick<Ledger, 'categories' | 'preferences'>;

/** Every spelling of a name has one key, and no name is `other`. It knows no aliases: see `resolveCategory`. */
export const categoryKey = rememberByText(name => foldLabel(name) || 'other');

export const isBuiltIn = (key: string): key is BuiltInCategory =>
  (BUILT_IN_CATEGORIES as readonly string[]).includes(key);

/** Where API callers have made several records of one name, the latest holds. */
const recordsByKey = remember(
  (table: Ledger['categories']) =>
    new Map(
      [...allRecords(table)]
        .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt))
        .map(record => [categoryKey(record.name), record]),
    ),
);

const NO_ALIASES: ReadonlyMap<string, string> = new Map();

const aliasTime = (record: CategoryRecord): number =>
  Date.parse(record.aliasedAt ?? record.updatedAt);

/** Each old name's key, with the key that its aliases end at. An alias gives way to later ones that it would make a loop with. */
export const aliasesOf = remember((table: Ledger['categories']) => {
  const next = new Map<string, string>();
  const endOf = (key: string): string =>
    next.has(key) ? endOf(next.get(key) as string) : key;
  const latestFirst = [...recordsByKey(table)].sort(
    ([keyA, a], [keyB, b]) =>
      aliasTime(b) - aliasTime(a) || (keyA < keyB ? -1 : 1),
  );
  for (const [key, { aliasOf }] of latestFirst) {
    if (aliasOf && endOf(categoryKey(aliasOf)) !== key) {
      next.set(key, categoryKey(aliasOf));
    }
  }
  return next.size === 0
    ? NO_ALIASES
    : new Map([...next.keys()].map(key => [key, endOf(key)]));
});

/** What costs are grouped by: the key of the category that a name stands for today. */
export const resolveCategory = (
  ledger: Pick<Ledger, 'categories'>,
  name: string,
): string => {
  const key = categoryKey(name);
  return aliasesOf(ledger.categories).get(key) ?? key;
};

/** The keys of all the names that count as one category. */
export const namesCountedAs = (
  ledger: Pick<Ledger, 'categories'>,
  name: string,
): string[] => {
  const key = resolveCategory(ledger, name);
  const aliases = aliasesOf(ledger.categories);
  return [key, ...[...aliases.keys()].filter(old => aliases.get(old) === key)];
};

const defaultColor = (key: string): number =>
  isBuiltIn(key)
    ? BUILT_IN_CATEGORIES.indexOf(key)
    : BUILT_IN_CATEGORIES.length +
      ([...key].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
        SPARE_COLORS);

/** The names that preferences list, as 1.1 keeps them, in the colours that it gave them. */
const listedByKey = remember(
  (table: Ledger['preferences']) =>
    new Map(
      allRecords(table)
        .flatMap(preferences => preferences.categories)
        .map((name, index) => [
          categoryKey(name),
          { name, color: BUILT_IN_CATEGORIES.length + index },
        ]),
    ),
);

/** The category that a name stands for today. */
export const categoryNamed = (ledger: Tables, name: string): Category => {
  const key = resolveCategory(ledger, name);
  const record = recordsByKey(ledger.categories).get(key);
  const listed = isBuiltIn(key)
    ? { name: key, color: defaultColor(key) }
    : listedByKey(ledger.preferences).get(key);
  return {
    key,
    name:
      record?.name ??
      listed?.name ??
      key.replace(/^./, first => first.toUpperCase()),
    icon: record?.icon || (isBuiltIn(key) ? key : ''),
    color: record?.color ?? listed?.color ?? defaultColor(key),
    hidden: record?.hidden ?? false,
  };
};

/** The name to put on a new cost: as it was spelt, unless it has been renamed. */
export const nameToday = (ledger: Tables, name: string): string =>
  aliasesOf(ledger.categories).has(categoryKey(name))
    ? categoryNamed(ledger, name).name
    : name.trim();

/** The built-in categories, then the user's own by name. Hidden ones are among them, and old names are not. */
export const categoriesOf = (ledger: Tables): Category[] => {
  const own = [
    ...listedByKey(ledger.preferences).keys(),
    ...recordsByKey(ledger.categories).keys(),
  ].sort();
  return [...new Set([...BUILT_IN_CATEGORIES, ...own])]
    .filter(key => resolveCategory(ledger, key) === key)
    .map(key => categoryNamed(ledger, key));
};

const NAMESPACE = '6f0f6a0e-5d53-4b0b-9d0a-3c1c5a7e8b21';

/** Derives from the name, so that two devices make the same record. */
export const categoryId = (userId: string, name: string): string =>
  uuidFrom(`${userId}/${categoryKey(name)}`, NAMESPACE);

/** A change to a name's record, which may be its first. */
export const categoryDraft = (
  ledger: Pick<Ledger, 'categories'>,
  userId: string,
  name: string,
  patch: Partial<Draft<'categories'>> = {},
): Draft<'categories'> => ({
  ...(recordsByKey(ledger.categories).get(categoryKey(name)) ?? {
    id: categoryId(userId, name),
    name,
  }),
  ...patch,
});

/** Records for the names that only preferences list. That list stays, for devices on 1.1. */
export const unrecordedCategories = (
  ledger: Tables,
  userId: string,
): Draft<'categories'>[] =>
  [...listedByKey(ledger.preferences)]
    .filter(
      ([key]) => !isBuiltIn(key) && !recordsByKey(ledger.categories).has(key),
    )
    .map(([, { name, color }]) =>
      categoryDraft(ledger, userId, name, { color }),
    );
