import {
  calculateChange,
  DAY_MS,
  formatAverage,
  formatFixStatus,
  formatPercent,
  formatSignedChange,
  getAreaLabel,
  getCalendarDay,
  groupAreas,
  NO_VALUE,
  sortByName,
  type Area,
  type ReportMetrics,
  type SiteReport,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import type { ServerI18n } from '../../i18n';
import type { Fault, FaultList } from './faultQueries';
import type { ReviewData } from './reviewData';
import { abbreviateText, formatLocation } from './reviewText';

const MAX_CAUSE_LENGTH = 160;

interface ReviewCell {
  text: string;
  detail?: string;
  tone?: 'success' | 'warning' | 'error' | 'mutedText';
  columnSpan?: number;
}

interface ReviewRow {
  cells: (string | ReviewCell)[];
  isSubtotal?: boolean;
}

interface ReviewTable {
  headers: string[];
  rows: ReviewRow[];
  footnote?: string;
}

/**
 * Sites with misses and no inspection are first, so that the first page shows them, then the lowest
 * averages. It has no column for a figure that no site has.
 */
export function createSiteTable(
  { t, formatNumber }: ServerI18n,
  { report, coverage, onTime }: ReviewData,
): ReviewTable {
  const coverageBySiteId = keyBy(coverage.sites, 'siteId');
  const onTimeBySiteId = keyBy(onTime.sites, 'siteId');
  const hasCoverage = coverage.coveragePercent !== null;
  const hasOrders = onTime.onTimePercent !== null;
  const formatRatio = (part: number, total: number) =>
    total > 0
      ? t('server.review.ratio', { part: formatNumber(part), total: formatNumber(total) })
      : NO_VALUE;
  const isSkipped = ({ siteId, inspectionCount }: SiteReport) =>
    inspectionCount === 0 && (coverageBySiteId[siteId]?.missedCount ?? 0) > 0;
  return {
    headers: compact([
      t('server.review.columns.site'),
      t('server.review.columns.average'),
      t('server.review.columns.change'),
      t('server.review.columns.inspectedAreas'),
      hasCoverage && t('server.review.tiles.coverage'),
      hasOrders && t('server.review.tiles.onTime'),
    ]),
    rows: sortBy(report.sites, (site) => !isSkipped(site)).map((site) => {
      const change = calculateChange(site.averageScore, site.previousAverageScore);
      const { onTimeCount = 0, lateCount = 0 } = onTimeBySiteId[site.siteId] ?? {};
      return {
        cells: compact<string | ReviewCell>([
          { text: site.name },
          formatAverage(site.averageScore),
          change === null
            ? NO_VALUE
            : { text: formatSignedChange(change), tone: change < 0 ? 'error' : undefined },
          formatRatio(site.inspectedAreaCount, site.areaCount),
          hasCoverage && formatPercent(coverageBySiteId[site.siteId]?.coveragePercent ?? null),
          hasOrders && formatRatio(onTimeCount, onTimeCount + lateCount),
        ]),
      };
    }),
  };
}

/** Returns a table for each site, by name, with all its areas in walking order. */
export function createAreaTables(
  i18n: ServerI18n,
  { report, areaById, range }: ReviewData,
): ReviewTable[] {
  const { t } = i18n;
  const areasBySiteId = groupBy([...areaById.values()], 'siteId');
  const skippedAreaById = keyBy(report.skippedAreas, 'areaId');

  function createMetricCells(
    metrics?: ReportMetrics & { lastInspectedAt?: string | null },
    area?: Area,
  ): ReviewRow['cells'] {
    if (!metrics?.inspectionCount) {
      const previous = area && skippedAreaById[area.id];
      const text = previous
        ? t('server.review.areas.skipped', { score: formatAverage(previous.averageScore) })
        : t('server.review.areas.notInspected');
      return [{ text, tone: 'warning', columnSpan: 4 }];
    }
    const lastDay =
      metrics.lastInspectedAt && getCalendarDay(metrics.lastInspectedAt, i18n.timeZone);
    return [
      i18n.formatNumber(metrics.inspectionCount),
      formatAverage(metrics.averageScore),
      formatPercent(metrics.passRate),
      lastDay ? i18n.formatShortDate(lastDay, range.to) : '',
    ];
  }

  function createAreaRows(site: SiteReport): ReviewRow[] {
    const metricsByAreaId = keyBy(site.areas, 'areaId');
    const subtotalByAreaId = new Map(
      site.groups.flatMap((group) => group.areaIds.map((id) => [id, group] as const)),
    );
    const areas = (areasBySiteId[site.siteId] ?? []).filter(
      ({ id, archived }) => !archived || id in metricsByAreaId,
    );
    const groups = groupAreas(areas);
    return groups.flatMap((group) => {
      const rows = group.areas.map((area) => ({
        cells: [getAreaLabel(area), ...createMetricCells(metricsByAreaId[area.id], area)],
      }));
      if (groups.length === 1) return rows;
      const inspectedArea = group.areas.find(({ id }) => id in metricsByAreaId);
      // A report has no subtotals where only areas without a group were inspected.
      const subtotal = inspectedArea && (subtotalByAreaId.get(inspectedArea.id) ?? site);
      const name = group.groupName ?? t('server.review.areas.ungrouped');
      return [{ cells: [name, ...createMetricCells(subtotal)], isSubtotal: true }, ...rows];
    });
  }

  return sortByName(report.sites).map((site) => ({
    headers: [
      site.name,
      t('server.review.columns.inspections'),
      t('server.review.columns.average'),
      t('server.review.columns.passRate'),
      t('server.review.columns.lastInspected'),
    ],
    rows: [
      { cells: [t('server.review.areas.all'), ...createMetricCells(site)], isSubtotal: true },
      ...createAreaRows(site),
    ],
  }));
}

/** Returns the reading, the reasons and the inspector's note. */
export function describeCause(
  { t }: ServerI18n,
  { isUnanswered, reading, unit, reasons, note }: Fault,
): string {
  const parts = [
    isUnanswered && t('server.review.faults.unanswered'),
    reading !== null && compact([String(reading), unit]).join(' '),
    reasons.join(', '),
    note,
  ];
  return abbreviateText(compact(parts).join(' · '), MAX_CAUSE_LENGTH);
}

function createFixCell(i18n: ServerI18n, { fix }: Fault): ReviewCell {
  if (!fix) return { text: i18n.t('server.review.faults.noOrder'), tone: 'mutedText' };
  return { text: formatFixStatus(i18n, fix), tone: fix.fixedAt ? 'success' : 'warning' };
}

export function createFaultTable(
  i18n: ServerI18n,
  data: ReviewData,
  listName: 'critical' | 'open',
): ReviewTable {
  const { t } = i18n;
  const { faults, totalCount }: FaultList = data.faults[listName];
  const count = totalCount - faults.length;
  const formatAge = (ageMs: number) =>
    i18n.formatDuration(ageMs < DAY_MS ? ageMs : ageMs - (ageMs % DAY_MS));
  const createFoundCell = ({ foundAt, repeatCount }: Fault): ReviewCell => ({
    text: i18n.formatShortDate(getCalendarDay(foundAt, i18n.timeZone), data.range.to),
    ...(repeatCount > 0 && { detail: t('server.review.faults.repeats', { count: repeatCount }) }),
  });
  const createAgeCell = ({ foundAt, isCritical }: Fault): ReviewCell => ({
    text: formatAge(data.nowMs - Date.parse(foundAt)),
    ...(isCritical && { tone: 'error', detail: t('server.review.faults.critical') }),
  });
  return {
    headers: [
      t('server.review.columns.fault'),
      t('server.review.columns.location'),
      t('server.review.columns.found'),
      listName === 'open' ? t('server.review.columns.age') : t('server.review.columns.status'),
    ],
    rows: faults.map((fault) => ({
      cells: [
        { text: fault.label, detail: describeCause(i18n, fault) },
        formatLocation(data, fault.areaId),
        createFoundCell(fault),
        listName === 'open' ? createAgeCell(fault) : createFixCell(i18n, fault),
      ],
    })),
    footnote: count > 0 ? t('server.review.faults.unlisted', { count }) : undefined,
  };
}

export function createExcusalTable(
  i18n: ServerI18n,
  { coverage, siteById }: ReviewData,
): ReviewTable {
  const { t } = i18n;
  return {
    headers: [
      t('server.review.columns.reason'),
      t('server.review.columns.site'),
      t('server.review.columns.dates'),
      t('server.review.columns.inspections'),
    ],
    rows: coverage.excusals.map((excusal) => ({
      cells: [
        excusal.reason,
        siteById.get(excusal.siteId ?? '')?.name ?? t('server.review.headings.allSites'),
        i18n.formatDateRange(excusal),
        i18n.formatNumber(excusal.excusedCount),
      ],
    })),
  };
}
