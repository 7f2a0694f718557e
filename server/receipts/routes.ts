import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';

export const receiptRoutes = (
  _app: FastifyInstance,
  _context: Context,
): void => {};
