import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

import { version } from '../../package.json';
import { type Description, route } from './route';

const errorSchema = z.object({ error: z.string(), message: z.string() });

const toJsonSchema = (schema: z.ZodType, io: 'input' | 'output'): object =>
  z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });

const operationOf = (call: Description, url: string): FastifySchema => {
  const inputs = Object.entries({
    params: call.params,
    querystring: call.query,
    body: call.describedBody ?? call.body,
  }).flatMap(([part, schema]) =>
    schema ? [[part, toJsonSchema(schema, 'input')]] : [],
  );
  const answer = call.answer ?? (call.produces ? z.file() : undefined);
  const content = (type: string, schema: z.ZodType) => ({
    content: { [type]: { schema: toJsonSchema(schema, 'output') } },
  });
  return {
    summary: call.summary,
    tags: [url.split('/')[1]],
    security: call.public ? [] : [{ bearer: [] }],
    consumes: [call.consumes ?? 'application/json'],
    ...Object.fromEntries(inputs),
    response: {
      [answer ? 200 : 204]: {
        description: 'Done',
        ...(answer
          ? content(call.produces ?? 'application/json', answer)
          : { type: 'null' }),
      },
      '4xx': {
        description: 'Refused',
        ...content('application/json', errorSchema),
      },
    },
  };
};

/** Describes every call declared after it, when first asked. */
export const serveOpenApi = async (app: FastifyInstance): Promise<void> => {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Life Organizer', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.description
        ? operationOf(config.description, url)
        : { hide: true },
    }),
  });
  route(app, {
    method: 'GET',
    url: '/openapi.json',
    summary: 'This description',
    public: true,
    answer: z.looseObject({}),
    handler: async () => app.swagger(),
  });
};
