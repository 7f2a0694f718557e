import { randomUUID } from 'node:crypto';

import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { id } from '@domain/entities/fields';
import { LIMITS } from '@domain/limits';
import { photoPathOf } from '@domain/photos';

import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { route } from '../http/route';
import { checkImage, withoutPosition } from './images';
import { readImage, removeImage, storeImage } from './stored';
import { keepSweeping } from './sweep';

const noFile = (): Refusal =>
  new Refusal(
    400,
    'noFile',
    'Send one image as multipart/form-data, in the field "file"',
  );

const receiveFile = async (request: FastifyRequest): Promise<Buffer> => {
  const note = (err: unknown): undefined => {
    request.log.info({ err }, 'upload unreadable');
  };
  const part = await request.file().catch(note);
  const bytes = await part?.toBuffer().catch(note);
  // `toBuffer` does not always reject when the limit falls in the last chunk.
  if (part?.file.truncated) {
    const size = LIMITS.imageBytes / 2 ** 20;
    throw new Refusal(413, 'tooLarge', `An image can be ${size} MB at most`);
  }
  if (!bytes || part?.fieldname !== 'file') {
    throw noFile();
  }
  return bytes;
};

export const mediaRoutes = async (
  app: FastifyInstance,
  context: Context,
): Promise<void> => {
  keepSweeping(app, context);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.imageBytes, parts: 8, fieldSize: 1024 },
  });

  route(app, {
    method: 'POST',
    url: '/media',
    summary: 'Upload an image. With an id, sending it again stores it once',
    query: z.object({ id: id.optional() }),
    consumes: 'multipart/form-data',
    describedBody: z.object({ file: z.file() }),
    answer: z.object({ path: z.string() }),
    handler: async ({ query, userId, request }) => {
      const bytes = await receiveFile(request);
      const path = photoPathOf(userId, query.id ?? randomUUID());
      await storeImage(context, {
        path,
        owner_id: userId,
        content_type: await checkImage(bytes),
        bytes: await withoutPosition(bytes),
        created_at: context.now(),
      });
      return { path };
    },
  });

  route(app, {
    method: 'GET',
    url: '/media/:path',
    summary: 'An image, for its uploader and for whoever sees its record',
    params: z.object({ path: z.string() }),
    produces: 'image/*',
    answer: z.file(),
    handler: async ({ params, userId, reply }) => {
      const image = await readImage(context.db, userId, params.path);
      reply
        .type(image.content_type)
        .header('content-security-policy', "default-src 'none'; sandbox");
      return image.bytes;
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/media/:path',
    summary: 'Remove an image of your own that no record holds',
    params: z.object({ path: z.string() }),
    handler: ({ params, userId }) => removeImage(context, userId, params.path),
  });
};
