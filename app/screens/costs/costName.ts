import type { Cost } from '@domain/entities/cost';
import type { Categories } from '@hooks/useCategories';

export const costName = (
  { note, category }: Pick<Cost, 'note' | 'category'>,
  { label }: Categories,
): string => note.trim().split('\n')[0].slice(0, 60) || label(category);
