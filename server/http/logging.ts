import type { FastifyError, FastifyServerOptions } from 'fastify';

import type { Config } from '../config';

export type LogStream = { write: (line: string) => void };

/** Addresses and error messages can quote what users wrote, so only routes, codes and stack frames are logged. */
export const loggerOptions = (
  config: Config,
  stream: LogStream,
): FastifyServerOptions['logger'] => ({
  level: config.LOG_LEVEL,
  stream,
  serializers: {
    req: request => ({
      method: request.method,
      url: request.routeOptions?.url,
    }),
    err: (error: FastifyError & { status?: number }) => ({
      type: error.name,
      message: String(error.code ?? error.status ?? ''),
      stack: (error.stack ?? '')
        .replace(error.message, '')
        .split('\n')
        .filter(line => line.startsWith('    at '))
        .join('\n'),
    }),
  },
});
