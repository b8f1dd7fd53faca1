import type { FastifyReply } from 'fastify';
import { discardBody } from '../../http/errorHandler';
import { createBrowserI18n } from '../../http/languagePreferences';
import { createMessagePage, createPageSender, type Page } from '../recipient-link/pages';
import { REQUEST_STYLES } from './requestStyles';

const sendFormPage = createPageSender({ extraStyles: REQUEST_STYLES, hasForm: true });

export type RequestPage = Pick<Page, 'i18n' | 'title' | 'content' | 'footer'>;

export function sendRequestPage(reply: FastifyReply, page: RequestPage): FastifyReply {
  discardBody(reply.request.raw);
  return sendFormPage(reply, { ...page, headerTitle: 'Tallywalk', senderName: '' });
}

export function sendMessagePage(
  reply: FastifyReply,
  name: 'unknownLabel' | 'unknownLink' | 'unavailable',
): FastifyReply {
  const i18n = createBrowserI18n(reply.request);
  const title = i18n.t(`server.requestPages.messages.${name}.title`);
  const advice = i18n.t(`server.requestPages.messages.${name}.advice`);
  return sendRequestPage(reply, createMessagePage(i18n, title, [advice]));
}
