import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { dateTime } from '@domain/entities/fields';
import { LIMITS } from '@domain/limits';
import { knownFields } from '@domain/sync/versions';
import { NEXT_CURSOR, SYNC_LINES } from '@domain/sync/wire';

import { userSchema } from '../accounts/users';
import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { route } from '../http/route';
import { editSchema } from '../records/edit';
import { exchange } from './exchange';
import { layoutFor } from './layouts';

const cursorSchema = z
  .string()
  .regex(/^[a-z\d]+(_\d{1,15})?\.\d{1,15}$/)
  .transform(text => {
    const [head, seq] = text.split('.');
    const [epoch, linkChangedAt = 0] = head.split('_');
    return { epoch, linkChangedAt: Number(linkChangedAt), seq: Number(seq) };
  });

const isNamed = (change: unknown): boolean => {
  const { entity, id } = Object(change);
  return typeof entity === 'string' && typeof id === 'string';
};

const changeSchema = editSchema.extend({
  record: z.looseObject({}).nullable(),
});

const knows = z.array(z.string()).max(100).optional();

const requestSchema = z.compile(
  z.object({
    cursor: cursorSchema.nullable().default(null),
    changes: z
      .array(z.custom<{ entity: string; id: string }>(isNamed))
      .default([]),
    knows,
  }),
);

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
    method: 'GET',
    url: '/sync/fields',
    summary: 'The entities and fields that this server can store',
    answer: z.record(z.string(), z.array(z.string())),
    handler: async () => knownFields(),
  });

  route(app, {
    method: 'POST',
    url: '/sync',
    summary: 'Send queued edits, and get what changed since the cursor',
    bodyLimit: LIMITS.syncBytes,
    body: requestSchema,
    describedBody: z.object({
      cursor: z.string().nullable(),
      changes: z.array(changeSchema).max(LIMITS.syncChanges),
      knows,
    }),
    answer: answerSchema,
    handler: async ({ userId, body, request, reply }) => {
      if (body.changes.length > LIMITS.syncChanges) {
        throw new Refusal(
          413,
          'tooLarge',
          `A sync request can hold ${LIMITS.syncChanges} changes at most`,
        );
      }
      const layout = layoutFor(request.headers.accept);
      // The 1.1 app asks for lines, and names no feature.
      const unnamed = layout.mediaType === SYNC_LINES ? [] : null;
      const answer = await exchange(
        context,
        userId,
        { ...body, knows: body.knows ?? unnamed },
        layout,
      );
      if (answer.more) {
        reply.header(NEXT_CURSOR, answer.cursor);
      }
      reply.type(`${layout.mediaType}; charset=utf-8`);
      return answer.body;
    },
  });
};
