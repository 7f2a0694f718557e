import { z } from 'zod';

export type Values = Record<string, unknown>;

/** What a schema says of one field, as far as stored records need it. */
export type Field = {
  name: string;
  /** Undefined when it has none. */
  defaultValue: unknown;
  /** The values that an enum allows. */
  options: readonly string[];
  /** The fields of its object, or of each row of its list. */
  inner: readonly Field[];
};

/** The schema inside any defaults, nulls and lists. */
const coreOf = (schema: z.ZodType): z.ZodType =>
  'unwrap' in schema
    ? coreOf((schema as z.ZodArray<z.ZodType>).unwrap())
    : schema;

const shapes = new WeakMap<z.ZodObject, readonly Field[]>();

export const shapeOf = (schema: z.ZodObject): readonly Field[] => {
  let fields = shapes.get(schema);
  if (!fields) {
    fields = Object.entries(schema.shape).map(([name, field]) => {
      const core = coreOf(field);
      return {
        name,
        defaultValue:
          field instanceof z.ZodDefault ? field.parse(undefined) : undefined,
        options: core instanceof z.ZodEnum ? core.options.map(String) : [],
        inner: core instanceof z.ZodObject ? shapeOf(core) : [],
      };
    });
    shapes.set(schema, fields);
  }
  return fields;
};
