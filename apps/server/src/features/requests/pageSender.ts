import { createI18n, resolveLanguage } from '@tallywalk/core';
import { SERVER_CATALOGUES } from '@tallywalk/core/messages/server';
import type { FastifyReply } from 'fastify';
import { html } from '../../html';
import { discardBody } from '../../http/errorHandler';
import { getLanguagePreferences } from '../../http/languagePreferences';
import { createPageLayout, type Page } from '../recipient-link/pages';
import { REQUEST_STYLES } from './requestStyles';

/** The recipient link's routes serve the fonts. */
const LAYOUT = createPageLayout('/r', { extraStyles: REQUEST_STYLES, hasForm: true });

export type RequestPage = Pick<Page, 'i18n' | 'title' | 'content' | 'footer'>;

export function sendPage(reply: FastifyReply, page: RequestPage): FastifyReply {
  discardBody(reply.request.raw);
  return reply
    .header('content-security-policy', LAYOUT.contentSecurityPolicy)
    .type('text/html; charset=utf-8')
    .send(LAYOUT.renderPage({ ...page, headerTitle: 'Tallywalk', senderName: '' }));
}

/** Its language is the browser's, since the organisation's would tell something about the token. */
export function sendMessagePage(
  reply: FastifyReply,
  name: 'unknownLabel' | 'unknownLink' | 'unavailable',
): FastifyReply {
  const language = resolveLanguage(getLanguagePreferences(reply.request));
  const i18n = createI18n(SERVER_CATALOGUES[language]);
  const title = i18n.t(`server.requestPages.messages.${name}.title`);
  const content = html`<section class="card">
    <h1>${title}</h1>
    <p>${i18n.t(`server.requestPages.messages.${name}.advice`)}</p>
  </section>`;
  return sendPage(reply, { i18n, title, content });
}
