import type { DateTime } from '../dates/days';
import type { Draft } from '../entities';
import { pastFiltersNamed } from '../goals/terms';
import { allRecords, type Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import {
  categoriesOf,
  categoryDraft,
  categoryKey,
  categoryNamed,
  namesCountedAs,
  resolveCategory,
} from './categories';

type Write =
  | { entity: 'categories'; draft: Draft<'categories'> }
  | { entity: 'goals'; draft: Draft<'goals'> };

/**
 * What to save, all at once, to rename a category. A name that stands for another category merges
 * it into that one. No cost is rewritten, and goals keep what their closed periods counted.
 */
export const renameCategory = (
  ledger: Ledger,
  viewer: Viewer,
  { from, to }: { from: string; to: string },
  now: DateTime,
): Write[] => {
  const write = (name: string, patch: Partial<Draft<'categories'>>): Write => ({
    entity: 'categories',
    draft: categoryDraft(ledger, viewer.userId, name, patch),
  });
  const { key, name, ...look } = categoryNamed(ledger, from);
  if (categoryKey(to) === key) {
    return [write(name, { name: to })];
  }
  const targetKey = resolveCategory(ledger, to);
  const other = categoriesOf(ledger).find(
    category => category.key === targetKey && category.key !== key,
  );
  const goals = allRecords(ledger.goals).filter(goal =>
    [goal.filter, ...goal.pastFilters].some(
      ({ category }) =>
        category &&
        [key, targetKey].includes(resolveCategory(ledger, category)),
    ),
  );
  return [
    write(name, { aliasOf: other?.name ?? to, aliasedAt: now }),
    ...(other
      ? []
      : [write(to, { ...look, name: to, aliasOf: null, aliasedAt: null })]),
    ...goals.map((goal): Write => ({
      entity: 'goals',
      draft: {
        ...goal,
        pastFilters: pastFiltersNamed(
          goal,
          category => namesCountedAs(ledger, category),
          viewer,
        ),
      },
    })),
  ];
};

type Look = Pick<Draft<'categories'>, 'icon' | 'color' | 'hidden'>;

/** What to save for a category's name and look, also for a new one. One that is merged takes the other's look. */
export const editCategory = (
  ledger: Ledger,
  viewer: Viewer,
  { look, ...names }: { from: string; to: string; look: Look },
  now: DateTime,
): Write[] =>
  renameCategory(ledger, viewer, names, now).map(write =>
    write.entity === 'categories' &&
    categoryKey(write.draft.name) === categoryKey(names.to)
      ? { ...write, draft: { ...write.draft, ...look } }
      : write,
  );

/** Makes a merged name a category of its own again. */
export const unmerged = (
  ledger: Ledger,
  { userId }: Viewer,
  name: string,
): Draft<'categories'> =>
  categoryDraft(ledger, userId, name, { aliasOf: null, aliasedAt: null });
