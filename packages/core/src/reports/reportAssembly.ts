import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { compareText, getNaturalSortKey } from '../common';
import { calculateAverageScore, calculatePercent } from '../inspections';
import { getAreaLabel, groupAreas, type Area, type Site } from '../setup';
import type { ActiveArea } from './areaRankings';
import { formatEpochDay } from './calendarDays';
import type { AreaReport, GroupReport, Report, ReportMetrics } from './reportSchemas';

export type InspectionTotals = {
  inspectionCount: number;
  scoreTenthsSum: number;
  passedCount: number;
};

export type AreaTotals = InspectionTotals &
  Pick<Area, 'name' | 'code' | 'groupName'> & {
    siteId: string;
    areaId: string;
    lastInspectedAt: string;
  };

export type DayTotals = InspectionTotals & {
  epochDay: number;
};

interface ReportSite extends Pick<Site, 'id' | 'name' | 'archived'> {
  /** The latest inspection before the range. */
  previouslyInspectedAt: string | null;
}

export function sumTotals(totals: readonly InspectionTotals[]): InspectionTotals {
  return {
    inspectionCount: sumBy(totals, 'inspectionCount'),
    scoreTenthsSum: sumBy(totals, 'scoreTenthsSum'),
    passedCount: sumBy(totals, 'passedCount'),
  };
}

export function calculateMetrics(totals: InspectionTotals): ReportMetrics {
  const { inspectionCount, scoreTenthsSum, passedCount } = totals;
  return {
    inspectionCount,
    averageScore: calculateAverageScore(scoreTenthsSum, inspectionCount),
    passRate: calculatePercent(passedCount, inspectionCount),
  };
}

/** Orders by lowest average, with no average last, then by name. Sort keys are made for ties only. */
function createRankComparator() {
  type Entry = Pick<ReportMetrics, 'averageScore'> & { name: string };
  const getSortKey = memoize(getNaturalSortKey);
  return (left: Entry, right: Entry): number => {
    if (left.averageScore !== right.averageScore) {
      return (left.averageScore ?? Infinity) - (right.averageScore ?? Infinity);
    }
    return compareText(getSortKey(left.name), getSortKey(right.name));
  };
}

/** Replaces each `name` with the area's label, which then orders the areas of equal average. */
export function labelAreaReports(
  areaReports: readonly AreaReport[],
  areaById: ReadonlyMap<string, Pick<Area, 'code'>>,
): AreaReport[] {
  return areaReports
    .map((areaReport) => {
      const code = areaById.get(areaReport.areaId)?.code ?? null;
      return { ...areaReport, name: getAreaLabel({ name: areaReport.name, code }) };
    })
    .sort(createRankComparator());
}

function createGroupReports(areaTotals: readonly AreaTotals[]): GroupReport[] {
  if (!areaTotals.some(({ groupName }) => groupName)) return [];
  return groupAreas(areaTotals).map(({ groupName, areas }) => ({
    groupName,
    areaIds: areas.map(({ areaId }) => areaId),
    ...calculateMetrics(sumTotals(areas)),
  }));
}

/** Turns grouped totals, from the phone's store or from SQL, into the ordered metrics of a report. */
export function assembleReport(
  sites: readonly ReportSite[],
  areaTotals: readonly AreaTotals[],
  dayTotals: readonly DayTotals[],
  activeAreas: readonly ActiveArea[],
): Report {
  const inspectedAreaIds = new Set(areaTotals.map(({ areaId }) => areaId));
  const uninspectedCountBySiteId = countBy(
    activeAreas.filter(({ id }) => !inspectedAreaIds.has(id)),
    'siteId',
  );
  const compareRank = createRankComparator();
  const areaTotalsBySiteId = groupBy(areaTotals, 'siteId');
  const siteReports = sites
    .filter((site) => !site.archived || site.id in areaTotalsBySiteId)
    .map(({ id, name, previouslyInspectedAt }) => {
      const siteAreaTotals = areaTotalsBySiteId[id] ?? [];
      const areas = siteAreaTotals.map((totals) => ({
        areaId: totals.areaId,
        name: totals.name,
        lastInspectedAt: totals.lastInspectedAt,
        ...calculateMetrics(totals),
      }));
      return {
        siteId: id,
        name,
        lastInspectedAt: max(areas.map((area) => area.lastInspectedAt)) ?? previouslyInspectedAt,
        ...calculateMetrics(sumTotals(siteAreaTotals)),
        areaCount: areas.length + (uninspectedCountBySiteId[id] ?? 0),
        inspectedAreaCount: areas.length,
        areas: areas.sort(compareRank),
        groups: createGroupReports(siteAreaTotals),
      };
    });
  return {
    ...calculateMetrics(sumTotals(areaTotals)),
    areaCount: sumBy(siteReports, 'areaCount'),
    inspectedAreaCount: sumBy(siteReports, 'inspectedAreaCount'),
    sites: siteReports.sort(compareRank),
    days: sortBy(dayTotals, 'epochDay').map((totals) => ({
      date: formatEpochDay(totals.epochDay),
      ...calculateMetrics(totals),
    })),
  };
}
