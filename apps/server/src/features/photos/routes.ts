import multipart from '@fastify/multipart';
import { idParamsSchema, photoFieldsSchema, photoUploadReplySchema } from '@tallywalk/core';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { createFileResponseSchema } from '../../http/downloads';
import { assertPhotoReadable } from './photoAccess';
import { receivePhotoForm } from './photoForm';
import { createPhotoLoader } from './photoQueries';
import { createPhotoWriter } from './photoWriter';

const tags = ['Photos'];

async function registerUploadRoute(app: App, context: AppContext): Promise<void> {
  const storePhoto = createPhotoWriter(context);
  await app.register(multipart);

  app.post(
    '/photos/:id',
    {
      config: {
        access: 'usePhone',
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
      const sha256 = await receivePhotoForm(request, async (form) => {
        await storePhoto(user, { id, ...form });
        return form.sha256;
      });
      return { id, sha256, ...(user.active && { remotePath: `/photos/${id}` }) };
    },
  );
}

export async function registerPhotoRoutes(app: App, context: AppContext): Promise<void> {
  const loadPhoto = createPhotoLoader(context.db);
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
      const image = await loadPhoto(user.orgId, id, query.size || null);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=86400, immutable')
        .header('vary', 'authorization, cookie')
        .send(image);
    },
  );
}
