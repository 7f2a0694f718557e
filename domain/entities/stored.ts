import isEqual from 'fast-deep-equal';

import { ENTITIES, type Entity, type RecordOf } from '.';
import { type Field, itemsOf, shapeOf, type Values } from './shape';

type Fill = (values: Values) => void;

/** Plain loops and no copies, since every record passes through here when it is read. */
const fillerOf = (fields: readonly Field[]): Fill => {
  const defaulted = fields.filter(field => field.defaultValue !== undefined);
  const names = defaulted.map(field => field.name);
  const nested = fields
    .filter(field => field.inner.length > 0)
    .map(({ name, inner }) => ({ name, fill: fillerOf(inner) }));

  return values => {
    for (let at = 0; at < names.length; at += 1) {
      if (values[names[at]] === undefined) {
        values[names[at]] = defaulted[at].defaultValue;
      }
    }
    for (let at = 0; at < nested.length; at += 1) {
      const value = values[nested[at].name];
      if (Array.isArray(value)) {
        value.forEach(nested[at].fill);
      } else if (value) {
        nested[at].fill(value as Values);
      }
    }
  };
};

const fillers: Partial<Record<Entity, Fill>> = {};

/**
 * Turns what any release stored, just parsed, into a record of this one, in place. A field that
 * it lacks, at any depth, gets its default, and an unknown one stays. Nothing is validated.
 */
export const currentRecord = <E extends Entity>(
  entity: E,
  parsed: unknown,
): RecordOf<E> => {
  (fillers[entity] ??= fillerOf(shapeOf(ENTITIES[entity].schema)))(
    parsed as Values,
  );
  return parsed as RecordOf<E>;
};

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
  const unmatched = itemsOf(stored).filter(isObject);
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

/** The same within one field's object or rows. */
export const keepOmittedIn = (
  entity: Entity,
  name: string,
  written: unknown,
  stored: unknown,
): unknown =>
  itemsOf(stored).some(isObject)
    ? keepOmitted(entity, { [name]: written }, { [name]: stored })[name]
    : written;
