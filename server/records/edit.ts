import { z } from 'zod';

import { ENTITY_PATHS } from '@domain/entities';
import { currency, dateTime, id } from '@domain/entities/fields';
import { type Problem, problemsOf } from '@domain/entities/problems';

/** A change whose record is not checked yet, since a superseded one never is. */
export const editSchema = z.object({
  entity: z.enum(ENTITY_PATHS),
  id,
  updatedAt: dateTime,
  record: z
    .custom<Record<string, unknown>>(
      value => typeof value === 'object' && !Array.isArray(value),
    )
    .nullable(),
  fields: z.array(z.string()).nullish(),
  balances: z
    .array(
      z.object({
        currency,
        userId: id.nullable(),
        name: z.string().nullish(),
        net: z.number(),
      }),
    )
    .max(1_000)
    .nullish(),
  resent: z.boolean().optional(),
});

/** Without `updatedAt`, the server stamps it as the latest. */
export type Edit = Omit<z.infer<typeof editSchema>, 'updatedAt'> & {
  updatedAt?: string;
  /** As a PUT does: a field that the record leaves out is reset. */
  replaces?: true;
  /** What is wrong with the change, apart from its record. */
  problem?: Problem;
};

const compiledSchema = z.compile(editSchema);
const addressSchema = editSchema.pick({ entity: true, id: true });

/** A malformed change is rejected by itself, so that it does not block a phone's queue. */
export const parseChange = (change: unknown): Edit | { problem: Problem } => {
  const { data, error } = compiledSchema.safeParse(change);
  if (data) {
    return data;
  }
  const [problem] = problemsOf(error);
  const address = addressSchema.safeParse(change).data;
  return address ? { ...address, record: null, problem } : { problem };
};
