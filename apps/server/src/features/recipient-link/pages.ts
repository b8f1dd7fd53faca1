import { createHash } from 'node:crypto';
import { PALETTE, RECIPIENT_LINK_DAY_COUNT } from '@tallywalk/core';
import type { FastifyReply } from 'fastify';
import { html, type Html } from '../../html';
import type { ServerI18n } from '../../i18n';
import { createLogoSvg } from '../inspections/documentSvg';
import { createPageStyles } from './pageStyles';

/** The routes under it also serve the fonts of every page. */
export const RECIPIENT_LINK_PREFIX = '/r';

export interface Page {
  i18n: ServerI18n;
  title: string;
  /** Defaults to the name of an inspection's report. */
  headerTitle?: string;
  /** Shown under the header's title. */
  senderName: string;
  content: Html;
  footer?: string;
}

export function renderFields(fields: [label: string, value: string][]): Html {
  const rows = fields.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd dir="auto">${value}</dd>
      </div>`,
  );
  return html`<dl>${rows}</dl>`;
}

export function createMessagePage(i18n: ServerI18n, title: string, paragraphs: string[]): Page {
  const content = html`<section class="card">
    <h1>${title}</h1>
    ${paragraphs.map((text) => html`<p>${text}</p>`)}
  </section>`;
  return { i18n, title, senderName: 'Tallywalk', content };
}

/** The same for every cause, so that it tells nothing about the token. */
export function createNotFoundPage(i18n: ServerI18n): Page {
  return createMessagePage(i18n, i18n.t('server.recipientPage.notFound.title'), [
    i18n.t('server.recipientPage.notFound.cause', { dayCount: RECIPIENT_LINK_DAY_COUNT }),
    i18n.t('server.recipientPage.notFound.advice'),
  ]);
}

export function createUnavailablePage(i18n: ServerI18n): Page {
  return createMessagePage(i18n, i18n.t('server.recipientPage.unavailable.title'), [
    i18n.t('server.recipientPage.unavailable.advice'),
  ]);
}

/** Returns a function that sends a page in the shared frame, with its content security policy. */
export function createPageSender({ extraStyles = '', hasForm = false } = {}) {
  const styles = createPageStyles(RECIPIENT_LINK_PREFIX) + extraStyles;
  const styleHash = createHash('sha256').update(styles).digest('base64');
  const styleElement = { markup: `<style>${styles}</style>` };
  const iconUrl = `data:image/svg+xml,${encodeURIComponent(createLogoSvg(PALETTE.primary))}`;
  const contentSecurityPolicy = [
    "default-src 'none'",
    `style-src 'sha256-${styleHash}'`,
    "img-src 'self' data:",
    "font-src 'self'",
    "base-uri 'none'",
    hasForm ? "form-action 'self'" : "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
  const renderPage = ({ i18n, title, headerTitle, senderName, content, footer }: Page): string =>
    html`<!doctype html>
      <html lang="${i18n.language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="theme-color" content="${PALETTE.primary}" />
          <title>${title}</title>
          <link rel="icon" href="${iconUrl}" />
          ${styleElement}
        </head>
        <body>
          <header>
            <div>
              ${{ markup: createLogoSvg(PALETTE.onPrimary) }}
              <p>
                <strong>${headerTitle ?? i18n.t('server.pdf.inspectionReport')}</strong>
                ${senderName}
              </p>
            </div>
          </header>
          <main>${content}</main>
          ${footer !== undefined && html`<footer>${footer}</footer>`}
        </body>
      </html>`.markup;
  return (reply: FastifyReply, page: Page): FastifyReply =>
    reply
      .header('content-security-policy', contentSecurityPolicy)
      .type('text/html; charset=utf-8')
      .send(renderPage(page));
}
