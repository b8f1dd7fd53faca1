import { PALETTE, RADII } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import escape from 'lodash/escape.js';
import type { EmailContent } from './mailer';

/** Every string is plain text, which the layout escapes. */
export type EmailBlock =
  | { type: 'paragraph'; text: string }
  | {
      type: 'banner';
      tone: 'primary' | 'success' | 'warning' | 'error';
      title: string;
      text: string;
    }
  | { type: 'button'; label: string; url: string }
  | { type: 'fields'; fields: [label: string, value: string][] }
  | { type: 'quote'; title: string; text: string }
  | { type: 'list'; title: string; items: { label: string; value: string; text: string }[] };

export interface EmailDocument {
  subject: string;
  organisationName: string;
  heading: string;
  /** Falsy entries are skipped. */
  blocks: (EmailBlock | false | null | undefined)[];
  /** Says why the reader gets the message. */
  footer: string;
}

// Mail clients drop style sheets and web fonts, so styles are inline and the fonts are the device's.
const FONT_FAMILY = "Montserrat,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const BLOCK_MARGIN = 'margin:0 0 20px';
const ROW_STYLE = `padding:9px 0;border-top:1px solid ${PALETTE.border};vertical-align:top`;
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

function escapeText(text: string): string {
  return escape(text).replace(/\r\n?|\n/g, '<br>');
}

function renderTitleHtml(title: string): string {
  return `<h2 style="margin:0 0 8px;font-size:16px">${escapeText(title)}</h2>`;
}

function renderTableHtml(rowsHtml: string[]): string {
  const bodyHtml = rowsHtml.map((rowHtml) => `<tr>${rowHtml}</tr>`).join('\n');
  return `<table ${TABLE_ATTRIBUTES} style="${BLOCK_MARGIN};table-layout:fixed">${bodyHtml}</table>`;
}

function renderBlockHtml(block: EmailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return `<p style="${BLOCK_MARGIN}">${escapeText(block.text)}</p>`;
    case 'banner':
      return `<div style="${BLOCK_MARGIN};padding:14px 16px;border-radius:${RADII.control}px;background:${PALETTE[`${block.tone}Tint`]};color:${PALETTE[block.tone]}">
<div style="font-size:22px;line-height:1.3;font-weight:700">${escapeText(block.title)}</div>
<div>${escapeText(block.text)}</div></div>`;
    case 'button':
      return `<p style="${BLOCK_MARGIN}"><a href="${escape(block.url)}" style="display:block;padding:13px 20px;border-radius:${RADII.control}px;background:${PALETTE.primary};color:${PALETTE.onPrimary};font-weight:700;text-align:center;text-decoration:none">${escapeText(block.label)}</a></p>`;
    case 'fields':
      return renderTableHtml(
        block.fields.map(
          ([label, value]) =>
            `<td width="100" style="${ROW_STYLE};color:${PALETTE.mutedText}">${escapeText(label)}</td>
<td style="${ROW_STYLE}">${escapeText(value)}</td>`,
        ),
      );
    case 'quote':
      return `${renderTitleHtml(block.title)}
<p style="${BLOCK_MARGIN};padding:12px 14px;border:1px solid ${PALETTE.border};border-radius:${RADII.control}px;background:${PALETTE.card}">${escapeText(block.text)}</p>`;
    case 'list':
      return (
        renderTitleHtml(block.title) +
        renderTableHtml(
          block.items.map(
            ({ label, value, text }) =>
              `<td style="${ROW_STYLE}"><div style="font-weight:600">${escapeText(label)}</div>
<div style="color:${PALETTE.mutedText}">${escapeText(text)}</div></td>
<td width="56" align="right" style="${ROW_STYLE};font-weight:700;color:${PALETTE.error}">${escapeText(value)}</td>`,
          ),
        )
      );
  }
}

function indentText(text: string): string {
  return text.replace(/^(?=.)/gm, '  ');
}

function renderBlockText(block: EmailBlock): string {
  switch (block.type) {
    case 'paragraph':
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
        ...block.items.flatMap(({ label, value, text }) => [
          `- ${label}: ${value}`,
          indentText(text),
        ]),
      ]).join('\n');
  }
}

/** Renders the text part and the HTML part from one description. The HTML loads nothing. */
export function renderEmail(document: EmailDocument): EmailContent {
  const { organisationName, heading, footer } = document;
  const subject = document.subject.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const blocks = compact(document.blocks);
  const signature = `Sent by Tallywalk for ${organisationName}`;
  const html = `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(subject)}</title></head>
<body style="margin:0;background:${PALETTE.card}">
<table ${TABLE_ATTRIBUTES} align="center" style="max-width:600px;table-layout:fixed;background:${PALETTE.surface};color:${PALETTE.text};font-family:${FONT_FAMILY};font-size:15px;line-height:1.45;overflow-wrap:break-word">
<tr><td style="padding:14px 20px;background:${PALETTE.primary};color:${PALETTE.onPrimary};font-size:17px;font-weight:700">${escapeText(organisationName)}</td></tr>
<tr><td style="padding:20px">
<h1 style="margin:0 0 16px;font-size:20px;line-height:1.3;color:${PALETTE.primary}">${escapeText(heading)}</h1>
${blocks.map(renderBlockHtml).join('\n')}
<p style="margin:0;padding-top:14px;border-top:1px solid ${PALETTE.border};font-size:13px;color:${PALETTE.mutedText}">${escapeText(`${footer}\n${signature}`)}</p>
</td></tr></table></body></html>
`;
  const text = [heading, ...blocks.map(renderBlockText), `${footer}\n${signature}\n`].join('\n\n');
  return { subject, text, html };
}
