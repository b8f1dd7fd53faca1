import { RECIPIENT_LINK_DAY_COUNT, type ItemFix } from '@tallywalk/core';
import { html, type Html } from '../../html';
import type { ServerI18n } from '../../i18n';
import type { DocumentChip, DocumentItem } from '../inspections/documentItems';
import { createScoreRingSvg, createSignatureSvg } from '../inspections/documentSvg';
import { createInspectionDocument } from '../inspections/inspectionDocument';
import type { InspectionView } from '../inspections/inspectionView';
import { renderFields, type Page } from './pages';

function renderChip({ text, tone }: DocumentChip): Html {
  return html`<span class="chip ${tone}">${text}</span>`;
}

function renderParagraph(className: string, text: string): Html | false {
  return text !== '' && html`<p class="${className}" dir="auto">${text}</p>`;
}

function renderPhotos({ t }: ServerI18n, photoIds: string[], label: string, linkPath: string) {
  const photos = photoIds.map((photoId, photoIndex) => {
    const path = `${linkPath}/photos/${photoId}`;
    const position = { photoNumber: photoIndex + 1, photoCount: photoIds.length };
    const description = t('server.recipientPage.photo', { label, ...position });
    return html`<a href="${path}"
      ><img src="${path}?size=thumbnail" alt="${description}" loading="lazy"
    /></a>`;
  });
  return photos.length > 0 && html`<div class="photos">${photos}</div>`;
}

function renderEvidence(
  i18n: ServerI18n,
  { label, photoIds, fix }: DocumentItem,
  linkPath: string,
) {
  if (!fix?.photoIds.length) return renderPhotos(i18n, photoIds, label, linkPath);
  const renderGroup = (heading: string, ids: string[]) =>
    ids.length > 0 &&
    html`<figure>
      <figcaption>${heading}</figcaption>
      ${renderPhotos(i18n, ids, `${label} (${heading})`, linkPath)}
    </figure>`;
  return html`<div class="proof">
    ${renderGroup(i18n.t('common.proof.before'), photoIds)}
    ${renderGroup(i18n.t('common.proof.after'), fix.photoIds)}
  </div>`;
}

function renderItem(i18n: ServerI18n, item: DocumentItem, linkPath: string): Html {
  const { label, answerChip, signaturePath } = item;
  const tags = item.fix ? [item.fix.chip, ...item.tags] : item.tags;
  const details = [
    tags.length > 0 && html`<div class="tags">${tags.map(renderChip)}</div>`,
    renderParagraph('caption', item.caption),
    signaturePath !== null && { markup: createSignatureSvg(signaturePath) },
    renderParagraph('answer', item.answerText),
    renderParagraph('reasons', item.reasons),
    renderParagraph('note', item.note),
    renderEvidence(i18n, item, linkPath),
  ];
  return html`<li>
    <div class="row">
      <h3 dir="auto">${label}</h3>
      ${answerChip !== null && renderChip(answerChip)}
    </div>
    ${details}
  </li>`;
}

export function createInspectionPage(
  view: InspectionView,
  fixes: ItemFix[],
  linkPath: string,
): Page {
  const { i18n } = view;
  const { t } = i18n;
  const document = createInspectionDocument(view, fixes);
  const { score } = document;
  const scoreLabel = t('server.recipientPage.score', { score: score.text });
  const notices = document.notices.map(({ tone, text }) => renderParagraph(tone, text));
  const sections = document.sections.map(
    ({ heading, scoreText, items }) =>
      html`<h2>
          <span dir="auto">${heading}</span>
          ${scoreText !== null && html`<data value="${scoreText}">${scoreText}</data>`}
        </h2>
        <ul>
          ${items.map((item) => renderItem(i18n, item, linkPath))}
        </ul>`,
  );
  return {
    i18n,
    title: document.title,
    senderName: document.organisationName,
    footer: t('server.recipientPage.footer', { dayCount: RECIPIENT_LINK_DAY_COUNT }),
    content: html`<section class="card">
        <div class="overview">
          <div class="score" role="img" aria-label="${scoreLabel}">
            ${{ markup: createScoreRingSvg(score) }}<span>${score.text}</span>
          </div>
          <div>
            ${renderChip(score.band)}
            <h1>${document.heading}</h1>
            <p class="muted">${document.subheading}</p>
          </div>
        </div>
        ${notices.length > 0 && html`<div class="notices">${notices}</div>`}
        ${renderFields(document.fields)}
        <a class="button" href="${linkPath}/pdf">${t('server.recipientPage.downloadPdf')}</a>
      </section>
      ${sections}`,
  };
}
