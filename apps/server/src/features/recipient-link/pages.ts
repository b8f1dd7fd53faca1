import { createHash } from 'node:crypto';
import { PALETTE, RECIPIENT_LINK_DAY_COUNT } from '@tallywalk/core';
import { createLogoSvg, createScoreRingSvg } from '../inspections/documentSvg';
import type {
  DocumentChip,
  DocumentItem,
  InspectionDocument,
} from '../inspections/inspectionDocument';
import { html, type Html } from '../../html';
import { createPageStyles } from './pageStyles';

export interface Page {
  title: string;
  /** Shown under the header's title. */
  senderName: string;
  content: Html;
  footer?: string;
}

function createMessagePage(title: string, paragraphs: string[]): Page {
  const content = html`<section class="card">
    <h1>${title}</h1>
    ${paragraphs.map((text) => html`<p>${text}</p>`)}
  </section>`;
  return { title, senderName: 'Tallywalk', content };
}

/** The same for every cause, so that it tells nothing about the token. */
export const NOT_FOUND_PAGE = createMessagePage("This link doesn't open a report", [
  `A link works for ${RECIPIENT_LINK_DAY_COUNT} days, and only while you are on the site's recipient list.`,
  'If you copied it, check that you have all of it. Otherwise, ask the people who sent the e-mail for a PDF of the report.',
]);

export const UNAVAILABLE_PAGE = createMessagePage("We can't open the report just now", [
  'The problem is on our side. Try again in a minute.',
]);

function renderChip({ text, tone }: DocumentChip): Html {
  return html`<span class="chip ${tone}">${text}</span>`;
}

function renderItem({ label, rating, note, photoIds }: DocumentItem, linkPath: string): Html {
  const photos = photoIds.map((photoId, photoIndex) => {
    const path = `${linkPath}/photos/${photoId}`;
    const description = `${label}, photo ${photoIndex + 1} of ${photoIds.length}`;
    return html`<a href="${path}"
      ><img src="${path}?size=thumbnail" alt="${description}" loading="lazy"
    /></a>`;
  });
  return html`<li>
    <h3 dir="auto">${label}</h3>
    ${renderChip(rating)} ${note && html`<p class="note" dir="auto">${note}</p>`}
    ${photos.length > 0 && html`<div class="photos">${photos}</div>`}
  </li>`;
}

export function createInspectionPage(document: InspectionDocument, linkPath: string): Page {
  const { score } = document;
  const fields = document.fields.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  const sections = document.sections.map(
    ({ heading, items }) =>
      html`<h2>${heading}</h2>
        <ul>
          ${items.map((item) => renderItem(item, linkPath))}
        </ul>`,
  );
  return {
    title: document.title,
    senderName: document.organisationName,
    footer: `Made with Tallywalk. Anyone with this link can read the report for ${RECIPIENT_LINK_DAY_COUNT} days after it was sent. Download the PDF to keep it.`,
    content: html`<section class="card">
        <div class="overview">
          <div class="score" role="img" aria-label="Score ${score.text} out of 100">
            ${{ markup: createScoreRingSvg(score) }}<span>${score.text}</span>
          </div>
          <div>
            ${renderChip(score.band)}
            <h1>${document.heading}</h1>
            <p class="muted">${document.subheading}</p>
          </div>
        </div>
        <dl>${fields}</dl>
        <a class="button" href="${linkPath}/pdf">Download PDF</a>
      </section>
      ${sections}`,
  };
}

/** Returns the frame that all pages share, and the content security policy that it needs. */
export function createPageLayout(basePath: string) {
  const styles = createPageStyles(basePath);
  const styleHash = createHash('sha256').update(styles).digest('base64');
  const styleElement = { markup: `<style>${styles}</style>` };
  const iconUrl = `data:image/svg+xml,${encodeURIComponent(createLogoSvg(PALETTE.primary))}`;
  return {
    contentSecurityPolicy: [
      "default-src 'none'",
      `style-src 'sha256-${styleHash}'`,
      "img-src 'self' data:",
      "font-src 'self'",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    renderPage: ({ title, senderName, content, footer }: Page): string =>
      html`<!doctype html>
        <html lang="en">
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
                <p><strong>Inspection report</strong> ${senderName}</p>
              </div>
            </header>
            <main>${content}</main>
            ${footer !== undefined && html`<footer>${footer}</footer>`}
          </body>
        </html>`.markup,
  };
}
