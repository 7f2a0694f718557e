import { remember } from '@domain/remember';
import { z } from 'zod';

import {
  type Checked,
  checkRecord,
  ENTITIES,
  type Entity,
  type RecordOf,
} from '@domain/entities';

import { costs } from './costs';
import { events } from './events';
import { goals } from './goals';
import type { Policy } from './policy';
import { preferences } from './preferences';
import { repeatingCosts } from './repeatingCosts';
import { tasks } from './tasks';
import { wishes } from './wishes';

const POLICIES: { [E in Entity]?: Policy<E> } = {
  costs,
  events,
  goals,
  preferences,
  'repeating-costs': repeatingCosts,
  tasks,
  wishes,
};

export const policyOf = <E extends Entity>(entity: E): Policy<E> =>
  POLICIES[entity] ?? {};

/** A record's values, with what a caller may leave out filled in. */
const completed = (
  entity: Entity,
  values: Record<string, unknown>,
): Record<string, unknown> => policyOf(entity).complete?.(values) ?? values;

const withoutNulls = (values: object): Record<string, unknown> =>
  JSON.parse(JSON.stringify(values, (_, value) => value ?? undefined));

const compiled = remember((schema: z.ZodType) => z.compile(schema));

/** Checks a record as a caller sent it. Null for an unused field reads as leaving it out. */
export const checkSent = <E extends Entity>(
  entity: E,
  values: Record<string, unknown>,
): Checked<RecordOf<E>> => {
  const schema = compiled(ENTITIES[entity].schema);
  const checked = checkRecord(entity, completed(entity, values), schema);
  return checked.ok
    ? checked
    : checkRecord(entity, completed(entity, withoutNulls(values)), schema);
};
