import isEqual from 'fast-deep-equal';

import { type Day, localDay } from '../dates/days';
import {
  type AnyRecord,
  ENTITIES,
  type Entity,
  ENTITY_PATHS,
} from '../entities';
import { shapeOf, type Values } from '../entities/shape';
import type { Task } from '../entities/task';
import { allRecords, type Ledger, type Table } from '../ledger/table';
import { isUntouched } from '../tasks/occurrence';
import { isVisible } from '../tasks/stored';

export const EXPORT_FORMAT = 'life-organizer';

/** Raise this when an older app would read the file wrongly. */
export const EXPORT_VERSION = 1;

/** The app makes a routine's hidden occurrences again by itself. The mark of its end has to be kept. */
const isNeeded = (ledger: Ledger, task: Task): boolean =>
  isVisible(ledger.tasks, task) || (task.ended && !isUntouched(task));

/** What the file holds of an entity. */
export const everythingOf = (
  ledger: Ledger,
  entity: Entity,
): readonly AnyRecord[] =>
  allRecords(ledger[entity] as Table<AnyRecord>).filter(
    record => entity !== 'tasks' || isNeeded(ledger, record as Task),
  );

const linesOf = (ledger: Ledger, entity: Entity, userId: string): string[] => {
  const implied: Values = { ownerId: userId };
  for (const { name, defaultValue } of shapeOf(ENTITIES[entity].schema)) {
    implied[name] ??= defaultValue;
  }
  return everythingOf(ledger, entity).map(record => {
    const written: Values = {};
    for (const name in record) {
      const value = (record as Values)[name];
      if (!isEqual(value, implied[name])) {
        written[name] = value;
      }
    }
    return JSON.stringify(written);
  });
};

export const everythingFileName = (day: Day): string =>
  `${EXPORT_FORMAT}_${day}.json`;

/** A ledger that was left on a device is known to be kept up only until its last change. */
const lastDayOf = (ledger: Ledger): Day =>
  localDay(
    ENTITY_PATHS.flatMap(entity => everythingOf(ledger, entity)).reduce(
      (last, { updatedAt }) => Math.max(last, Date.parse(updatedAt)),
      0,
    ),
  );

/**
 * All that a user sees as one JSON text, a record to a line. A field at its default is left out, and
 * so is the owner of the user's own records. A payment that is missing through `day` was deleted.
 */
export const everythingFile = (
  ledger: Ledger,
  userId: string,
  day: Day = lastDayOf(ledger),
): { name: string; type: string; text: string } => {
  const head = { format: EXPORT_FORMAT, version: EXPORT_VERSION, userId, day };
  const lists = ENTITY_PATHS.map(
    entity => `"${entity}":[\n${linesOf(ledger, entity, userId).join(',\n')}]`,
  );
  return {
    name: everythingFileName(day),
    type: 'application/json',
    text: `${JSON.stringify(head).slice(0, -1)},"records":{\n${lists.join(',\n')}}}\n`,
  };
};
