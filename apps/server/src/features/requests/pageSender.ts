import { createI18n, resolveLanguage } from '@tallywalk/core';
import { SERVER_CATALOGUES } from '@tallywalk/core/messages/server';
import type { FastifyReply } from 'fastify';
import { html } from '../../html';
import { discardBody } from '../../http/errorHandler';
import { getLanguagePreferences } from '../../http/languagePreferences';
import { createPageSender, type Page } from '../recipient-link/pages';
import { REQUEST_STYLES } from './requestStyles';

const sendFormPage = createPageSender({ extraStyles: REQUEST_STYLES, hasForm: true });

export type RequestPage = Pick<Page, 'i18n' | 'title' | 'content' | 'footer'>;

export function sendRequestPage(reply: FastifyReply, page: RequestPage): FastifyReply {
  discardBody(reply.request.raw);
  return sendFormPage(reply, { ...page, headerTitle: 'Tallywalk', senderName: '' });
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
  return sendRequestPage(reply, { i18n, title, content });
}
