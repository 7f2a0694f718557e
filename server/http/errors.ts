import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Problem } from '@domain/entities/problems';
import type { ErrorAnswer } from '@domain/sync/wire';
import { problems } from '@resources/strings/en/problems';

/** Throw one to answer `{error, message}` with its status. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  /** Names the error behind the refusal, which is logged and not sent. */
  because(cause: unknown): this {
    this.cause = cause;
    return this;
  }
}

export const notFound = (): Refusal =>
  new Refusal(404, 'notFound', 'There is nothing at this address');

export const invalid = ({ field, code, limit }: Problem): Refusal => {
  const cause = problems[code].replace('{{limit}}', String(limit));
  return new Refusal(400, 'invalid', field ? `${field}: ${cause}` : cause);
};

/** SQLite's and PostgreSQL's codes for a write that found no room. */
const NO_ROOM = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|53100)$/;

const sizeOf = (bytes: number): string =>
  bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} KB`;

const refusalOf = (error: FastifyError, request: FastifyRequest): Refusal => {
  if (error instanceof Refusal) {
    if (error.cause) {
      request.log.warn({ err: error.cause, req: request }, error.code);
    }
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const size = sizeOf(request.routeOptions.bodyLimit);
    return new Refusal(413, 'tooLarge', `This request can be ${size} at most`);
  }
  if (error.statusCode === 404) {
    return notFound();
  }
  if (error.statusCode && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'tooLarge' : 'badRequest';
    return new Refusal(error.statusCode, code, error.message);
  }
  request.log.error({ err: error, req: request }, 'request failed');
  return NO_ROOM.test(error.code)
    ? new Refusal(507, 'storageFull', 'The server is out of disk space')
    : new Refusal(500, 'internal', 'The server could not complete this');
};

export const answerError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const { status, headers, code, message } = refusalOf(error, request);
  const answer: ErrorAnswer = { error: code, message };
  return reply
    .status(status)
    .headers(headers)
    .type('application/json')
    .send(answer);
};
