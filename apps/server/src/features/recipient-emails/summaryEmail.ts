import {
  formatResult,
  formatScore,
  getAreaLabel,
  hasCriticalFailure,
  RECIPIENT_LINK_DAY_COUNT,
  sumTotals,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { createReaderI18n, type ServerI18n } from '../../i18n';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { findRecipientLocale } from '../email/recipientLocale';
import { createRecipientLinks } from '../inspections/recipientLinks';
import { getOrganisation } from '../setup/setupQueries';
import {
  buildList,
  buildSiteList,
  buildTotalsBanner,
  formatCounts,
  formatLocation,
  LISTED_ROW_COUNT,
  type SiteTotals,
} from './summaryBlocks';
import { listSummaryRows, type SummaryRow } from './summaryQueries';

const LISTED_LABEL_COUNT = 3;

function calculateSiteTotals(rows: SummaryRow[]): SiteTotals[] {
  return Object.values(groupBy(rows, 'siteId')).map((siteRows) => ({
    name: siteRows[0]?.siteName ?? '',
    inspectionCount: siteRows.length,
    scoreTenthsSum: sumBy(siteRows, 'scoreTenths'),
    passedCount: siteRows.filter((row) => row.passed).length,
  }));
}

function describeInspection(i18n: ServerI18n, row: SummaryRow, showsSite: boolean): string {
  const { t } = i18n;
  const labels = row.failingLabels.slice(0, LISTED_LABEL_COUNT).join('; ');
  const otherCount = row.failingLabels.length - LISTED_LABEL_COUNT;
  const details = [
    showsSite && row.siteName,
    row.area.groupName,
    row.templateName,
    i18n.formatDateTime(row.submittedAt),
  ];
  return compact([
    (row.isPartial || hasCriticalFailure(row)) && formatResult(i18n, row),
    compact(details).join(' · '),
    labels &&
      t('server.summaryEmail.failingItems', {
        labels: otherCount > 0 ? t('common.results.labelsAndMore', { labels, otherCount }) : labels,
      }),
  ]).join('\n');
}

export const renderSummaryEmail: EmailRenderer = async (context, delivery) => {
  const { db } = context;
  const rows = await listSummaryRows(db, delivery);
  if (!delivery.summary || rows.length === 0) return 'obsolete';

  const organisation = await getOrganisation(db, delivery.orgId);
  const readerLocale = await findRecipientLocale(db, delivery);
  const i18n = createReaderI18n(organisation, { readerLocale });
  const { t } = i18n;
  const [passedRows, failedRows] = partition(rows, 'passed');
  const listedIds = [failedRows, passedRows].flatMap((list) =>
    list.slice(0, LISTED_ROW_COUNT).map(({ id }) => id),
  );
  const { preferencesUrl, getReportUrl } = await createRecipientLinks(context, delivery, listedIds);
  const siteTotals = calculateSiteTotals(rows);
  const totals = sumTotals(siteTotals);
  const hasSeveralSites = siteTotals.length > 1;
  const location = formatLocation(i18n, siteTotals);
  const createItem = (row: SummaryRow) => ({
    label: getAreaLabel(row.area),
    value: formatScore(row.scoreTenths / 10),
    text: describeInspection(i18n, row, hasSeveralSites),
    url: getReportUrl(row.id),
  });

  return renderEmail(i18n, {
    to: delivery.recipientEmail,
    subject: t('server.summaryEmail.subject', { location, ...formatCounts(i18n, totals) }),
    organisationName: organisation.name,
    heading: t('server.summaryEmail.heading', { date: i18n.formatDate(delivery.summary.date) }),
    blocks: [
      buildTotalsBanner(i18n, totals, location),
      ...buildList(i18n, 'failed', failedRows, createItem),
      ...(hasSeveralSites ? buildSiteList(i18n, siteTotals) : []),
      ...buildList(i18n, 'passed', passedRows, createItem),
    ],
    footer: t('server.summaryEmail.footer', { dayCount: RECIPIENT_LINK_DAY_COUNT }),
    preferencesUrl,
  });
};
