import {
  ApiError,
  getAppSchemeUrl,
  labelRequestFormSchema,
  messageSchema,
  MINUTE_MS,
} from '@tallywalk/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { getClientNetwork } from '../../http/clientNetwork';
import { createFileResponseSchema } from '../../http/downloads';
import { getLanguagePreferences } from '../../http/languagePreferences';
import { createReaderI18n, type ServerI18n } from '../../i18n';
import type { FormFields } from '../photos/multipartForm';
import { tokenSchema } from '../recipient-link/pageScope';
import { createLabelPage, type FormState } from './labelPage';
import { sendRequestPage } from './pageSender';
import { receiveRequestForm } from './requestForm';
import type { RequestIntake } from './requestIntake';
import { findLabel, type Label } from './requestQueries';
import { getStatusPath } from './statusPage';

const tags = ['Requests'];
const params = z.object({ labelToken: tokenSchema });
const issuesSchema = z.array(messageSchema.extend({ path: z.string() })).catch([]);
const retrySchema = z.object({ retryAfterSeconds: z.number() });

/** Sets the status of `reply` for `error`, and returns what the form says of it. */
function describeFailure(
  reply: FastifyReply,
  { t, formatMessage, formatDuration }: ServerI18n,
  error: unknown,
): Omit<FormState, 'fields'> {
  const fallback = { errors: {}, notice: t('server.requestPages.failures.other') };
  if (!(error instanceof ApiError)) {
    reply.code(503).log.error({ err: error }, 'request failed');
    return fallback;
  }
  reply.code(error.statusCode);
  if (error.code === 'forbidden') {
    return { errors: {}, notice: t('server.requestPages.failures.notAccepted') };
  }
  const { retryAfterSeconds } = retrySchema.safeParse(error.details).data ?? {};
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
    const duration = formatDuration(Math.ceil(retryAfterSeconds / 60) * MINUTE_MS);
    return { errors: {}, notice: t('server.requestPages.failures.rateLimited', { duration }) };
  }
  const errors: FormFields = Object.fromEntries(
    issuesSchema.parse(error.details).map((issue) => [issue.path, formatMessage(issue)]),
  );
  if (error.code === 'payload_too_large') errors.photo = t('common.requests.photoTooLarge');
  if (Object.keys(errors).length === 0) return fallback;
  return { errors, notice: t('server.requestPages.failures.invalid') };
}

export function registerLabelPageRoutes(
  app: App,
  context: AppContext,
  intake: RequestIntake,
): void {
  const { publicUrl, iosAppId, androidApp } = context.settings;

  async function loadLabel(request: FastifyRequest, labelToken: string) {
    const label = await intake.runQueries(getClientNetwork(request), () =>
      findLabel(context.db, labelToken),
    );
    if (!label) throw new ApiError('not_found', 'The label is unknown, replaced or archived');
    const i18n = createReaderI18n(label.organisation, getLanguagePreferences(request));
    const appUrl = iosAppId && androidApp ? null : getAppSchemeUrl(publicUrl, `/a/${labelToken}`);
    return { label, i18n, appUrl };
  }

  async function submitForm(
    request: FastifyRequest,
    { orgId, siteId, areaId, labelToken, assigneeId }: Label,
    { language }: ServerI18n,
    fields: FormFields,
  ): Promise<string> {
    if (!assigneeId) throw new ApiError('forbidden', `Site ${siteId} accepts no requests`);
    const sender = { orgId, siteId, labelToken, network: getClientNetwork(request) };
    await intake.admitSubmission(sender);
    const form = { schema: labelRequestFormSchema, fields };
    return receiveRequestForm(request, form, ({ name, email, ...values }, photo) => {
      const requester = { name: name ?? '', email: email ?? '' };
      const submission = { orgId, siteId, areaId, assigneeId, requester, language, photo };
      return intake.submitRequest({ ...sender, email }, { ...values, ...submission });
    });
  }

  app.get(
    '/a/:labelToken',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: "Show a door label's page, with the request form where the site accepts requests",
        params,
        response: createFileResponseSchema('text/html'),
      },
    },
    async (request, reply) => {
      const { label, i18n, appUrl } = await loadLabel(request, request.params.labelToken);
      // With `no-store`, some browsers empty the form on Back.
      reply.header('cache-control', 'private, no-cache');
      return sendRequestPage(reply, createLabelPage(i18n, label, appUrl));
    },
  );

  app.post(
    '/a/:labelToken',
    {
      config: {
        access: 'public',
        formSchema: labelRequestFormSchema.extend({ photo: z.file().optional() }),
      },
      schema: {
        tags,
        summary: 'Make a request, and redirect to its status page',
        params,
        response: { 303: z.null().describe('Location is the status page') },
      },
    },
    async (request, reply) => {
      const { label, i18n, appUrl } = await loadLabel(request, request.params.labelToken);
      const fields: FormFields = {};
      try {
        const statusToken = await submitForm(request, label, i18n, fields);
        return await reply.redirect(getStatusPath(statusToken), 303);
      } catch (error) {
        const form = { fields, ...describeFailure(reply, i18n, error) };
        return sendRequestPage(reply, createLabelPage(i18n, label, appUrl, form));
      }
    },
  );
}
