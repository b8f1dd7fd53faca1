import { getCalendarDay, PALETTE, truncateText } from '@tallywalk/core';
import type { FastifyReply } from 'fastify';
import sumBy from 'lodash/sumBy.js';
import type { Database } from '../../db/database';
import { createLogoSvg, createScoreRingSvg, createSignatureSvg } from '../inspections/documentSvg';
import { createInspectionDocument, type DocumentSection } from '../inspections/inspectionDocument';
import type { InspectionView } from '../inspections/inspectionView';
import { setAttachmentName } from '../../http/downloads';
import { listItemFixes } from '../work-orders/itemFixes';
import { loadPdfPhotos } from './pdfPhotos';

const MAX_FILE_NAME_PART_LENGTH = 28;
/** Past either count, a PDF takes more than about a second. */
const LARGE_PDF_CHARACTER_COUNT = 50_000;
const LARGE_PDF_PHOTO_COUNT = 60;

function addSignatureImages(section: DocumentSection) {
  const items = section.items.map(({ signaturePath, ...item }) => ({
    ...item,
    signatureSvg: signaturePath && createSignatureSvg(signaturePath),
  }));
  return { ...section, items };
}

export async function sendInspectionPdf(
  db: Database,
  reply: FastifyReply,
  view: InspectionView,
): Promise<void> {
  const { i18n } = view;
  const fixes = await listItemFixes(db, view.orgId, view.id);
  const document = createInspectionDocument(view, fixes);
  const items = document.sections.flatMap((section) => section.items);
  const photoIds = items.flatMap((item) => [...item.photoIds, ...(item.fix?.photoIds ?? [])]);
  const characterCount = sumBy(
    items,
    ({ label, answerText, reasons, note }) => (label + answerText + reasons + note).length,
  );
  const { pdf } = await reply.server.pdfRenderer.renderPdf({
    key: `inspection ${view.orgId} ${view.id} ${i18n.language} ${JSON.stringify([fixes, view.voiding])}`,
    isLarge: characterCount > LARGE_PDF_CHARACTER_COUNT || photoIds.length > LARGE_PDF_PHOTO_COUNT,
    loadDocument: async () => ({
      templateName: 'inspection',
      i18n,
      data: {
        ...document,
        sections: document.sections.map(addSignatureImages),
        reportName: i18n.t('server.pdf.inspectionReport'),
      },
      files: {
        'logo.svg': Buffer.from(createLogoSvg(PALETTE.onPrimary)),
        'score-ring.svg': Buffer.from(createScoreRingSvg(document.score)),
        ...(await loadPdfPhotos(db, view.orgId, new Set(photoIds))),
      },
    }),
  });
  const names = [view.siteName, view.areaLabel].map((name) =>
    truncateText(name, MAX_FILE_NAME_PART_LENGTH),
  );
  const fileName = i18n.t('server.pdf.inspectionFileName', {
    names: names.join(' '),
    date: getCalendarDay(view.submittedAt, i18n.timeZone),
  });
  await setAttachmentName(reply, fileName).type('application/pdf').send(pdf);
}
