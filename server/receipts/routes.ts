import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { dayOf } from '@domain/dates/days';
import { currency } from '@domain/entities/fields';
import { LIMITS } from '@domain/limits';
import { type ReceiptDraft, receiptDraftSchema } from '@domain/receipts/draft';

import { ANSWER_MS, hasModel, isBeyondModel } from '../aiModel';
import { requireSubscription } from '../billing/subscriptions';
import type { Context } from '../context';
import { route } from '../http/route';
import { readImage } from '../media/stored';
import { createQueue } from './queue';
import { readWithModel } from './vision';

/** One photo is read at a time, which bounds the memory that OCR takes. */
const OCR_PLACES = 8;

export const receiptRoutes = (app: FastifyInstance, context: Context): void => {
  const inTurn = createQueue(OCR_PLACES, ANSWER_MS);

  route(app, {
    method: 'POST',
    url: '/ai/receipt',
    summary: "Read a cost's fields from an uploaded photo, for a subscriber",
    body: z.object({
      path: z.string().max(LIMITS.label),
      currency: currency.nullish(),
      locale: z.string().max(LIMITS.name).nullish(),
    }),
    answer: receiptDraftSchema,
    handler: async ({ body, userId }) => {
      await requireSubscription(context, userId);
      const { bytes } = await readImage(context.db, userId, body.path);
      const hints = {
        currency: body.currency ?? undefined,
        locale: body.locale ?? undefined,
        today: dayOf(new Date(context.now()).toISOString()),
      };
      const readWithOcr = (): Promise<ReceiptDraft> =>
        inTurn(signal => context.readPhoto(bytes, hints, signal));
      return hasModel(context)
        ? readWithModel(context, userId, bytes, hints).catch(error =>
            isBeyondModel(error) ? readWithOcr() : Promise.reject(error),
          )
        : readWithOcr();
    },
  });
};
