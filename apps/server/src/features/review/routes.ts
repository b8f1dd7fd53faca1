import multipart from '@fastify/multipart';
import { ApiError, logoReplySchema, reviewQuerySchema, type LogoReply } from '@tallywalk/core';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { createFileResponseSchema, setAttachmentName } from '../../http/downloads';
import { encodeLogo } from '../photos/imageEncoding';
import { receivePhotoForm } from '../photos/photoForm';
import { listOwnSiteIds, loadReaderI18n } from '../setup/setupQueries';
import { deleteLogo, findLogo, saveLogo } from './logoQueries';
import { renderReviewPdf } from './reviewPdf';

const LOGO_PATH = '/admin/organisation/logo';

function createLogoReply(image: Buffer | null): LogoReply {
  return { dataUrl: image && `data:image/png;base64,${image.toString('base64')}` };
}

async function registerLogoRoutes(app: App, { db }: AppContext): Promise<void> {
  const config = { access: 'manageSetup' } as const;
  const schema = { tags: ['Set-up'], response: { 200: logoReplySchema } };
  const runExclusively = pLimit(1);
  await app.register(multipart);

  app.get(
    LOGO_PATH,
    { config, schema: { ...schema, summary: 'Get the logo that reviews show' } },
    async ({ user }) => createLogoReply(await findLogo(db, user.orgId)),
  );

  app.put(
    LOGO_PATH,
    {
      config: { ...config, formSchema: z.object({ file: z.file() }) },
      schema: { ...schema, summary: 'Upload a JPEG, PNG or WebP logo' },
    },
    async (request) => {
      const image = await receivePhotoForm(request, ({ readBytes }) =>
        runExclusively(async () => encodeLogo(await readBytes())),
      );
      await saveLogo(db, request.user.orgId, image);
      return createLogoReply(image);
    },
  );

  app.delete(
    LOGO_PATH,
    { config, schema: { ...schema, summary: 'Remove the logo' } },
    async ({ user }) => {
      await deleteLogo(db, user.orgId);
      return createLogoReply(null);
    },
  );
}

export async function registerReviewRoutes(app: App, context: AppContext): Promise<void> {
  const { db } = context;
  // A scope of its own, so that no other route accepts a multipart body.
  await app.register((scope) => registerLogoRoutes(scope, context));

  app.get(
    '/reports/pdf',
    {
      config: { access: 'useConsole' },
      // Fastify answers HEAD by generating the whole body.
      exposeHeadRoute: false,
      schema: {
        tags: ['Reports'],
        summary: 'Download the review of a client or a site as a PDF',
        querystring: reviewQuerySchema,
        response: createFileResponseSchema('application/pdf'),
      },
    },
    async ({ user, query: { from, to, ...filter } }, reply) => {
      const siteIds = await listOwnSiteIds(db, user, filter);
      if (siteIds.length === 0) {
        throw new ApiError('not_found', 'No site of the caller matches siteId and clientName');
      }
      const { orgId } = user;
      const i18n = await loadReaderI18n(db, user);
      const { fileName, pdf } = await renderReviewPdf(context, {
        orgId,
        siteIds,
        range: { from, to },
        i18n,
      });
      return setAttachmentName(reply, fileName).type('application/pdf').send(pdf);
    },
  );
}
