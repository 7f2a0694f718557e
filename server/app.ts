import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';

import { authenticate } from './accounts/authenticate';
import { accountRoutes } from './accounts/routes';
import { signInRoutes } from './accounts/signInRoutes';
import { analysisRoutes } from './analysis/routes';
import { billingRoutes } from './billing/routes';
import type { Context } from './context';
import { readEpoch } from './database/settings';
import { answerError, notFound } from './http/errors';
import { acceptJson } from './http/json';
import { loggerOptions, type LogStream } from './http/logging';
import { serveOpenApi } from './http/openapi';
import { route } from './http/route';
import { serveWebApp } from './http/webApp';
import { mediaRoutes } from './media/routes';
import { partnerRoutes } from './partner/routes';
import { productRoutes } from './products/routes';
import { receiptRoutes } from './receipts/routes';
import { recordRoutes } from './records/routes';
import { syncRoutes } from './sync/routes';

type Routes = (app: FastifyInstance, context: Context) => void | Promise<void>;

const ROUTES: Routes[] = [
  signInRoutes,
  accountRoutes,
  partnerRoutes,
  recordRoutes,
  syncRoutes,
  mediaRoutes,
  receiptRoutes,
  billingRoutes,
  analysisRoutes,
  productRoutes,
];

type AppOptions = {
  /** The folder of the app's browser build. */
  webRoot?: string;
  logStream?: LogStream;
};

export const buildApp = async (
  context: Context,
  { webRoot, logStream = process.stderr }: AppOptions,
): Promise<FastifyInstance> => {
  const { TRUST_PROXY } = context.config;
  const app = Fastify({
    logger: loggerOptions(context.config, logStream),
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    bodyLimit: 256 * 1024,
    requestTimeout: 120_000,
    frameworkErrors: answerError,
  });

  context.onError(err => app.log.warn({ err }, 'database error'));
  acceptJson(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw notFound();
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
    if (request.routeOptions.config.description) {
      reply.header('cache-control', 'no-store');
    }
  });
  authenticate(app, context);

  await serveOpenApi(app);
  if (webRoot) {
    await serveWebApp(app, webRoot);
  }
  route(app, {
    method: 'GET',
    url: '/health',
    summary: 'Answers once the server and its database are ready',
    public: true,
    answer: z.object({ status: z.literal('ok') }),
    handler: async () => {
      await readEpoch(context.db);
      return { status: 'ok' };
    },
  });
  for (const routes of ROUTES) {
    app.register(async scope => routes(scope, context));
  }
  return app;
};
