import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { compareNewestFirst, isVoided, type InspectionSummary } from '../inspections';
import type { Area, Site, Template } from '../setup';
import { listActiveAreas } from './areaRankings';
import { getEpochDay, getZonedRange } from './calendarDays';
import { assembleReport, type InspectionTotals } from './reportAssembly';
import type { ReportQuery } from './reportQuerySchemas';
import type { Report } from './reportSchemas';

/** `submittedAt` must be in the form of `Date.toISOString`, which sorts as text. */
export type ReportInspection = Pick<
  InspectionSummary,
  'siteId' | 'areaId' | 'templateId' | 'submittedAt' | 'scorePercent' | 'passed' | 'voidedAt'
>;

interface LocalReportSource<Entry extends ReportInspection> {
  /** Submitted and synced inspections in any order, and no drafts. */
  inspections: readonly Entry[];
  /** Archived records included. */
  sites: readonly Pick<Site, 'id' | 'name' | 'archived'>[];
  areas: readonly Area[];
  templates: readonly Pick<Template, 'id' | 'areaTypes'>[];
  timeZone: string;
}

export interface LocalReport<Entry extends ReportInspection = InspectionSummary> extends Report {
  /** The inspections behind the metrics, newest first. */
  inspections: Entry[];
}

export function calculateTotals(inspections: readonly ReportInspection[]): InspectionTotals {
  return {
    inspectionCount: inspections.length,
    scoreTenthsSum: sumBy(inspections, (inspection) => Math.round(inspection.scorePercent * 10)),
    passedCount: sumBy(inspections, (inspection) => Number(inspection.passed)),
  };
}

/** Calculates on the device the same metrics as `GET /reports`. */
export function calculateLocalReport<Entry extends ReportInspection>(
  source: LocalReportSource<Entry>,
  query: ReportQuery,
): LocalReport<Entry> {
  const range = getZonedRange(query, source.timeZone);
  const startAt = new Date(range.startMs).toISOString();
  const endAt = new Date(range.endMs).toISOString();

  const inspections: Entry[] = [];
  const previousTimeBySiteId = new Map<string, string>();
  for (const inspection of source.inspections) {
    const { siteId, templateId, submittedAt } = inspection;
    if (isVoided(inspection)) continue;
    if (query.siteId && siteId !== query.siteId) continue;
    if (query.templateId && templateId !== query.templateId) continue;
    if (submittedAt >= startAt) {
      if (submittedAt < endAt) inspections.push(inspection);
    } else if (submittedAt > (previousTimeBySiteId.get(siteId) ?? '')) {
      previousTimeBySiteId.set(siteId, submittedAt);
    }
  }
  inspections.sort(compareNewestFirst);

  const areaById = new Map<string, Area>();
  for (const area of source.areas) areaById.set(area.id, area);
  const areaTotals = Object.values(groupBy(inspections, 'areaId')).map((group) => {
    const [{ siteId, areaId, submittedAt }] = group as [Entry, ...Entry[]];
    const { name = '', code = null, groupName = null } = areaById.get(areaId) ?? {};
    return {
      siteId,
      areaId,
      name,
      code,
      groupName,
      lastInspectedAt: submittedAt,
      ...calculateTotals(group),
    };
  });
  const dayTotals = Object.entries(
    groupBy(inspections, (inspection) => getEpochDay(Date.parse(inspection.submittedAt), range)),
  ).map(([epochDay, group]) => ({ epochDay: Number(epochDay), ...calculateTotals(group) }));
  const sites = source.sites
    .filter((site) => !query.siteId || site.id === query.siteId)
    .map((site) => ({ ...site, previouslyInspectedAt: previousTimeBySiteId.get(site.id) ?? null }));

  const template = source.templates.find(({ id }) => id === query.templateId);
  const activeAreas = listActiveAreas(source.areas, sites, template);
  return { ...assembleReport(sites, areaTotals, dayTotals, activeAreas), inspections };
}
