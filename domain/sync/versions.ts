import isEqual from 'fast-deep-equal';

import { ENTITIES, ENTITY_PATHS } from '../entities';
import { type Field, itemsOf, shapeOf, type Values } from '../entities/shape';
import type { Change } from './wire';

/** What a release can store, by entity: paths such as `note`, `splits.percent` and `splits.mode=period`. */
export type KnownFields = Record<string, string[]>;

const pathsOf = (fields: readonly Field[], prefix: string): string[] =>
  fields.flatMap(({ name, options, inner }) => [
    prefix + name,
    ...options.map(option => `${prefix}${name}=${option}`),
    ...pathsOf(inner, `${prefix}${name}.`),
  ]);

export const knownFields = (): KnownFields =>
  Object.fromEntries(
    ENTITY_PATHS.map(entity => [
      entity,
      pathsOf(shapeOf(ENTITIES[entity].schema), ''),
    ]),
  );

type LossTest = (values: Values) => boolean;

/** A test for each thing that `known` lacks. A field at its default is no loss, since it is filled in again. */
const lossTestsOf = (
  fields: readonly Field[],
  prefix: string,
  known: ReadonlySet<string>,
): LossTest[] =>
  fields.flatMap(
    ({ name, defaultValue = null, options, inner }): LossTest[] => {
      const path = prefix + name;
      if (!known.has(path)) {
        return [
          values =>
            name in values && !isEqual(values[name] ?? null, defaultValue),
        ];
      }
      const lacking = options.filter(option => !known.has(`${path}=${option}`));
      const innerTests = lossTestsOf(inner, `${path}.`, known);
      const isLost = (item: unknown): boolean =>
        lacking.includes(item) ||
        innerTests.some(test => item && test(item as Values));
      return lacking.length + innerTests.length > 0
        ? [values => itemsOf(values[name]).some(isLost)]
        : [];
    },
  );

/** Tells whether a server that knows these fields would store all of a change. */
export const storesWhole = (
  known: KnownFields,
): ((change: Change) => boolean) => {
  const tests: Record<string, LossTest[]> = {};
  return ({ entity, record }) => {
    if (!(entity in known && entity in ENTITIES)) {
      return false;
    }
    tests[entity] ??= lossTestsOf(
      shapeOf(ENTITIES[entity].schema),
      '',
      new Set(known[entity]),
    );
    return !record || !tests[entity].some(isLost => isLost(record));
  };
};

/** The names of what an app has to know, with the records that it would otherwise get wrong. */
export const requiredFeatures = (): {
  name: string;
  entity: Change['entity'];
  isUsedBy(record: never): boolean;
}[] =>
  ENTITY_PATHS.flatMap(entity =>
    Object.entries(ENTITIES[entity].requires ?? {}).map(([name, isUsedBy]) => ({
      name,
      entity,
      isUsedBy,
    })),
  );
