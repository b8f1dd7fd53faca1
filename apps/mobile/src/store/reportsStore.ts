import {
  addDays,
  calculateLocalReport,
  countFailureReasons,
  getCalendarDay,
  hasSite,
  type InspectionSummary,
} from '@tallywalk/core';
import max from 'lodash/max.js';
import { createOwnInspectionReader, getOwnInspections } from './ownInspections';
import type { HistoryCoverage, LocalReport, LocalReportFilter, ReportsState } from './reportsState';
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

function calculateReport(context: StoreContext, filter: LocalReportFilter): LocalReport {
  const { work, cache } = context;
  const { user, organisation } = context.getAccount();
  const { from, to, templateId } = filter;
  // The cache is divided by UTC day, which is never more than one day from the organisation's.
  const cached = cache.inspections.readSummaries(addDays(from, -1), addDays(to, 1));
  const own = getOwnInspections(work.queue).filter(({ siteId }) => hasSite(user, siteId));
  const ownIds = new Set(own.map((inspection) => inspection.id));
  const { inspections, ...report } = calculateLocalReport(
    {
      inspections: [...own, ...cached.filter((summary) => !ownIds.has(summary.id))],
      sites: cache.sites.getRecords().filter(({ id }) => hasSite(user, id)),
      areas: cache.areas.getRecords().filter(({ siteId }) => hasSite(user, siteId)),
      templates: cache.templates.getRecords(),
      timeZone: organisation.timeZone,
    },
    { from, to, templateId: templateId ?? undefined },
  );
  const coverage = getHistoryCoverage(context);
  const isRangeComplete =
    coverage.type !== 'complete' && coverage.completeFrom !== null && from >= coverage.completeFrom;
  return {
    report,
    inspections,
    reasons: calculateReasons(context, inspections),
    coverage: isRangeComplete ? { type: 'complete' } : coverage,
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
    context.getAccount().organisation.timeZone,
  ];
  const deriveState = (): ReportsState => ({
    historyCoverage: getHistoryCoverage(context),
    getReport: (filter) => calculateReport(context, filter),
  });
  return createDerivedStore(context, memoiseByDependencies(getDependencies, deriveState));
}
