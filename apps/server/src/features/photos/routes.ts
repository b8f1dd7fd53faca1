import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { idParamsSchema, photoFieldsSchema, photoUploadReplySchema } from '@tallywalk/core';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { createFileResponseSchema } from '../exports/downloads';
import { createPhotoEncoder } from './imageEncoding';
import { assertPhotoReadable } from './photoAccess';
import { receivePhotoForm } from './photoForm';
import { loadPhotoImage } from './photoQueries';
import { storePhoto } from './storePhoto';

/** Further uploads wait in their temporary files. */
const MAX_BUFFERED_UPLOAD_COUNT = 6;

const tags = ['Photos'];

async function registerUploadRoute(app: App, context: AppContext): Promise<void> {
  const limitUploads = pLimit(MAX_BUFFERED_UPLOAD_COUNT);
  const encodePhoto = createPhotoEncoder();
  await app.register(multipart);

  app.post(
    '/photos/:id',
    {
      config: {
        access: 'member',
        allowsInactiveUser: true,
        formSchema: photoFieldsSchema.extend({ file: z.file() }),
      },
      schema: {
        tags,
        summary: 'Upload a JPEG, PNG or WebP photo, before the record that holds it',
        params: idParamsSchema,
        response: { 200: photoUploadReplySchema },
      },
    },
    async (request) => {
      const { user, params } = request;
      const { id } = params;
      const sha256 = await receivePhotoForm(request, ({ filePath, takenAt }) =>
        limitUploads(async () =>
          storePhoto(context, user, { id, takenAt, bytes: await readFile(filePath) }, encodePhoto),
        ),
      );
      return { id, sha256, ...(user.active && { remotePath: `/photos/${id}` }) };
    },
  );
}

export async function registerPhotoRoutes(app: App, context: AppContext): Promise<void> {
  // A scope of its own, so that no other route accepts a multipart body.
  await app.register((scope) => registerUploadRoute(scope, context));

  app.get(
    '/photos/:id',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: 'Get a photo or its thumbnail, upright and without metadata',
        params: idParamsSchema,
        querystring: z.object({ size: z.enum(['thumbnail', 'full', '']).optional() }),
        response: createFileResponseSchema('image/jpeg'),
      },
    },
    async ({ user, params: { id }, query }, reply) => {
      await assertPhotoReadable(context.db, user, id);
      const image = await loadPhotoImage(context.db, user.orgId, id, query.size || null);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=86400, immutable')
        .header('vary', 'authorization, cookie')
        .send(image);
    },
  );
}
