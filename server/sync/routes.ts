import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { dateTime } from '@domain/entities/fields';
import { LIMITS } from '@domain/limits';
import { NEXT_CURSOR } from '@domain/sync/wire';

import { userSchema } from '../accounts/users';
import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { route } from '../http/route';
import { editSchema } from '../records/edit';
import { exchange } from './exchange';
import { layoutFor } from './layouts';

const cursorSchema = z
  .string()
  .regex(/^\w+\.\d{1,15}$/)
  .transform(text => {
    const [epoch, seq] = text.split('.');
    return { epoch, seq: Number(seq) };
  });

const isNamed = (change: unknown): boolean => {
  const { entity, id } = Object(change);
  return typeof entity === 'string' && typeof id === 'string';
};

const changeSchema = editSchema.extend({
  record: z.looseObject({}).nullable(),
});

const answerSchema = z.object({
  results: z.array(
    z.object({
      entity: z.string(),
      id: z.string(),
      status: z.enum(['applied', 'superseded', 'rejected']),
      reason: z.string().optional(),
      problem: z
        .looseObject({ field: z.string(), code: z.string() })
        .optional(),
    }),
  ),
  changes: z.array(
    changeSchema.pick({
      entity: true,
      id: true,
      updatedAt: true,
      record: true,
    }),
  ),
  cursor: z.string(),
  more: z.boolean(),
  restored: z.literal(true).optional(),
  user: userSchema,
  serverTime: dateTime,
});

export const syncRoutes = (app: FastifyInstance, context: Context): void => {
  route(app, {
    method: 'POST',
    url: '/sync',
    summary: 'Send queued edits, and get what changed since the cursor',
    bodyLimit: LIMITS.syncBytes,
    body: z.object({
      cursor: cursorSchema.nullable().default(null),
      changes: z
        .array(z.custom<{ entity: string; id: string }>(isNamed))
        .default([]),
    }),
    describedBody: z.object({
      cursor: z.string().nullable(),
      changes: z.array(changeSchema).max(LIMITS.syncChanges),
    }),
    answer: answerSchema,
    handler: async ({ userId, body: { cursor, changes }, request, reply }) => {
      if (changes.length > LIMITS.syncChanges) {
        throw new Refusal(
          413,
          'tooLarge',
          `A sync request can hold ${LIMITS.syncChanges} changes at most`,
        );
      }
      const layout = layoutFor(request.headers.accept);
      const answer = await exchange(context, userId, cursor, changes, layout);
      if (answer.more) {
        reply.header(NEXT_CURSOR, answer.cursor);
      }
      reply.type(`${layout.mediaType}; charset=utf-8`);
      return answer.body;
    },
  });
};
