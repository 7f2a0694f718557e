import { t } from 'i18next';

import { type Option, optionsOf } from '@components';
import { type Rhythm, rhythmOf, RHYTHMS } from '@domain/costs/rhythms';
import type { Recurrence } from '@domain/entities/task';

export const rhythmText = (rule: Recurrence): string =>
  t(`repeating.rhythms.${rhythmOf(rule) ?? 'other'}`);

export const rhythmOptions = (): Option<Rhythm | null>[] =>
  optionsOf(RHYTHMS, 'repeating.rhythms');
