import { PALETTE, RADII } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { html, type Html } from '../../html';
import type { ServerI18n } from '../../i18n';
import type { EmailContent } from './mailer';

type Tone = 'primary' | 'success' | 'warning' | 'error';

/** Every string is plain text, which the layout escapes. */
export type EmailBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'banner'; tone: Tone; title: string; text: string }
  | { type: 'notice'; tone: Tone; text: string }
  | { type: 'button'; label: string; url: string }
  | { type: 'fields'; fields: [label: string, value: string][] }
  | { type: 'quote'; title: string; text: string }
  | {
      type: 'list';
      title: string;
      items: { label: string; value?: string; text: string; url?: string }[];
      /** `error` unless given. */
      valueColour?: 'error' | 'text';
    };

export interface EmailDocument {
  /** The recipient's current address. */
  to: string;
  subject: string;
  organisationName: string;
  heading: string;
  /** Falsy entries are skipped. */
  blocks: (EmailBlock | false | null | undefined)[];
  /** Says why the reader gets the message. */
  footer: string;
  /** For a site's recipient. It adds the link to their choices, and one-click unsubscribe. */
  preferencesUrl?: string;
  /** For a user. It adds the link to the page on which they turn the message off. */
  accountUrl?: string;
}

// Mail clients drop style sheets and web fonts, so styles are inline and the fonts are the device's.
const FONT_FAMILY = "Montserrat,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const SHORT_VALUE_LENGTH = 5;
const BLOCK_MARGIN = 'margin:0 0 20px';
const ROW_STYLE = `padding:9px 0;border-top:1px solid ${PALETTE.border};vertical-align:top`;
const BOX_STYLE = `${BLOCK_MARGIN};padding:14px 16px;border-radius:${RADII.control}px`;
const TABLE_ATTRIBUTES = html`role="presentation" width="100%" cellpadding="0" cellspacing="0"`;

function getToneStyle(tone: Tone): string {
  return `${BOX_STYLE};background:${PALETTE[`${tone}Tint`]};color:${PALETTE[tone]}`;
}

function renderLinesHtml(text: string): Html[] {
  return text.split(/\r\n?|\n/).map((line, index) => html`${index > 0 && html`<br />`}${line}`);
}

function renderLinkHtml(label: string, url: string): Html {
  return html`<a href="${url}" style="color:${PALETTE.primary}">${label}</a>`;
}

function renderTitleHtml(title: string): Html {
  return html`<h2 style="margin:0 0 8px;font-size:16px">${title}</h2>`;
}

