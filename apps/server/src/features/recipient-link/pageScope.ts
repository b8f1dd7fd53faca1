import { ApiError, idSchema } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../../context';
import type { Database } from '../../db/database';
import { getClientNetwork } from '../../http/clientNetwork';
import { createFileResponseSchema } from '../../http/downloads';
import { registerRequestLimit } from '../../http/requestLimit';
import { createPhotoLoader } from '../photos/photoQueries';

export const tokenSchema = z.string().regex(/^[\w-]+$/);
export const tokenParamsSchema = z.object({ token: tokenSchema });

export function throwUnknownLink(): never {
  throw new ApiError('not_found', 'The link is unknown, expired or revoked');
}

/** For pages that need no sign-in. The app's default headers already forbid caching and referrers. */
export function preparePageScope(app: App): void {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-robots-tag', 'noindex, nofollow, noarchive');
  });
  registerRequestLimit(app, getClientNetwork);
}

interface LinkPhotoRoute {
  /** The path of the link's page, which ends in `:token`. */
  pagePath: string;
  schema: { tags: string[]; summary: string };
  /** Returns the photo's organisation, or `null` unless the link shows the photo. */
  findOrgId: (request: FastifyRequest, token: string, photoId: string) => Promise<string | null>;
}

export function registerLinkPhotoRoute(app: App, db: Database, route: LinkPhotoRoute): void {
  const loadPhoto = createPhotoLoader(db);
  app.get(
    `${route.pagePath}/photos/:id`,
    {
      config: { access: 'public' },
      schema: {
        ...route.schema,
        params: tokenParamsSchema.extend({ id: idSchema }),
        querystring: z.object({ size: z.literal('thumbnail').optional() }),
        response: createFileResponseSchema('image/jpeg'),
      },
    },
    async (request, reply) => {
      const { token, id } = request.params;
      const orgId = (await route.findOrgId(request, token, id)) ?? throwUnknownLink();
      const image = (await loadPhoto(orgId, id, request.query.size)) ?? throwUnknownLink();
      return reply.type('image/jpeg').send(image);
    },
  );
}
