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
