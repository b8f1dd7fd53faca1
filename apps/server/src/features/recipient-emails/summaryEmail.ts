import {
  calculateAverageScore,
  formatResult,
  formatScore,
  getAreaLabel,
  hasCriticalFailure,
  RECIPIENT_LINK_DAY_COUNT,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { createReaderI18n, type ServerI18n } from '../../i18n';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { findRecipientLocale } from '../email/recipientLocale';
import { createRecipientLinks } from '../inspections/recipientLinks';
import { getOrganisation } from '../setup/setupQueries';
import { listSummaryRows, type SummaryRow } from './summaryQueries';

/** For each of the three lists. It keeps a message near the 102 KB at which Gmail clips one. */
const LISTED_ROW_COUNT = 40;
const LISTED_LABEL_COUNT = 3;

type ListItem = Extract<EmailBlock, { type: 'list' }>['items'][number];

function calculateAverage(rows: SummaryRow[]): number {
  return calculateAverageScore(sumBy(rows, 'scoreTenths'), rows.length) ?? 0;
}

function formatCounts({ t }: ServerI18n, rows: SummaryRow[]) {
  const count = rows.filter((row) => !row.passed).length;
  return {
    inspections: t('server.summaryEmail.inspections', { count: rows.length }),
    failures:
      count > 0
        ? t('server.summaryEmail.failures', { count })
        : t('server.summaryEmail.noFailures'),
  };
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

function buildList<Entry>(
  { t }: ServerI18n,
  listName: 'failed' | 'passed' | 'sites',
  entries: Entry[],
  createItem: (entry: Entry) => ListItem,
): EmailBlock[] {
  const count = entries.length - LISTED_ROW_COUNT;
  return compact([
    entries.length > 0 && {
      type: 'list',
      title: t(`server.summaryEmail.titles.${listName}`),
      valueColour: listName === 'failed' ? 'error' : 'text',
      items: entries.slice(0, LISTED_ROW_COUNT).map(createItem),
    },
    count > 0 && { type: 'paragraph', text: t('server.summaryEmail.omitted', { count }) },
  ]);
}

export const renderSummaryEmail: EmailRenderer = async (context, delivery) => {
  const { db } = context;
  const rows = await listSummaryRows(db, delivery.id);
  if (!delivery.summary || !rows[0]) return 'obsolete';

  const organisation = await getOrganisation(db, delivery.orgId);
  const i18n = createReaderI18n(organisation, {
    readerLocale: await findRecipientLocale(db, delivery),
  });
  const { t } = i18n;
  const [passedRows, failedRows] = partition(rows, 'passed');
  const listedIds = [failedRows, passedRows].flatMap((list) =>
    list.slice(0, LISTED_ROW_COUNT).map(({ id }) => id),
  );
  const { preferencesUrl, getReportUrl } = await createRecipientLinks(context, delivery, listedIds);
  const siteGroups = sortBy(Object.values(groupBy(rows, 'siteId')), calculateAverage);
  const hasSeveralSites = siteGroups.length > 1;
  const location = hasSeveralSites
    ? t('server.summaryEmail.sites', { count: siteGroups.length })
    : rows[0].siteName;
  const createInspectionItem = (row: SummaryRow) => ({
    label: getAreaLabel(row.area),
    value: formatScore(row.scoreTenths / 10),
    text: describeInspection(i18n, row, hasSeveralSites),
    url: getReportUrl(row.id),
  });
  const createSiteItem = (siteRows: SummaryRow[]) => ({
    label: siteRows[0]?.siteName ?? '',
    value: formatScore(calculateAverage(siteRows)),
    text: t('server.summaryEmail.counts', formatCounts(i18n, siteRows)),
  });

  const counts = formatCounts(i18n, rows);
  return renderEmail(i18n, {
    to: delivery.recipientEmail,
    subject: t('server.summaryEmail.subject', { location, ...counts }),
    organisationName: organisation.name,
    heading: t('server.summaryEmail.heading', { date: i18n.formatDate(delivery.summary.date) }),
    blocks: [
      {
        type: 'banner',
        tone: failedRows.length > 0 ? 'warning' : 'success',
        title: t('server.summaryEmail.counts', counts),
        text: t('server.summaryEmail.average', {
          location,
          score: formatScore(calculateAverage(rows)),
        }),
      },
      ...buildList(i18n, 'failed', failedRows, createInspectionItem),
      ...buildList(i18n, 'sites', hasSeveralSites ? siteGroups : [], createSiteItem),
      ...buildList(i18n, 'passed', passedRows, createInspectionItem),
    ],
    footer: t('server.summaryEmail.footer', { dayCount: RECIPIENT_LINK_DAY_COUNT }),
    preferencesUrl,
  });
};
