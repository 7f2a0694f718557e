import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { problemsOf } from '@domain/entities/problems';

import { invalid } from './errors';

/** What the OpenAPI description says of a call. */
export type Description = {
  summary: string;
  /** Needs no bearer token. */
  public?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Describes the body in place of `body`, where the handler checks more itself. */
  describedBody?: z.ZodType;
  /** The body's media type, when it is not JSON. */
  consumes?: string;
  /** Describes the answer; it is not checked. Left out, the call is described as answering 204. */
  answer?: z.ZodType;
  /** The answer's media type, when it is not JSON. */
  produces?: string;
};

declare module 'fastify' {
  interface FastifyContextConfig {
    description?: Description;
  }
  interface FastifyRequest {
    /** Who sent the bearer token. Empty on a public route. */
    userId: string;
    sessionId: string;
  }
}

type Call<Params, Query, Body> = {
  params: Params;
  query: Query;
  body: Body;
  userId: string;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Route<Params, Query, Body> = Description & {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  /** In bytes. */
  bodyLimit?: number;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Returns the answer, or nothing for 204, or throws a `Refusal`. */
  handler: (call: Call<Params, Query, Body>) => Promise<unknown>;
};

const checked = <T>(schema: z.ZodType<T> | undefined, input: unknown): T => {
  const result = schema?.safeParse(input ?? {});
  if (result?.error) {
    throw invalid(problemsOf(result.error)[0]);
  }
  return result?.data as T;
};

/** Declares a call: its schemas validate the request and feed the OpenAPI description. */
export const route = <Params, Query, Body>(
  app: FastifyInstance,
  {
    method,
    url,
    bodyLimit,
    handler,
    ...description
  }: Route<Params, Query, Body>,
): void => {
  app.route({
    method,
    url,
    bodyLimit,
    config: { description },
    handler: async (request, reply) => {
      const answer = await handler({
        params: checked<Params>(description.params, request.params),
        query: checked<Query>(description.query, request.query),
        body: checked<Body>(description.body, request.body),
        userId: request.userId,
        request,
        reply,
      });
      return answer === undefined ? reply.status(204).send() : answer;
    },
  });
};
