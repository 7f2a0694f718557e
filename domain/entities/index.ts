import type { z } from 'zod';

import { monthOf } from '../dates/days';
import { categorySchema } from './category';
import { costSchema, usesGuests } from './cost';
import { eventSchema } from './event';
import { goalEntrySchema, goalSchema } from './goal';
import { insightSchema } from './insight';
import { expiryItemSchema, productSchema, shoppingItemSchema } from './pantry';
import { preferencesSchema } from './preferences';
import { type Problem, problemsOf } from './problems';
import { projectSchema } from './project';
import { rateSchema } from './rate';
import { repeatingCostSchema } from './repeatingCost';
import { isOpen, taskSchema } from './task';
import { wishSchema } from './wish';

/**
 * Sets some of a month's records apart, so that they are found without reading the rest.
 * A `spread` record also counts in months other than its own.
 */
export type ShelfKind = '' | 'event' | 'spread' | 'open';

type Declaration<Schema extends z.ZodObject> = {
  schema: Schema;
  /** The field that files a record under a month and bounds an export. */
  dateField: (keyof z.output<Schema> & string) | null;
  /** The field that holds a photo's path, or a list of them. Upload, visibility and clearing up follow from it. */
  photoField?: keyof z.output<Schema> & string;
  shelfKindOf?: (record: z.output<Schema>) => ShelfKind;
  /** Fields that only make sense together: an edit of one writes them all. */
  together?: (keyof z.output<Schema> & string)[][];
  /** The same in one direction: an edit of the key writes these too. */
  alsoWrites?: Record<string, (keyof z.output<Schema> & string)[]>;
  /**
   * Features, by name, that an older app would show wrongly, each with a test for the records
   * that use it. Such an app is told to update when it comes to one.
   */
  requires?: Record<string, (record: z.output<Schema>) => boolean>;
};

const declare = <Schema extends z.ZodObject>(
  declaration: Declaration<Schema>,
): Declaration<Schema> => declaration;

/** Every entity, by its path. The store, sync, REST routes and export work from this table. */
export const ENTITIES = {
  projects: declare({ schema: projectSchema, dateField: null }),
  events: declare({
    schema: eventSchema,
    dateField: 'startAt',
    together: [['startAt', 'endAt']],
    requires: { households: event => event.household },
    photoField: 'imagePaths',
  }),
  costs: declare({
    schema: costSchema,
    dateField: 'date',
    together: [
      ['amount', 'currency', 'refund', 'splits'],
      ['payerId', 'payerName'],
    ],
    requires: { refunds: cost => cost.refund, guests: usesGuests },
    photoField: 'imagePath',
    shelfKindOf: cost => {
      if (cost.splits.some(row => row.mode === 'period')) {
        return 'spread';
      }
      return cost.eventId ? 'event' : '';
    },
  }),
  tasks: declare({
    schema: taskSchema,
    dateField: 'dueAt',
    // A skip leaves `doneAt` alone, so that a done day beats a skip from another device.
    alsoWrites: { doneAt: ['skipped'] },
    shelfKindOf: task => {
      if (task.doneAt && monthOf(task.doneAt) !== monthOf(task.dueAt)) {
        return 'spread';
      }
      return isOpen(task) ? 'open' : '';
    },
  }),
  goals: declare({
    schema: goalSchema,
    dateField: 'startsOn',
    together: [
      ['kind', 'period', 'currency', 'unit', 'targets'],
      ['startsOn', 'endsOn'],
      ['archived', 'pauses'],
      ['filter', 'pastFilters'],
    ],
  }),
  'goal-entries': declare({ schema: goalEntrySchema, dateField: 'date' }),
  wishes: declare({
    schema: wishSchema,
    dateField: null,
    together: [['estCost', 'currency']],
  }),
  products: declare({
    schema: productSchema,
    dateField: null,
    together: [['code', 'codeType']],
  }),
  'expiry-items': declare({
    schema: expiryItemSchema,
    dateField: 'expiresOn',
    shelfKindOf: item => (item.status === 'active' ? 'open' : ''),
  }),
  'shopping-items': declare({
    schema: shoppingItemSchema,
    dateField: 'boughtAt',
    together: [['status', 'boughtAt']],
    shelfKindOf: item => (item.status === 'archived' ? '' : 'open'),
  }),
  insights: declare({ schema: insightSchema, dateField: 'createdAt' }),
  categories: declare({
    schema: categorySchema,
    dateField: null,
    together: [['aliasOf', 'aliasedAt']],
  }),
  rates: declare({
    schema: rateSchema,
    dateField: null,
    together: [['from', 'to', 'rate']],
  }),
  'repeating-costs': declare({
    schema: repeatingCostSchema,
    dateField: 'startsOn',
    together: [
      ['amount', 'currency', 'refund', 'splits'],
      ['payerId', 'payerName'],
      ['recurrence', 'startsOn'],
    ],
  }),
  preferences: declare({ schema: preferencesSchema, dateField: null }),
};

export type Entity = keyof typeof ENTITIES;
export type RecordOf<E extends Entity> = z.output<
  (typeof ENTITIES)[E]['schema']
>;
export type AnyRecord = RecordOf<Entity>;

/** A record as a form hands it over: the store adds the owner, the stamp and a missing id. */
export type Draft<E extends Entity> = Omit<
  z.input<(typeof ENTITIES)[E]['schema']>,
  'id' | 'ownerId' | 'updatedAt'
> & { id?: string };

export const ENTITY_PATHS = Object.keys(ENTITIES) as Entity[];

export type Checked<T> =
  { ok: true; record: T } | { ok: false; problems: Problem[] };

/** Validates a record and fills in its defaults. The server passes the entity's schema compiled. */
export const checkRecord = <E extends Entity>(
  entity: E,
  input: unknown,
  schema: z.ZodType = ENTITIES[entity].schema,
): Checked<RecordOf<E>> => {
  const result = schema.safeParse(input);
  return result.success
    ? { ok: true, record: result.data as RecordOf<E> }
    : { ok: false, problems: problemsOf(result.error) };
};

/** The day that a record is filed under, if it has one. */
export const dayOfRecord = (
  entity: Entity,
  record: AnyRecord,
): string | null => {
  const { dateField } = ENTITIES[entity];
  const value = dateField && (record as Record<string, unknown>)[dateField];
  return typeof value === 'string' ? value.slice(0, 10) : null;
};
