import { truncateText, type DateRange } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { createRecipientScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { AppContext } from '../../context';
import { areas } from '../../db/schema';
import { cleanFileName } from '../../http/downloads';
import type { ServerI18n } from '../../i18n';
import { loadPdfPhotos } from '../exports/pdfPhotos';
import { findLogo } from './logoQueries';
import { loadReviewData } from './reviewData';
import { createReviewDocument } from './reviewDocument';

/** Past this count, a review takes more than about a second. */
const LARGE_REVIEW_AREA_COUNT = 300;
const MAX_FILE_NAME_PART_LENGTH = 70;

interface ReviewRequest {
  orgId: string;
  /** The caller checks that the reader may have these. */
  siteIds: string[];
  range: DateRange;
  i18n: ServerI18n;
}

/** Renders what a client of `siteIds` may see, whoever the reader is. */
export async function renderReviewPdf(
  context: Pick<AppContext, 'db' | 'clock' | 'pdfRenderer'>,
  { orgId, siteIds, range, i18n }: ReviewRequest,
) {
  const { db } = context;
  const scope = {
    ...createRecipientScope(orgId),
    hasAllSites: false,
    siteIds,
    timeZone: i18n.timeZone,
  };

  async function loadDocument() {
    const document = createReviewDocument(i18n, await loadReviewData(context, scope, range));
    const photoIds = compact(document.fixes.flatMap(({ photos }) => photos.map(({ id }) => id)));
    const logo = await findLogo(db, orgId);
    return {
      templateName: 'review',
      i18n,
      data: { ...document, hasLogo: logo !== null },
      files: {
        ...(logo && { 'logo.png': logo }),
        ...(await loadPdfPhotos(db, orgId, new Set(photoIds))),
      },
    };
  }

  const { pdf, data: document } = await context.pdfRenderer.renderPdf({
    key: ['review', orgId, range.from, range.to, i18n.language, ...siteIds.toSorted()].join(' '),
    isLarge: (await db.$count(areas, matchRecords(areas, scope))) > LARGE_REVIEW_AREA_COUNT,
    loadDocument,
  });
  const fileName = i18n.t('server.review.fileName', {
    name: truncateText(document.scopeName, MAX_FILE_NAME_PART_LENGTH),
    period: i18n.formatPeriod(range),
  });
  return { fileName: cleanFileName(fileName), pdf, document };
}
