import {
  addDays,
  calculateLocalReport,
  countFailureReasons,
  type DateRange,
  getCalendarDay,
  getEnclosingRange,
  getPreviousDateRange,
  hasSite,
  type InspectionSummary,
  listActiveAreas,
  listLowestAreas,
  listSkippedAreas,
} from '@tallywalk/core';
import max from 'lodash/max.js';
import { createOwnInspectionReader, getOwnInspections } from './ownInspections';
import type { HistoryCoverage, LocalReport, LocalReportFilter, ReportsState } from './reportsState';
import { prepareCoverage } from './scheduleCoverage';
import { createDerivedStore, memoiseByDependencies, type StoreContext } from './storeContext';

/** Returns `null` when the phone holds the whole history of the user's sites. */
function getFirstCompleteDay({ cache }: StoreContext, timeZone: string): string | null {
  const { lastEvictedDay } = cache.inspections.getIndex();
  const firstRetainedDay =
    lastEvictedDay && addDays(getCalendarDay(`${lastEvictedDay}T23:59:59.999Z`, timeZone), 1);
  return max([cache.getHistoryCompleteFrom(), firstRetainedDay]) ?? null;
}

function getHistoryCoverage(context: StoreContext): HistoryCoverage {
  const { cache, getAccount } = context;
  const { timeZone } = getAccount().organisation;
  const completeFrom = getFirstCompleteDay(context, timeZone);
  if (cache.lastSyncAt.getValue() !== null) {
    return completeFrom === null ? { type: 'complete' } : { type: 'truncated', completeFrom };
  }
  // The feed reports the day after its position, so the newest day must have arrived in full.
  const [newest] = cache.inspections.getIndex().newest;
  const hasCompleteDay =
    newest && completeFrom && completeFrom <= getCalendarDay(newest.submittedAt, timeZone);
  return { type: 'downloading', completeFrom: hasCompleteDay ? completeFrom : null };
}

/** Reads item results only for templates that have failure reasons. */
function calculateReasons(
  { work, cache }: StoreContext,
  inspections: readonly InspectionSummary[],
) {
  const templates = cache.templates
    .getRecords()
    .filter(({ items }) => items.some((item) => item.failureReasons.length > 0));
  const templateIds = new Set(templates.map(({ id }) => id));
  const candidates = inspections.filter(({ templateId }) => templateIds.has(templateId));
  const detailIds = new Set(cache.inspections.getDetailIds());
  const readOwnInspection = createOwnInspectionReader(work.queue);
  const details = candidates.flatMap(
    ({ id }) => (detailIds.has(id) ? cache.inspections.getDetail(id) : readOwnInspection(id)) ?? [],
  );
  return {
    counts: countFailureReasons(details),
    uncountedInspectionCount: candidates.length - details.length,
  };
}

/** Returns at least the inspections of `range`, with the user's unsent ones, each once. */
function readInspections({ work, cache, getAccount }: StoreContext, { from, to }: DateRange) {
  // The cache is divided by UTC day, which is never more than one day from the organisation's.
  const cached = cache.inspections.readSummaries(addDays(from, -1), addDays(to, 1));
  const own = getOwnInspections(work.queue).filter(({ siteId }) =>
    hasSite(getAccount().user, siteId),
  );
  const ownIds = new Set(own.map((inspection) => inspection.id));
  return [...own, ...cached.filter((summary) => !ownIds.has(summary.id))];
}

function calculateReport(context: StoreContext, filter: LocalReportFilter): LocalReport {
  const { cache } = context;
  const { user, organisation } = context.getAccount();
  const { from, to } = filter;
  const query = {
    from,
    to,
    siteId: filter.siteId ?? undefined,
    templateId: filter.templateId ?? undefined,
  };
  const history = getHistoryCoverage(context);
  const isRangeComplete =
    history.type === 'complete' || (history.completeFrom !== null && from >= history.completeFrom);
  const previousRange = getPreviousDateRange(query);
  const coverageCalculation = prepareCoverage(context, query, history);
  const ranges = [query, previousRange, coverageCalculation?.range ?? query];
  const source = {
    inspections: readInspections(context, getEnclosingRange(ranges) ?? query),
    sites: cache.sites.getRecords().filter(({ id }) => hasSite(user, id)),
    areas: cache.areas.getRecords().filter(({ siteId }) => hasSite(user, siteId)),
    templates: cache.templates.getRecords(),
    timeZone: organisation.timeZone,
  };
  const { inspections, ...report } = calculateLocalReport(source, query);

  function findSkippedAreas() {
    const inspectedIds = new Set(inspections.map(({ areaId }) => areaId));
    const areas = source.areas.filter(({ id }) => !inspectedIds.has(id));
    const otherInspections = source.inspections.filter(({ areaId }) => !inspectedIds.has(areaId));
    const previousReport = calculateLocalReport(
      { ...source, areas, inspections: otherInspections },
      { ...query, ...previousRange },
    );
    const template = source.templates.find(({ id }) => id === query.templateId);
    const activeAreas = listActiveAreas(areas, source.sites, template);
    return listSkippedAreas(report, listLowestAreas(previousReport), activeAreas);
  }

  return {
    report,
    inspections,
    reasons: calculateReasons(context, inspections),
    coverage: isRangeComplete ? { type: 'complete' } : history,
    scheduleCoverage: coverageCalculation?.calculateCoverage(source.inspections) ?? null,
    skippedAreas: isRangeComplete ? findSkippedAreas() : [],
  };
}

export function createReportsStore(context: StoreContext) {
  const { work, cache } = context;
  const getDependencies = () => [
    work.queue.getRevision('inspection'),
    cache.inspections.getIndex(),
    cache.getHistoryCompleteFrom(),
    cache.lastSyncAt.getValue() === null,
    cache.sites.getRevision(),
    cache.areas.getRevision(),
    cache.templates.getRevision(),
    cache.schedules.getRevision(),
    cache.scheduleProgress.getRevision(),
    context.getAccount().organisation.timeZone,
  ];
  const deriveState = (): ReportsState => ({
    historyCoverage: getHistoryCoverage(context),
    getReport: (filter) => calculateReport(context, filter),
  });
  return createDerivedStore(context, memoiseByDependencies(getDependencies, deriveState));
}
