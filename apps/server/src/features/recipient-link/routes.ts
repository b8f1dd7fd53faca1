import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createRecipientScope } from '../../access/accessScope';
import type { App, AppContext } from '../../context';
import { findRecipientLocale } from '../email/recipientLocale';
import { createFileResponseSchema } from '../../http/downloads';
import { sendInspectionPdf } from '../exports/inspectionPdf';
import { createBrowserI18n, getLanguagePreferences } from '../../http/languagePreferences';
import { loadInspectionView } from '../inspections/inspectionView';
import { listItemFixes } from '../work-orders/itemFixes';
import { describeWithdrawal } from '../inspections/voidNotice';
import { createInspectionPage } from './inspectionPage';
import { findLinkTarget, hasInspectionPhoto } from './linkQueries';
import {
  createNotFoundPage,
  createPageSender,
  createUnavailablePage,
  RECIPIENT_LINK_PREFIX,
} from './pages';
import {
  preparePageScope,
  registerLinkPhotoRoute,
  throwUnknownLink,
  tokenParamsSchema,
} from './pageScope';
import { FONT_SUBSETS } from './pageStyles';
import { createWithdrawnPage } from './withdrawnPage';

const config = { access: 'public' } as const;
const tags = ['Recipient link'];

function registerLinkRoutes(app: App, context: AppContext): void {
  const { db } = context;
  const sendPage = createPageSender();

  function sendErrorPage(reply: FastifyReply, statusCode: 404 | 503): FastifyReply {
    const createPage = statusCode === 404 ? createNotFoundPage : createUnavailablePage;
    return sendPage(reply.code(statusCode), createPage(createBrowserI18n(reply.request)));
  }

  async function loadLinkedView(request: FastifyRequest, token: string) {
    const target = (await findLinkTarget(context, token)) ?? throwUnknownLink();
    const scope = createRecipientScope(target.orgId);
    const reader = getLanguagePreferences(request, await findRecipientLocale(db, target));
    return (await loadInspectionView(db, scope, target.inspectionId, reader)) ?? throwUnknownLink();
  }

  preparePageScope(app);
  app.setNotFoundHandler((_request, reply) => sendErrorPage(reply, 404));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    if (error.validation || error.statusCode === 404) return sendErrorPage(reply, 404);
    request.log.error({ err: error }, 'request failed');
    return sendErrorPage(reply, 503);
  });

  app.get(
    '/:token',
    {
      config,
      schema: {
        tags,
        summary: 'Show the inspection of a score e-mail as a web page',
        params: tokenParamsSchema,
        response: createFileResponseSchema('text/html'),
      },
    },
    async (request, reply) => {
      const { token } = request.params;
      const view = await loadLinkedView(request, token);
      const withdrawal = describeWithdrawal(view);
      if (withdrawal) return sendPage(reply, createWithdrawnPage(withdrawal));
      const fixes = await listItemFixes(db, view.orgId, view.id);
      return sendPage(
        reply,
        createInspectionPage(view, fixes, `${RECIPIENT_LINK_PREFIX}/${token}`),
      );
    },
  );

  app.get(
    '/:token/pdf',
    {
      config,
      schema: {
        tags,
        summary: 'Download the inspection of a score e-mail as a PDF',
        params: tokenParamsSchema,
        response: createFileResponseSchema('application/pdf'),
      },
    },
    async (request, reply) => {
      const view = await loadLinkedView(request, request.params.token);
      const withdrawal = describeWithdrawal(view);
      if (!withdrawal) return sendInspectionPdf(db, reply, view);
      reply.statusCode = 410;
      return sendPage(reply, createWithdrawnPage(withdrawal));
    },
  );

  registerLinkPhotoRoute(app, db, {
    pagePath: '/:token',
    schema: { tags, summary: 'Get a photo from the inspection of a score e-mail' },
    async findOrgId(_request, token, photoId) {
      const target = await findLinkTarget(context, token);
      if (!target || target.voidedAt) return null;
      return (await hasInspectionPhoto(db, target, photoId)) ? target.orgId : null;
    },
  });

  app.get(
    '/fonts/:subset',
    { config, schema: { hide: true, params: z.object({ subset: z.enum(FONT_SUBSETS) }) } },
    async ({ params: { subset } }, reply) => {
      const specifier = `@fontsource-variable/montserrat/files/montserrat-${subset}-wght-normal.woff2`;
      const font = await readFile(createRequire(import.meta.url).resolve(specifier));
      return reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
    },
  );
}

export async function registerRecipientLinkRoutes(app: App, context: AppContext): Promise<void> {
  // A scope of its own, in which errors are pages.
  await app.register(async (scope) => registerLinkRoutes(scope, context), {
    prefix: RECIPIENT_LINK_PREFIX,
  });
}
