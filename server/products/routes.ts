import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { productSchema } from '@domain/entities/pantry';

import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { route } from '../http/route';
import { lookUp } from './catalogue';

const { code, codeType, name, brand, category } = productSchema.shape;

export const productRoutes = (app: FastifyInstance, { db }: Context): void => {
  route(app, {
    method: 'GET',
    url: '/products/lookup',
    summary: 'Finds a barcode in the imported catalogue; a miss is 404',
    query: z.object({ code: code.regex(/^\P{Cc}*$/u) }),
    answer: z.object({ code, codeType, name, brand, category }),
    handler: async ({ query }) => {
      const product = await lookUp(db, query.code);
      if (!product) {
        throw new Refusal(404, 'notFound', 'The catalogue has no such code');
      }
      return product;
    },
  });
};
