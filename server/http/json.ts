import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from './errors';

const MAX_DEPTH = 16;
const MAX_VALUES = 200_000;
const MAX_LIST = 10_000;

/** Counts a document's values, and refuses a shape that would be slow to validate. */
const measure = (value: unknown, depth: number): number => {
  if (typeof value !== 'object' || value === null) {
    return 1;
  }
  if (depth > MAX_DEPTH) {
    throw new Refusal(
      400,
      'tooDeep',
      `JSON can nest ${MAX_DEPTH} levels at most`,
    );
  }
  const children = Array.isArray(value) ? value : Object.values(value);
  let count = 1;
  for (const child of children) {
    count += measure(child, depth + 1);
  }
  if (children.length > MAX_LIST || count > MAX_VALUES) {
    throw new Refusal(
      413,
      'tooLarge',
      `JSON can hold ${MAX_VALUES} values at most, and ${MAX_LIST} in one list`,
    );
  }
  return count;
};

const parse = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(400, 'badJson', 'The body is not valid JSON');
  }
};

/** JSON bodies only. An empty one is no body, as many clients send with DELETE. */
export const acceptJson = (app: FastifyInstance): void => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (_request: FastifyRequest, bytes: Buffer) => {
      const body = bytes.length > 0 ? parse(bytes.toString()) : undefined;
      measure(body, 1);
      return body;
    },
  );
};
