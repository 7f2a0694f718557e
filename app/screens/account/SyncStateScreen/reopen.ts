import type { Entity } from '@domain/entities';
import { findRecord, type Ledger, type Table } from '@domain/ledger/table';
import { type People, withinReach } from '@domain/sharing/reach';
import type { Change } from '@domain/sync/wire';
import type { StackParams } from '@routes/types';

export type Destination = {
  name: keyof StackParams;
  params: { id?: string; draft?: object; isUnsaved?: boolean };
};

const EDITORS: Partial<Record<Entity, keyof StackParams>> = {
  projects: 'ProjectEditor',
  events: 'EventEditor',
  costs: 'CostEditor',
  tasks: 'TaskEditor',
  goals: 'GoalEditor',
  'goal-entries': 'CheckIn',
  wishes: 'WishEditor',
  products: 'ProductEditor',
  rates: 'RateEditor',
  'repeating-costs': 'RepeatingCostEditor',
  'expiry-items': 'ExpiryEditor',
  'shopping-items': 'ShoppingEditor',
};

const NOT_DRAFTED = ['id', 'ownerId', 'updatedAt', 'locked', 'settled'];

/** Where a rejected change can be made again. A record that is gone reopens as a new one. */
export const destinationOf = (
  ledger: Ledger,
  people: People,
  { entity, id, record, fields }: Change,
): Destination | null => {
  const exists = Boolean(
    findRecord(ledger[entity] as Table<{ id: string }>, id),
  );
  const name = EDITORS[entity];
  if (!name || (!record && !exists)) {
    return null;
  }
  if (exists && fields?.includes('settled')) {
    return { name: 'EventDetail', params: { id } };
  }
  const isDrafted = (field: string): boolean =>
    !NOT_DRAFTED.includes(field) &&
    (!exists || !fields || fields.includes(field));
  const allowed = record && withinReach(ledger, people, entity, record);
  const draft = Object.fromEntries(
    Object.entries(allowed ?? {}).filter(([field]) => isDrafted(field)),
  );
  return {
    name,
    params: { id: exists ? id : undefined, draft, isUnsaved: true },
  };
};
