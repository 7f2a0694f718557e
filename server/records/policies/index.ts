import type { Entity } from '@domain/entities';

import { costs } from './costs';
import { events } from './events';
import type { Policy } from './policy';
import { preferences } from './preferences';
import { wishes } from './wishes';

const POLICIES: { [E in Entity]?: Policy<E> } = {
  costs,
  events,
  preferences,
  wishes,
};

export const policyOf = <E extends Entity>(entity: E): Policy<E> =>
  POLICIES[entity] ?? {};

/** A record's values, with what a caller may leave out filled in. */
export const completed = (
  entity: Entity,
  values: Record<string, unknown>,
): Record<string, unknown> => policyOf(entity).complete?.(values) ?? values;
