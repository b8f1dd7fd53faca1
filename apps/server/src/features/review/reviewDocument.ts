import {
  countEndedPeriods,
  countWholeMonths,
  formatAverage,
  formatPercent,
  MINUTE_MS,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import type { ServerI18n } from '../../i18n';
import type { Fault } from './faultQueries';
import type { ReviewData } from './reviewData';
import { describeOmissions, describePeriod } from './reviewSentences';
import {
  createAreaTables,
  createExcusalTable,
  createFaultTable,
  createSiteTable,
  describeCause,
} from './reviewTables';
import { formatLocation } from './reviewText';

/** The first page has room for this many. */
const OVERVIEW_SITE_COUNT = 4;

/** A review is titled by its client, or else by its only site, or else by its number of sites. */
function getSubject({ t }: ServerI18n, { report, siteById }: ReviewData) {
  const listedSites = compact(report.sites.map(({ siteId }) => siteById.get(siteId)));
  const sites = listedSites.length > 0 ? listedSites : [...siteById.values()];
  const [site, otherSite] = sites;
  const sitesText =
    site && !otherSite ? site.name : t('server.review.sites', { count: sites.length });
  const [clientName, ...otherClientNames] = uniq(sites.map((entry) => entry.clientName));
  const name = clientName && otherClientNames.length === 0 ? clientName : sitesText;
  return {
    name,
    sitesText: name === sitesText ? null : sitesText,
    /** Distinguishes the reviews of one client's sites in a file name or an e-mail's subject. */
    scopeName: otherSite ? name : sitesText,
  };
}

function describePreviousScore(
  { t, getMonthName }: ServerI18n,
  { report: { previous } }: ReviewData,
): string {
  if (previous.averageScore === null) return t('server.review.tiles.noPrevious');
  const score = formatAverage(previous.averageScore);
  return countWholeMonths(previous) === 1
    ? t('server.review.tiles.previousMonth', { score, month: getMonthName(previous.from, 'long') })
    : t('server.review.tiles.previousPeriod', { score });
}

function createTiles(i18n: ServerI18n, data: ReviewData) {
  const { t, formatNumber, formatDuration } = i18n;
  const { report, coverage, faults, onTime } = data;
  const { madeCount, scheduledCount } = countEndedPeriods(coverage);
  const { open } = faults;
  const orderCount = onTime.onTimeCount + onTime.lateCount;
  const medianMinutes = onTime.medianMinutesToComplete;
  return [
    {
      label: t('server.review.tiles.average'),
      value: formatAverage(report.averageScore),
      captions: compact([
        describePreviousScore(i18n, data),
        report.passRate !== null &&
          t('server.review.tiles.passRate', { percent: formatPercent(report.passRate) }),
      ]),
    },
    {
      label: t('server.review.tiles.coverage'),
      value: formatPercent(coverage.coveragePercent),
      captions: [
        scheduledCount > 0
          ? t('server.review.tiles.scheduled', {
              part: formatNumber(madeCount),
              count: scheduledCount,
            })
          : t('server.review.tiles.noneScheduled'),
      ],
    },
    {
      label: t('server.review.tiles.faults'),
      value: formatNumber(faults.faultCount),
      captions: compact([
        t('server.review.tiles.critical', { count: faults.criticalCount }),
        t('server.review.tiles.open', { count: open.inRangeCount }),
        open.earlierCount > 0 && t('server.review.tiles.earlier', { count: open.earlierCount }),
      ]),
    },
    {
      label: t('server.review.tiles.onTime'),
      value: formatPercent(onTime.onTimePercent),
      captions: compact([
        orderCount > 0
          ? t('server.review.tiles.orders', {
              part: formatNumber(onTime.onTimeCount),
              count: orderCount,
            })
          : t('server.review.tiles.noOrders'),
        medianMinutes !== null &&
          t('server.review.tiles.median', { duration: formatDuration(medianMinutes * MINUTE_MS) }),
      ]),
    },
  ];
}

function createTrend(
  { t, getMonthName }: ServerI18n,
  { trend: { months, passThreshold } }: ReviewData,
) {
  return {
    points: months.map(({ date, averageScore }) => ({
      label: getMonthName(date, 'short'),
      value: averageScore,
      text: formatAverage(averageScore),
    })),
    passMark:
      passThreshold === null
        ? null
        : {
            value: passThreshold,
            text: t('server.review.passMark', { mark: String(passThreshold) }),
          },
  };
}

function createPicturedFix(i18n: ServerI18n, data: ReviewData, fault: Fault) {
  const { t } = i18n;
  const { label, foundAt, fix } = fault;
  const duration = i18n.formatDuration(Date.parse(fix?.fixedAt ?? foundAt) - Date.parse(foundAt));
  return {
    label,
    chip: fault.isCritical ? { tone: 'error', text: t('server.review.faults.critical') } : null,
    cause: describeCause(i18n, fault),
    lines: [
      formatLocation(data, fault.areaId),
      t('server.review.faults.foundAt', { time: i18n.formatDateTime(foundAt) }),
      t('server.review.faults.fixedAfter', { duration }),
    ],
    photos: [
      { id: fault.photoId, chip: { tone: 'error', text: t('common.proof.before') } },
      { id: fix?.photoIds[0] ?? null, chip: { tone: 'success', text: t('common.proof.after') } },
    ],
  };
}

/** Words the review. `pdf-templates/review.typ` lays it out. */
export function createReviewDocument(i18n: ServerI18n, data: ReviewData) {
  const { t, formatNumber } = i18n;
  const { range, report, faults, failingItems } = data;
  const organisationName = data.organisation.name;
  const { name, sitesText, scopeName } = getSubject(i18n, data);
  const period = i18n.formatPeriod(range);
  const kind =
    countWholeMonths(range) === 1 ? t('server.review.monthlyTitle') : t('server.review.title');
  const fixes = faults.pictured.faults.map((fault) => createPicturedFix(i18n, data, fault));
  const unpicturedCount = faults.pictured.totalCount - fixes.length;
  const siteCount = report.sites.length;
  return {
    name,
    scopeName,
    organisationName,
    title: [kind, name, period].join(' · '),
    overline: [kind, period].join(' · '),
    subtitle: compact([sitesText, t('server.review.preparedBy', { organisationName })]).join(' · '),
    footer: [name, period, i18n.formatTimeZone()].join(' · '),
    summary: describePeriod(i18n, data),
    tiles: createTiles(i18n, data),
    trend: createTrend(i18n, data),
    failingItems: failingItems.map(({ label, templateName, reasons, failedCount }) => {
      const isAmbiguous = failingItems.filter((item) => item.label === label).length > 1;
      const detail = compact([isAmbiguous && templateName, reasons[0]?.reason]).join(' · ');
      return { label, detail, count: failedCount, countText: formatNumber(failedCount) };
    }),
    overviewSiteCount: OVERVIEW_SITE_COUNT,
    siteTable: createSiteTable(i18n, data),
    fixes,
    fixesFootnote:
      unpicturedCount > 0 ? t('server.review.faults.unpictured', { count: unpicturedCount }) : null,
    omissions: describeOmissions(i18n, data),
    criticalTable: createFaultTable(i18n, data, 'critical'),
    openTable: createFaultTable(i18n, data, 'open'),
    excusalTable: createExcusalTable(i18n, data),
    areaTables: createAreaTables(i18n, data),
    headings: {
      trend: t('server.review.headings.trend'),
      failingItems: t('server.review.headings.failingItems'),
      overviewSites:
        siteCount > OVERVIEW_SITE_COUNT
          ? t('server.review.headings.lowestSites', { total: formatNumber(siteCount) })
          : t('server.review.headings.sites'),
      allSites: t('server.review.headings.allSites'),
      firstFix: t('server.review.headings.firstFix'),
      otherFixes: t('server.review.headings.otherFixes'),
      omissions: t('server.review.headings.omissions'),
      critical: t('server.review.headings.critical'),
      open: t('server.review.headings.open'),
      excusals: t('server.review.headings.excusals'),
      areas: t('server.review.headings.areas'),
      method: t('server.review.headings.method'),
    },
    texts: {
      noTrend: t('server.review.noTrend'),
      noFailingItems:
        report.inspectionCount > 0
          ? t('server.review.noFailingItems')
          : t('server.review.nothingInspected'),
      noPhoto: t('server.review.faults.noPhoto'),
      openNote: t('server.review.faults.openNote', { date: i18n.formatDate(data.today) }),
      method: t('server.review.method'),
    },
  };
}
