import Papa from 'papaparse';

import { countedAmount } from '../costs/shares';
import type { Day } from '../dates/days';
import {
  type AnyRecord,
  dayOfRecord,
  ENTITIES,
  type Entity,
} from '../entities';
import type { Cost } from '../entities/cost';
import type { Task } from '../entities/task';
import { isLocked } from '../ledger/links';
import {
  allRecords,
  type Ledger,
  recordsById,
  recordsWithin,
  type Table,
} from '../ledger/table';
import { toDecimal } from '../money/currency';
import { ALL_TIME } from '../reports/period';
import { isVisible } from '../tasks/stored';

/** Both ends are included, and either may be left open. */
export type ExportRange = { from: Day | null; to: Day | null };

const BOM = '\ufeff';

/**
 * Papa's own escaping misses text with a line break in it, and would take a refund's minus for a
 * formula. Text that only looks guarded is guarded too, so that it reads back as it was.
 */
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** A cell's text without the apostrophe that an export put before it. */
export const unguarded = (cell: string): string =>
  cell[0] === "'" && FORMULA_START.test(cell) ? cell.slice(1) : cell;

const LAST_COLUMNS: Partial<Record<Entity, string[]>> = {
  costs: ['amountDecimal', 'rate', 'refund', 'repeatingId', 'payerName'],
  goals: ['pastFilters'],
  wishes: ['updatedAt', 'currency', 'rejected'],
};

const LINKS: Record<string, Entity | undefined> = {
  eventId: 'events',
  projectId: 'projects',
  productId: 'products',
};

const columnsOf = (entity: Entity): string[] => {
  const last = LAST_COLUMNS[entity] ?? [];
  const fields = Object.keys(ENTITIES[entity].schema.shape).filter(
    field => field !== 'updatedAt' && !last.includes(field),
  );
  return [...fields, ...last];
};

const derivedFields = (ledger: Ledger, cost: Cost): object => ({
  locked: isLocked(ledger, cost),
  amountDecimal: toDecimal(countedAmount(cost), cost.currency),
});

const cellOf = (ledger: Ledger, column: string, value: unknown): unknown => {
  const target = LINKS[column];
  if (target && typeof value === 'string') {
    const table = ledger[target] as Table<AnyRecord>;
    return recordsById(table).has(value) ? value : null;
  }
  if (typeof value === 'string' && column !== 'amountDecimal') {
    return FORMULA_START.test(value) ? `'${value}` : value;
  }
  return value && typeof value === 'object' ? JSON.stringify(value) : value;
};

export const hasDates = (entity: Entity): boolean =>
  ENTITIES[entity].dateField !== null;

/** A range does not bound an entity without dates. */
const exportedWithin = (
  ledger: Ledger,
  entity: Entity,
  { from, to }: ExportRange,
): readonly AnyRecord[] =>
  hasDates(entity) && (from || to)
    ? recordsWithin(ledger, entity, {
        from: from ?? ALL_TIME.from,
        to: to ?? ALL_TIME.to,
      })
    : allRecords(ledger[entity] as Table<AnyRecord>);

/** What an export holds, in no set order: the records that the user can see in the app. */
export const recordsToExport = (
  ledger: Ledger,
  entity: Entity,
  range: ExportRange,
): readonly AnyRecord[] =>
  exportedWithin(ledger, entity, range).filter(
    record => entity !== 'tasks' || isVisible(ledger.tasks, record as Task),
  );

/** One entity as RFC 4180 text with a BOM, oldest record first. */
export const toCsv = (
  ledger: Ledger,
  entity: Entity,
  range: ExportRange,
): string => {
  const columns = columnsOf(entity);
  const rows = recordsToExport(ledger, entity, range)
    .map(record => ({
      record,
      key: `${dayOfRecord(entity, record)} ${record.updatedAt} ${record.id}`,
    }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ record }) => {
      const fields: Record<string, unknown> = {
        ...record,
        ...(entity === 'costs' && derivedFields(ledger, record as Cost)),
      };
      return columns.map(column => cellOf(ledger, column, fields[column]));
    });
  return (
    BOM +
    Papa.unparse([columns, ...rows], {
      quotes: cell => typeof cell === 'string' && cell[0] === "'",
    })
  );
};

/** `costs.csv`, or `costs_from-2027-01-01_to-2027-01-31.csv`. */
export const fileNameOf = (
  entity: Entity,
  { from, to }: ExportRange,
): string => {
  const bounds = hasDates(entity)
    ? [from && `from-${from}`, to && `to-${to}`]
    : [];
  return `${[entity, ...bounds].filter(Boolean).join('_')}.csv`;
};
