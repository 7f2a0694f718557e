import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The page may use WebAssembly and its own blobs, and may ask no other host for anything. */
const CONTENT_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' 'wasm-unsafe-eval' blob:",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the app's browser build at `/app/`. */
export const serveWebApp = async (
  app: FastifyInstance,
  root: string,
): Promise<void> => {
  const hashedAssets = path.join(root, 'assets', path.sep);
  await app.register(fastifyStatic, {
    root,
    prefix: '/app/',
    cacheControl: false,
    preCompressed: true,
    setHeaders: (response, file) => {
      response.setHeader('content-security-policy', CONTENT_POLICY);
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        file.startsWith(hashedAssets)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
  for (const url of ['/', '/app']) {
    app.get(url, (_request, reply) => reply.redirect('/app/'));
  }
};
