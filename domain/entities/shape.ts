import { z } from 'zod';

export type Values = Record<string, unknown>;

/** What a schema says of one field, as far as stored records need it. */
export type Field = {
  name: string;
  /** It holds the id of a record or a user, or a list of them. */
  isId: boolean;
  /** It holds one text, as opposed to a number, a flag, a list or an object. */
  isText: boolean;
  /** Undefined when it has none. */
  defaultValue: unknown;
  /** The values of an enum, and null where that is allowed. */
  options: readonly unknown[];
  /** The fields of its object, or of each row of its list. */
  inner: readonly Field[];
};

/** A field's value as a list: its rows, or itself alone. */
export const itemsOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [value];

/** A schema, then each one inside its defaults, nulls and lists. */
const layersOf = (schema: z.ZodType): z.ZodType[] =>
  'unwrap' in schema
    ? [schema, ...layersOf((schema as z.ZodArray<z.ZodType>).unwrap())]
    : [schema];

const shapes = new WeakMap<z.ZodObject, readonly Field[]>();

export const shapeOf = (schema: z.ZodObject): readonly Field[] => {
  let fields = shapes.get(schema);
  if (!fields) {
    fields = Object.entries(schema.shape).map(([name, field]) => {
      const layers = layersOf(field);
      const core = layers[layers.length - 1];
      return {
        name,
        isId: core instanceof z.ZodGUID,
        isText:
          ['string', 'enum'].includes(core.type) &&
          !layers.some(layer => layer instanceof z.ZodArray),
        defaultValue:
          field instanceof z.ZodDefault ? field.parse(undefined) : undefined,
        options: [
          ...(core instanceof z.ZodEnum ? core.options : []),
          ...(layers.some(layer => layer instanceof z.ZodNullable)
            ? [null]
            : []),
        ],
        inner: core instanceof z.ZodObject ? shapeOf(core) : [],
      };
    });
    shapes.set(schema, fields);
  }
  return fields;
};
