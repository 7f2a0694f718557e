import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';

export const mediaRoutes = (
  _app: FastifyInstance,
  _context: Context,
): void => {};
