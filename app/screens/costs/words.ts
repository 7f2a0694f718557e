import { t } from 'i18next';

import { type Option, optionsOf } from '@components';
import { type Rhythm, rhythmOf, RHYTHMS } from '@domain/costs/rhythms';
import type { Cost } from '@domain/entities/cost';
import type { Recurrence } from '@domain/entities/task';
import type { Categories } from '@hooks/useCategories';

export const costName = (
  { note, category }: Pick<Cost, 'note' | 'category'>,
  { label }: Categories,
): string => note.trim().split('\n')[0].slice(0, 60) || label(category);

export const rhythmText = (rule: Recurrence): string =>
  t(`repeating.rhythms.${rhythmOf(rule) ?? 'other'}`);

export const rhythmOptions = (): Option<Rhythm | null>[] =>
  optionsOf(RHYTHMS, 'repeating.rhythms');
