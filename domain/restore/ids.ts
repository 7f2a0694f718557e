import { v5 as uuidFrom } from 'uuid';

import { categoryId } from '../costs/categories';
import { paymentIdUnder } from '../costs/repeating';
import { type AnyRecord, ENTITIES, type Entity } from '../entities';
import { type Field, shapeOf, type Values } from '../entities/shape';
import type { Task } from '../entities/task';
import { rememberByText } from '../remember';
import { DELETED_PARTNER } from '../sharing/unlinking';
import { dayAfter, occurrenceId, scheduledDay } from '../tasks/occurrence';
import type { Lists } from './read';

/** The account that made an export, the one that takes it in, and the ids of all that the second holds. */
export type Move = { from: string; to: string; held: ReadonlySet<string> };

type IdMap = (id: string) => string;

const NAMESPACE = 'c2a4f7d1-6b38-4e95-a07c-91d5e3b8f246';

/** Every other id field links to a record. */
const PERSON_FIELDS = [
  'ownerId',
  'payerId',
  'userId',
  'sharedWith',
  'approvedBy',
  'formerPartnerId',
];

/** The random end of an id. What comes before it keeps ids in the order they were made. */
const TAIL = 10;

const tailOf = (id: string): bigint => BigInt(`0x${id.slice(-TAIL)}`);

/**
 * An id is unique on a server, so a record needs another in each account. It is masked with a key
 * of each account, which gives the same id by any route: there and back is where it started.
 */
export const masking = ({ from, to }: Move): IdMap => {
  /* eslint-disable no-bitwise */
  const mask =
    tailOf(uuidFrom(from, NAMESPACE)) ^ tailOf(uuidFrom(to, NAMESPACE));
  return id =>
    id.slice(0, -TAIL) + (tailOf(id) ^ mask).toString(16).padStart(TAIL, '0');
  /* eslint-enable no-bitwise */
};

/** What an occurrence's id derives from, also after the user has rescheduled it. */
const originOf = (
  task: Task,
  previous: Task | undefined,
): { anchor: string; day: string } | undefined => {
  const days = [scheduledDay(task), previous && dayAfter(previous)];
  return [task.scheduleId, previous?.scheduleId, task.seriesId]
    .flatMap(anchor =>
      days.flatMap(day => (anchor && day ? { anchor, day } : [])),
    )
    .find(({ anchor, day }) => occurrenceId(anchor, day) === task.id);
};

/**
 * Each record's id in the account that takes it in. One that the app derives is derived again, so
 * that the app finds the record there and makes no second one.
 */
export const idMapOf = (records: Lists, move: Move): IdMap => {
  const { from, to, held } = move;
  const mask = masking(move);
  const tasks = new Map(records.tasks.map(task => [task.id, task]));
  const derivations = new Map<string, () => string | null | undefined>([
    [from, () => to],
  ]);
  const idOf: IdMap = rememberByText(id =>
    from === to || held.has(id) ? id : (derivations.get(id)?.() ?? mask(id)),
  );

  for (const task of records.tasks) {
    derivations.set(task.id, () => {
      const origin = originOf(task, tasks.get(task.previousId ?? ''));
      return origin && occurrenceId(idOf(origin.anchor), origin.day);
    });
  }
  for (const cost of records.costs) {
    const { id, repeatingId } = cost;
    if (repeatingId) {
      derivations.set(id, () => paymentIdUnder(idOf(repeatingId), cost));
    }
  }
  for (const { id, name } of records.categories) {
    derivations.set(id, () =>
      id === categoryId(from, name) ? categoryId(to, name) : null,
    );
  }
  return idOf;
};

const withIds = (
  fields: readonly Field[],
  values: Values,
  mapOf: (field: string) => IdMap,
): Values => {
  const result = { ...values };
  for (const { name, isId, inner } of fields) {
    const value = values[name];
    if (value && (isId || inner.length > 0)) {
      const map = (each: unknown): unknown =>
        isId
          ? mapOf(name)(each as string)
          : withIds(inner, each as Values, mapOf);
      result[name] = Array.isArray(value) ? value.map(map) : map(value);
    }
  }
  return result;
};

/**
 * A record as another account holds it: with each id that its schema declares mapped, anyone but
 * its owner a former partner, and no photos, which stay with the account that took them.
 */
export const movedRecord = (
  entity: Entity,
  record: AnyRecord,
  { from, to }: Move,
  idOf: IdMap,
): AnyRecord => {
  if (from === to) {
    return record;
  }
  const { schema, photoField } = ENTITIES[entity];
  const fields = shapeOf(schema);
  const personOf: IdMap = id => (id === from ? to : DELETED_PARTNER);
  const moved = withIds(fields, record, name =>
    PERSON_FIELDS.includes(name) ? personOf : idOf,
  );
  const photos = fields.find(({ name }) => name === photoField);
  if (photos) {
    moved[photos.name] = photos.defaultValue;
  }
  return moved as AnyRecord;
};