function renderTableHtml(rows: Html[]): Html {
  return html`<table ${TABLE_ATTRIBUTES} style="${BLOCK_MARGIN};table-layout:fixed">
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells}
        </tr>`,
    )}
  </table>`;
}

function renderBlockHtml(block: EmailBlock): Html {
  switch (block.type) {
    case 'paragraph':
      return html`<p style="${BLOCK_MARGIN}">${renderLinesHtml(block.text)}</p>`;
    case 'banner':
      return html`<div style="${getToneStyle(block.tone)}">
        <div style="font-size:22px;line-height:1.3;font-weight:700">${block.title}</div>
        <div>${renderLinesHtml(block.text)}</div>
      </div>`;
    case 'notice':
      return html`<p style="${getToneStyle(block.tone)};font-weight:600">
        ${renderLinesHtml(block.text)}
      </p>`;
    case 'button':
      return html`<p style="${BLOCK_MARGIN}">
        <a
          href="${block.url}"
          style="display:block;padding:13px 20px;border-radius:${RADII.control}px;background:${PALETTE.primary};color:${PALETTE.onPrimary};font-weight:700;text-align:center;text-decoration:none"
          >${block.label}</a
        >
      </p>`;
    case 'fields':
      return renderTableHtml(
        block.fields.map(
          ([label, value]) =>
            html`<td width="104" style="${ROW_STYLE};padding-right:8px;color:${PALETTE.mutedText}">
                ${label}
              </td>
              <td style="${ROW_STYLE}">${value}</td>`,
        ),
      );
    case 'quote':
      return html`${renderTitleHtml(block.title)}
        <p style="${BOX_STYLE};border:1px solid ${PALETTE.border};background:${PALETTE.card}">
          ${renderLinesHtml(block.text)}
        </p>`;
    case 'list': {
      const valueColour = PALETTE[block.valueColour ?? 'error'];
      const hasLongValue = block.items.some(({ value = '' }) => value.length > SHORT_VALUE_LENGTH);
      const rows = block.items.map(
        ({ label, value = '', text, url }) =>
          html`<td style="${ROW_STYLE}">
              <div style="font-weight:600">${url ? renderLinkHtml(label, url) : label}</div>
              <div style="color:${PALETTE.mutedText}">${renderLinesHtml(text)}</div>
            </td>
            <td
              width="${hasLongValue ? '35%' : 56}"
              align="right"
              style="${ROW_STYLE};padding-left:8px;font-weight:700;color:${valueColour}"
            >
              ${value}
            </td>`,
      );
      return html`${renderTitleHtml(block.title)}${renderTableHtml(rows)}`;
    }
  }
}

function indentText(text: string): string {
  return text.replace(/^(?=.)/gm, '  ');
}

function renderBlockText(block: EmailBlock): string {
  switch (block.type) {
    case 'paragraph':
    case 'notice':
      return block.text;
    case 'banner':
      return `${block.title}\n${block.text}`;
    case 'button':
      return `${block.label}:\n${block.url}`;
    case 'fields':
      return block.fields.map(([label, value]) => `${label}: ${value}`).join('\n');
    case 'quote':
      return `${block.title}\n${indentText(block.text)}`;
    case 'list':
      return compact([
        block.title,
        ...block.items.flatMap(({ label, value, text, url = '' }) => [
          value ? `- ${label}: ${value}` : `- ${label}`,
          indentText(text),
          indentText(url),
        ]),
      ]).join('\n');
  }
}

/** RFC 8058. */
function createUnsubscribeHeaders(preferencesUrl: string) {
  return {
    'List-Unsubscribe': `<${preferencesUrl}/unsubscribe>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

/** Renders the text part and the HTML part from one description. The HTML loads nothing. */
export function renderEmail({ t, language }: ServerI18n, document: EmailDocument): EmailContent {
  const { to, organisationName, heading, footer, preferencesUrl, accountUrl } = document;
  const subject = document.subject.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const blocks = compact(document.blocks);
  const signature = t('server.emailLayout.signature', { organisationName });
  const links = compact([
    preferencesUrl && { label: t('server.emailLayout.preferences'), url: preferencesUrl },
    accountUrl && { label: t('server.emailLayout.turnOff'), url: accountUrl },
  ]);
  const linksHtml = links.map(({ label, url }) => html`${renderLinkHtml(label, url)}<br />`);
  const { markup } = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;background:${PALETTE.card}">
        <table
          ${TABLE_ATTRIBUTES}
          align="center"
          style="max-width:600px;table-layout:fixed;background:${PALETTE.surface};color:${PALETTE.text};font-family:${FONT_FAMILY};font-size:15px;line-height:1.45;overflow-wrap:break-word"
        >
          <tr>
            <td
              style="padding:14px 20px;background:${PALETTE.primary};color:${PALETTE.onPrimary};font-size:17px;font-weight:700"
            >
              ${organisationName}
            </td>
          </tr>
          <tr>
            <td style="padding:20px">
              <h1 style="margin:0 0 16px;font-size:20px;line-height:1.3;color:${PALETTE.primary}">
                ${heading}
              </h1>
              ${blocks.map(renderBlockHtml)}
              <p
                style="margin:0;padding-top:14px;border-top:1px solid ${PALETTE.border};font-size:13px;color:${PALETTE.mutedText}"
              >
                ${footer}<br />${linksHtml}${signature}
              </p>
            </td>
          </tr>
        </table>
      </body>
    </html> `;
  const footerLines = [footer, ...links.map(({ label, url }) => `${label}:\n${url}`), signature];
  const text = [heading, ...blocks.map(renderBlockText), `${footerLines.join('\n')}\n`].join(
    '\n\n',
  );
  return {
    to,
    subject,
    text,
    html: markup,
    ...(preferencesUrl && { headers: createUnsubscribeHeaders(preferencesUrl) }),
  };
}
