import { DELIVERY_MODES, getLatestSummaryTimeMs, localeSchema } from '@tallywalk/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { createFileResponseSchema } from '../../http/downloads';
import { createValidationError } from '../../http/errorHandler';
import { createBrowserI18n, getLanguagePreferences } from '../../http/languagePreferences';
import { createReaderI18n } from '../../i18n';
import { findRecipientLocale } from '../email/recipientLocale';
import { loadRecipientChoices } from '../setup/recipientChoices';
import { getOrganisation } from '../setup/setupQueries';
import { listSubscriptions, saveRecipientChoice } from '../setup/siteRecipients';
import { findPreferencesOwner } from './linkQueries';
import { createPageSender } from './pages';
import { preparePageScope, throwUnknownLink } from './pageScope';
import {
  createPreferencesErrorPage,
  createPreferencesPage,
  createUnsubscribedPage,
  createUnsubscribePage,
  type PreferencesView,
} from './preferencesPages';
import { PREFERENCES_STYLES } from './preferencesStyles';

const PREFIX = '/preferences';

const config = { access: 'public' } as const;
const pageSchema = {
  tags: ['Recipient link'],
  params: z.object({ token: z.string() }),
  response: createFileResponseSchema('text/html'),
};

const choiceFormSchema = z.object({
  deliveryMode: z.enum([...DELIVERY_MODES, 'unchanged']),
  allowsMonthlyReport: z.stringbool().optional(),
  locale: localeSchema,
});

/** Reads both encodings that RFC 8058 allows. The last value of a repeated field applies. */
async function parseForm({ headers }: FastifyRequest, body: string) {
  const response = new Response(body, {
    headers: { 'content-type': headers['content-type'] ?? '' },
  });
  const formData = await response.formData().catch(() => {
    throw createValidationError([{ path: '', message: 'The body must be a form' }]);
  });
  return Object.fromEntries(formData);
}

function registerPages(app: App, context: AppContext): void {
  const { db, clock } = context;
  const sendPage = createPageSender({ extraStyles: PREFERENCES_STYLES, hasForm: true });

  function sendErrorPage(reply: FastifyReply, statusCode: 400 | 404 | 503): FastifyReply {
    const i18n = createBrowserI18n(reply.request);
    const errorName = ({ 400: 'invalid', 404: 'notFound', 503: 'unavailable' } as const)[
      statusCode
    ];
    return sendPage(reply.code(statusCode), createPreferencesErrorPage(i18n, errorName));
  }

  const getOwner = async (token: string) =>
    (await findPreferencesOwner(db, token)) ?? throwUnknownLink();

  async function loadView(request: FastifyRequest, token: string): Promise<PreferencesView> {
    const { orgId, email } = await getOwner(token);
    const organisation = await getOrganisation(db, orgId);
    const locale = await findRecipientLocale(db, { orgId, recipientEmail: email });
    const subscriptions = await listSubscriptions(db, { orgId, email });
    const findChoice = await loadRecipientChoices(db, orgId, [email]);
    return {
      i18n: createReaderI18n(organisation, getLanguagePreferences(request, locale)),
      organisationName: organisation.name,
      email,
      path: `${PREFIX}/${token}`,
      settings: subscriptions.filter(({ site }) => !site.archived).map(({ setting }) => setting),
      choice: findChoice(email),
      summaryTimeMs: getLatestSummaryTimeMs(clock.getTimeMs(), organisation.timeZone),
    };
  }

  preparePageScope(app);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, parseForm);
  app.setNotFoundHandler((_request, reply) => sendErrorPage(reply, 404));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode = 500 } = error;
    if (statusCode === 404) return sendErrorPage(reply, 404);
    if (statusCode < 500 && statusCode !== 429) return sendErrorPage(reply, 400);
    request.log.error({ err: error }, 'request failed');
    return sendErrorPage(reply, 503);
  });

  app.get(
    '/:token',
    {
      config,
      schema: {
        ...pageSchema,
        summary: "Show a recipient's e-mail choices as a web page",
      },
    },
    async (request, reply) => {
      const view = await loadView(request, request.params.token);
      return sendPage(reply, createPreferencesPage(view, { isSaved: false }));
    },
  );

  app.post(
    '/:token',
    {
      config,
      schema: { ...pageSchema, summary: "Save that page's form", body: choiceFormSchema },
    },
    async (request, reply) => {
      const { token } = request.params;
      const { deliveryMode, allowsMonthlyReport, locale } = request.body;
      await saveRecipientChoice(context, await getOwner(token), {
        locale,
        ...(deliveryMode !== 'unchanged' && { deliveryMode }),
        ...(allowsMonthlyReport !== undefined && { declinesMonthlyReport: !allowsMonthlyReport }),
      });
      return sendPage(
        reply,
        createPreferencesPage(await loadView(request, token), { isSaved: true }),
      );
    },
  );

  app.get(
    '/:token/unsubscribe',
    {
      config,
      schema: { ...pageSchema, summary: 'Ask whether to unsubscribe. It changes nothing' },
    },
    async (request, reply) =>
      sendPage(reply, createUnsubscribePage(await loadView(request, request.params.token))),
  );

  app.post(
    '/:token/unsubscribe',
    {
      config,
      schema: {
        ...pageSchema,
        summary: 'Unsubscribe with one click, as in RFC 8058',
        body: z.object({ 'List-Unsubscribe': z.literal('One-Click') }),
      },
    },
    async (request, reply) => {
      const { token } = request.params;
      await saveRecipientChoice(context, await getOwner(token), {
        deliveryMode: 'none',
        declinesMonthlyReport: true,
      });
      return sendPage(reply, createUnsubscribedPage(await loadView(request, token)));
    },
  );
}

export async function registerPreferencesRoutes(app: App, context: AppContext): Promise<void> {
  // A scope of its own, in which bodies are forms and errors are pages.
  await app.register(async (scope) => registerPages(scope, context), { prefix: PREFIX });
}
