import multipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { App, AppContext } from '../../context';
import { getClientNetwork } from '../../http/clientNetwork';
import { createFileResponseSchema } from '../../http/downloads';
import { getLanguagePreferences } from '../../http/languagePreferences';
import { createReaderI18n } from '../../i18n';
import {
  preparePageScope,
  registerLinkPhotoRoute,
  throwUnknownLink,
  tokenParamsSchema,
} from '../recipient-link/pageScope';
import { registerClientRoutes } from './clientRoutes';
import { registerLabelPageRoutes } from './labelRoutes';
import { sendMessagePage, sendRequestPage } from './pageSender';
import { createRequestIntake, type RequestIntake } from './requestIntake';
import { findLinkedProgress } from './requestQueries';
import { createStatusPage } from './statusPage';

const config = { access: 'public' } as const;
const tags = ['Requests'];

function registerStatusRoutes(app: App, context: AppContext, { runQueries }: RequestIntake): void {
  const loadRequest = async (request: FastifyRequest, token: string) =>
    (await runQueries(getClientNetwork(request), () => findLinkedProgress(context, token))) ??
    throwUnknownLink();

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

  registerLinkPhotoRoute(app, context.db, {
    pagePath: '/s/:token',
    schema: { tags, summary: 'Get an After photo of a request that is fixed' },
    async findOrgId(request, token, photoId) {
      const { organisation, progress } = await loadRequest(request, token);
      return progress.photoIds.includes(photoId) ? organisation.id : null;
    },
  });
}

function registerPageRoutes(app: App, context: AppContext, intake: RequestIntake): void {
  preparePageScope(app);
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
