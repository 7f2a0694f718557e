import Papa from 'papaparse';
import { z } from 'zod';

import type { Day } from '../dates/days';
import {
  checkRecord,
  ENTITIES,
  type Entity,
  ENTITY_PATHS,
  type RecordOf,
} from '../entities';
import { day, id } from '../entities/fields';
import type { Problem } from '../entities/problems';
import { type Field, shapeOf, type Values } from '../entities/shape';
import { unguarded } from '../export/csv';
import { EXPORT_FORMAT, EXPORT_VERSION } from '../export/everything';
import type { TextFile } from '../import/files';
import { LIMITS } from '../limits';
import { forEachOf, type Work } from '../work';

export type Lists = { [E in Entity]: RecordOf<E>[] };

/** A record that fails its schema. `row` counts an entity's records in its file, from 1. */
export type Unreadable = {
  file: string;
  entity: Entity;
  row: number;
  problem: Problem;
};

export type Exported = {
  records: Lists;
  unreadable: Unreadable[];
  /** Whose export it is and of what day. Only the file of everything says so. */
  origin?: { userId: string; day: Day };
};

export type ExportRefusal = {
  refusal: 'damaged' | 'newer' | 'tooManyRows' | 'severalAccounts' | 'foreign';
  file: string;
};

type FileContents = Pick<Exported, 'origin'> & {
  rows: { entity: Entity; row: number; values(): unknown }[];
};

const fieldsOf = (entity: Entity): readonly Field[] =>
  shapeOf(ENTITIES[entity].schema);

const EVERYTHING_START = new RegExp(
  `^\\s*\\{\\s*"format"\\s*:\\s*"${EXPORT_FORMAT}"`,
);

const everythingSchema = z.object({
  version: z.number(),
  userId: id,
  day,
  records: z.record(z.string(), z.array(z.unknown())),
});

/** A spreadsheet may have saved the file again, with its own separator. */
const parse = (text: string): string[][] =>
  Papa.parse<string[]>(text, { skipEmptyLines: 'greedy' }).data;

/** The entity that has a header's columns, and none that it needs besides. */
const entityOfCsv = (text: string): Entity | undefined => {
  const [header = []] = parse(text.slice(0, 2_000).split(/[\r\n]/)[0]);
  const isThere = ({ name }: Field): boolean => header.includes(name);
  const columnsOf = (entity: Entity): number =>
    fieldsOf(entity).filter(isThere).length;
  return ENTITY_PATHS.filter(
    entity =>
      columnsOf(entity) > header.length / 2 &&
      fieldsOf(entity).every(
        field =>
          isThere(field) ||
          field.defaultValue !== undefined ||
          field.name === 'updatedAt',
      ),
  ).sort((a, b) => columnsOf(b) - columnsOf(a))[0];
};

/** Whether this app wrote a file, in this release or an earlier one. It looks only at the start. */
export const isOwnExport = (text: string): boolean =>
  EVERYTHING_START.test(text) || entityOfCsv(text) !== undefined;

/** Text that is no JSON stays as it is, for the schema to refuse. */
const fromJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
};

const valueOf = ({ isText, options }: Field, cell: string): unknown => {
  if (cell === '') {
    return options.includes(null) ? null : undefined;
  }
  return isText
    ? unguarded(cell)
    : fromJson(cell.replace(/^(true|false)$/i, flag => flag.toLowerCase()));
};

/** Most CSV files hold no stamps. */
const NO_STAMP = '2000-01-01T00:00:00.000Z';

const csvRows = (text: string, entity: Entity): FileContents => {
  const [header, ...lines] = parse(text);
  const columns = fieldsOf(entity)
    .map(field => ({ field, at: header.indexOf(field.name) }))
    .filter(({ at }) => at >= 0);
  const valuesOf = (cells: string[]): Values => {
    const values: Values = { updatedAt: NO_STAMP };
    for (const { field, at } of columns) {
      values[field.name] = valueOf(field, cells[at] ?? '');
    }
    return values;
  };
  return {
    rows: lines.map((cells, at) => ({
      entity,
      row: at + 1,
      values: () => valuesOf(cells),
    })),
  };
};

const everythingRows = (
  text: string,
): FileContents | ExportRefusal['refusal'] => {
  const parsed = fromJson(text.trim()) as { version?: number } | null;
  const { data } = everythingSchema.safeParse(parsed);
  const hasUnknown = Object.entries(data?.records ?? {}).some(
    ([entity, list]) => !(entity in ENTITIES) && list.length > 0,
  );
  if (hasUnknown || Number(parsed?.version) > EXPORT_VERSION) {
    return 'newer';
  }
  if (!data) {
    return 'damaged';
  }
  return {
    origin: { userId: data.userId, day: data.day },
    rows: ENTITY_PATHS.flatMap(entity =>
      (data.records[entity] ?? []).map((record, at) => ({
        entity,
        row: at + 1,
        values: () => ({ ownerId: data.userId, ...(record as Values) }),
      })),
    ),
  };
};

export const listsOf = (
  listOf: (entity: Entity) => RecordOf<Entity>[],
): Lists =>
  Object.fromEntries(
    ENTITY_PATHS.map(entity => [entity, listOf(entity)]),
  ) as Lists;

/** Reads files of one account as one export. Of a record that several hold, the last changed counts. */
export function* readExports(
  files: readonly TextFile[],
): Work<Exported | ExportRefusal> {
  let origin: Exported['origin'];
  let rows: (FileContents['rows'][number] & { file: string })[] = [];
  for (const { name: file, text } of files) {
    if (!isOwnExport(text)) {
      return { refusal: 'foreign', file };
    }
    const entity = entityOfCsv(text);
    const read = entity ? csvRows(text, entity) : everythingRows(text);
    if (typeof read === 'string') {
      return { refusal: read, file };
    }
    if (origin && read.origin && origin.userId !== read.origin.userId) {
      return { refusal: 'severalAccounts', file };
    }
    if (read.origin && read.origin.day > (origin?.day ?? '')) {
      origin = read.origin;
    }
    rows = rows.concat(read.rows.map(row => ({ ...row, file })));
    if (rows.length > LIMITS.importRows) {
      return { refusal: 'tooManyRows', file };
    }
    yield 0;
  }

  const found = new Map(
    ENTITY_PATHS.map(entity => [entity, new Map<string, RecordOf<Entity>>()]),
  );
  const unreadable: Unreadable[] = [];
  yield* forEachOf(rows, ({ file, entity, row, values }) => {
    const checked = checkRecord(entity, values());
    if (!checked.ok) {
      unreadable.push({ file, entity, row, problem: checked.problems[0] });
      return;
    }
    const { record } = checked;
    const other = found.get(entity)?.get(record.id);
    if (!other || Date.parse(other.updatedAt) < Date.parse(record.updatedAt)) {
      found.get(entity)?.set(record.id, record);
    }
  });
  const records = listsOf(entity => [...(found.get(entity)?.values() ?? [])]);
  return { records, unreadable, origin };
}
