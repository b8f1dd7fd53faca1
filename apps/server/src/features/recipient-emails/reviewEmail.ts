import { sumTotals, type DateRange } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { createRecipientScope } from '../../access/accessScope';
import type { Queryable } from '../../db/database';
import { createReaderI18n } from '../../i18n';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { findRecipientLocale } from '../email/recipientLocale';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { createRecipientLinks } from '../inspections/recipientLinks';
import { TOTALS } from '../reports/reportQueries';
import { renderReviewPdf } from '../review/reviewPdf';
import { getOrganisation } from '../setup/setupQueries';
import { buildSiteList, buildTotalsBanner, formatLocation, type SiteTotals } from './figureBlocks';
import { listReviewedSites } from './reviewQueue';

async function loadSiteTotals(db: Queryable, scope: ReportScope, range: DateRange) {
  const { rows } = await db.execute<SiteTotals>(sql`
    select sites.name, ${TOTALS}
    from inspections join sites on (sites.org_id, sites.id) = (inspections.org_id, site_id)
    where ${matchInspections(scope, range)}
    group by sites.org_id, sites.id`);
  return rows;
}

export const renderReviewEmail: EmailRenderer = async (context, delivery) => {
  const { db } = context;
  const { orgId, recipientEmail, reviewRange } = delivery;
  const sites = await listReviewedSites(db, orgId, recipientEmail);
  if (!reviewRange || sites.length === 0) return 'unsubscribed';

  const organisation = await getOrganisation(db, orgId);
  const { name: organisationName, timeZone } = organisation;
  const readerLocale = await findRecipientLocale(db, delivery);
  const i18n = createReaderI18n(organisation, { readerLocale });
  const { t } = i18n;
  const siteIds = sites.map(({ id }) => id);
  const scope = { ...createRecipientScope(orgId), hasAllSites: false, siteIds, timeZone };
  const siteTotals = await loadSiteTotals(db, scope, reviewRange);
  const { fileName, pdf } = await renderReviewPdf(context, {
    orgId,
    siteIds,
    range: reviewRange,
    i18n,
  });
  const { preferencesUrl } = await createRecipientLinks(context, delivery);
  const location = formatLocation(i18n, sites);
  const period = i18n.formatPeriod(reviewRange);
  const content = renderEmail(i18n, {
    to: recipientEmail,
    subject: t('server.reviewEmail.subject', { location, period }),
    organisationName,
    heading: t('server.reviewEmail.heading', { period }),
    blocks: [
      siteTotals.length > 0
        ? buildTotalsBanner(i18n, sumTotals(siteTotals), location)
        : { type: 'paragraph', text: t('server.reviewEmail.noInspections') },
      ...(sites.length > 1 ? buildSiteList(i18n, siteTotals) : []),
      { type: 'paragraph', text: t('server.reviewEmail.attachment') },
    ],
    footer: t('server.reviewEmail.footer', { organisationName }),
    preferencesUrl,
  });
  return {
    ...content,
    attachments: [{ filename: fileName, contentType: 'application/pdf', content: pdf }],
  };
};
