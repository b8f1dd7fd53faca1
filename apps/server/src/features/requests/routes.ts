import multipart from '@fastify/multipart';
import { ApiError, idSchema } from '@tallywalk/core';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { getClientNetwork } from '../../http/clientNetwork';
import { createFileResponseSchema } from '../../http/downloads';
import { getLanguagePreferences } from '../../http/languagePreferences';
import { registerRequestLimit } from '../../http/requestLimit';
import { createReaderI18n } from '../../i18n';
import { createPhotoLoader } from '../photos/photoQueries';
import { registerClientRoutes } from './clientRoutes';
import { registerLabelPageRoutes } from './labelRoutes';
import { sendMessagePage, sendRequestPage } from './pageSender';
import { createRequestIntake, type RequestIntake } from './requestIntake';
import { findLinkedProgress } from './requestQueries';
import { createStatusPage } from './statusPage';

const config = { access: 'public' } as const;
const tags = ['Requests'];
const tokenParamsSchema = z.object({ token: z.string().regex(/^[\w-]+$/) });

function throwNotFound(): never {
  throw new ApiError('not_found', 'The link is unknown or expired');
}

function registerStatusRoutes(app: App, context: AppContext, { runQueries }: RequestIntake): void {
  const loadPhoto = createPhotoLoader(context.db);
  const loadRequest = async (request: FastifyRequest, token: string) =>
    (await runQueries(getClientNetwork(request), () => findLinkedProgress(context, token))) ??
    throwNotFound();

  app.get(
    '/s/:token',
    {
      config,
      schema: {
        tags,
        summary: "Show a request's status to its sender",
        params: tokenParamsSchema,
        response: createFileResponseSchema('text/html'),
      },
    },
    async (request, reply) => {
      const { token } = request.params;
      const { organisation, progress } = await loadRequest(request, token);
      const i18n = createReaderI18n(organisation, getLanguagePreferences(request));
      const link = { publicUrl: context.settings.publicUrl, token };
      return sendRequestPage(reply, createStatusPage(i18n, progress, link));
    },
  );

  app.get(
    '/s/:token/photos/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Get an After photo of a request that is fixed',
        params: tokenParamsSchema.extend({ id: idSchema }),
        querystring: z.object({ size: z.literal('thumbnail').optional() }),
        response: createFileResponseSchema('image/jpeg'),
      },
    },
    async (request, reply) => {
      const { token, id } = request.params;
      const { organisation, progress } = await loadRequest(request, token);
      if (!progress.photoIds.includes(id)) throwNotFound();
      const image = (await loadPhoto(organisation.id, id, request.query.size)) ?? throwNotFound();
      return reply.type('image/jpeg').send(image);
    },
  );
}

function registerPageRoutes(app: App, context: AppContext, intake: RequestIntake): void {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-robots-tag', 'noindex, nofollow, noarchive');
  });
  registerRequestLimit(app, getClientNetwork);
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode = 503 } = error;
    if (error.validation || statusCode === 404) {
      const name = request.url.startsWith('/a/') ? 'unknownLabel' : 'unknownLink';
      return sendMessagePage(reply.code(404), name);
    }
    if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
    return sendMessagePage(reply.code(statusCode), 'unavailable');
  });
  registerLabelPageRoutes(app, context, intake);
  registerStatusRoutes(app, context, intake);
}

export async function registerRequestRoutes(app: App, context: AppContext): Promise<void> {
  const intake = createRequestIntake(context);
  await app.register(async (formScope) => {
    await formScope.register(multipart);
    registerClientRoutes(formScope, context, intake);
    // A scope of its own, in which errors are pages.
    await formScope.register(async (scope) => registerPageRoutes(scope, context, intake));
  });
}
