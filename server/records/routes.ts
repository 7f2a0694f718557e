import { isDeepStrictEqual } from 'node:util';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import {
  type AnyRecord,
  ENTITIES,
  type Entity,
  ENTITY_PATHS,
} from '@domain/entities';
import { id, recordFields } from '@domain/entities/fields';
import type { RejectionReason } from '@domain/sync/wire';
import { problems } from '@resources/strings/en/problems';

import type { Context } from '../context';
import { invalid, notFound, Refusal } from '../http/errors';
import { route } from '../http/route';
import { editSchema } from './edit';
import type { Verdict } from './judge';
import { checkSent } from './policies';
import { listRecords, readStored } from './read';
import { copyFor, isSeenBy } from './stored';
import { writeEdits } from './write';

const STATUSES: Record<RejectionReason, number> = {
  invalid: 400,
  forbidden: 403,
  notPartner: 403,
  partnerApproves: 403,
  settled: 409,
  unlinked: 409,
  household: 409,
  balancesChanged: 409,
  estimateChanged: 409,
  recordsFull: 413,
};

const params = z.object({ id });

/** What a PUT may carry beside the entity's own fields. */
const envelope = {
  id: id.optional(),
  updatedAt: recordFields.updatedAt.optional(),
  balances: editSchema.shape.balances,
};

const refusalOf = (
  { reason, problem }: Verdict,
  { config }: Context,
): Refusal => {
  if (problem) {
    return invalid(problem);
  }
  if (reason === 'recordsFull') {
    return new Refusal(
      STATUSES[reason],
      reason,
      `An account's records have a quota of ${config.RECORD_QUOTA_MB} MB. Delete some first`,
    );
  }
  return reason
    ? new Refusal(STATUSES[reason], reason, problems[reason])
    : new Refusal(
        409,
        'superseded',
        'The stored copy has the same or a later updatedAt',
      );
};

const entityRoutes = (
  app: FastifyInstance,
  context: Context,
  entity: Entity,
): void => {
  const { schema } = ENTITIES[entity];
  const url = `/${entity}/:id`;

  /** Sending the same PUT twice gives the same answer. */
  const isRepeat = (body: object, copy: AnyRecord): boolean => {
    const { ownerId } = copy;
    const sent = checkSent(entity, {
      ...body,
      id: copy.id,
      ownerId,
    });
    return sent.ok && isDeepStrictEqual({ ...sent.record }, { ...copy });
  };

  route(app, {
    method: 'GET',
    url: `/${entity}`,
    summary: `A page of the ${entity} that the user may see`,
    query: z.object({ after: z.coerce.number().int().min(0).default(0) }),
    answer: z.object({ records: z.array(schema), next: z.string().nullable() }),
    handler: ({ userId, query }) =>
      listRecords(context.db, userId, entity, query.after),
  });

  route(app, {
    method: 'GET',
    url,
    summary: 'One record',
    params,
    answer: schema,
    handler: async call => {
      const stored = await readStored(context.db, entity, call.params.id);
      const copy = copyFor(call.userId, stored);
      if (!copy) {
        throw notFound();
      }
      return copy;
    },
  });

  route(app, {
    method: 'PUT',
    url,
    summary: 'Create or replace a record',
    params,
    body: z.looseObject(envelope),
    describedBody: z.object({
      ...schema.shape,
      ...envelope,
      ownerId: id.optional(),
      ...('payerId' in schema.shape && { payerId: id.nullish() }),
    }),
    answer: schema,
    handler: async ({ userId, body, params: address }) => {
      if (body.id && body.id !== address.id) {
        throw new Refusal(400, 'invalid', 'id: This differs from the address');
      }
      const { updatedAt, balances } = body;
      const {
        verdicts: [verdict],
        pending,
      } = await writeEdits(context, userId, [
        {
          entity,
          id: address.id,
          updatedAt,
          balances,
          record: body,
          replaces: true,
        },
      ]);
      const copy = copyFor(userId, pending.find(entity, address.id));
      const isDone =
        verdict.status === 'applied' ||
        (verdict.status === 'superseded' && copy && isRepeat(body, copy));
      if (!isDone) {
        throw refusalOf(verdict, context);
      }
      return copy;
    },
  });

  route(app, {
    method: 'DELETE',
    url,
    summary: 'Delete a record',
    params,
    handler: async ({ userId, params: address }) => {
      const stored = await readStored(context.db, entity, address.id);
      if (!stored || !isSeenBy(userId, stored)) {
        throw notFound();
      }
      const {
        verdicts: [verdict],
      } = await writeEdits(context, userId, [
        { entity, id: address.id, record: null },
      ]);
      if (verdict.status !== 'applied') {
        throw refusalOf(verdict, context);
      }
    },
  });
};

export const recordRoutes = (app: FastifyInstance, context: Context): void => {
  ENTITY_PATHS.forEach(entity => entityRoutes(app, context, entity));
};
