import isEqual from 'fast-deep-equal';

import { ENTITIES, type Entity, type RecordOf } from '.';
import { type Field, shapeOf, type Values } from './shape';

type Fill = (stored: unknown) => unknown;

/** Plain loops, and no copy of what is complete: every record passes through here when it is read. */
const fillerOf = (fields: readonly Field[]): Fill => {
  const defaulted = fields.filter(field => field.defaultValue !== undefined);
  const names = defaulted.map(field => field.name);
  const nested = fields
    .filter(field => field.inner.length > 0)
    .map(({ name, inner }) => ({ name, fill: fillerOf(inner) }));

  const fillObject = (stored: Values): Values => {
    let values = stored;
    for (let at = 0; at < names.length; at += 1) {
      if (stored[names[at]] === undefined) {
        values = values === stored ? { ...stored } : values;
        values[names[at]] = defaulted[at].defaultValue;
      }
    }
    for (let at = 0; at < nested.length; at += 1) {
      const { name, fill } = nested[at];
      const value = values[name] && fill(values[name]);
      if (value !== values[name]) {
        values = { ...values, [name]: value };
      }
    }
    return values;
  };

  return stored => {
    if (!Array.isArray(stored)) {
      return fillObject(stored as Values);
    }
    const rows = stored.length > 0 ? stored.map(fillObject) : stored;
    return rows === stored || rows.every((row, at) => row === stored[at])
      ? stored
      : rows;
  };
};

const fillers: Partial<Record<Entity, Fill>> = {};

/**
 * Turns what any release stored into a record of this one. A field that it lacks, at any depth,
 * gets its default, and one that this release does not know stays. Nothing is validated.
 */
export const currentRecord = <E extends Entity>(
  entity: E,
  stored: unknown,
): RecordOf<E> =>
  (fillers[entity] ??= fillerOf(shapeOf(ENTITIES[entity].schema)))(
    stored,
  ) as RecordOf<E>;

const isObject = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Leaving out a field with no default, such as one of a goal's filter, is how it is removed. */
const keepFields = (
  fields: readonly Field[],
  written: Values,
  stored: Values,
): Values => {
  const values = { ...written };
  for (const name of Object.keys(stored)) {
    const field = fields.find(known => known.name === name);
    if (written[name] === undefined) {
      if (!field || field.defaultValue !== undefined) {
        values[name] = stored[name];
      }
    } else if (field?.inner.length) {
      values[name] = keepInner(field.inner, written[name], stored[name]);
    }
  }
  return values;
};

/** Rows have no ids, so an inner object is the stored one only if all that it holds is the same. */
const keepInner = (
  fields: readonly Field[],
  written: unknown,
  stored: unknown,
): unknown => {
  const unmatched = [stored].flat().filter(isObject);
  const keep = (row: unknown): unknown => {
    const at = isObject(row)
      ? unmatched.findIndex(old => isEqual(keepFields(fields, row, old), old))
      : -1;
    return at < 0 ? row : unmatched.splice(at, 1)[0];
  };
  return Array.isArray(written) ? written.map(keep) : keep(written);
};

/** What a writer wrote, with the stored fields that it left out, as an older release does. */
export const keepOmitted = (
  entity: Entity,
  written: Values,
  stored: Values,
): Values => keepFields(shapeOf(ENTITIES[entity].schema), written, stored);
