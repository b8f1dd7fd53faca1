import { addDays, calculateLocalReport, getCalendarDay } from '@tallywalk/core';
import max from 'lodash/max.js';
import { getOwnInspections } from './ownInspections';
import type { LocalReport, LocalReportFilter, ReportsState } from './state';
import { createDerivedStore, memoiseByDependencies, type StoreContext } from './storeContext';

/** Returns `null` when the phone holds the organisation's whole history. */
function getFirstCompleteDay({ cache }: StoreContext, timeZone: string): string | null {
  const { lastEvictedDay } = cache.inspections.getIndex();
  const firstRetainedDay =
    lastEvictedDay && addDays(getCalendarDay(`${lastEvictedDay}T23:59:59.999Z`, timeZone), 1);
  return max([cache.getPullState()?.historyCompleteFrom, firstRetainedDay]) ?? null;
}

function calculateReport(context: StoreContext, filter: LocalReportFilter): LocalReport {
  const { work, cache } = context;
  const { timeZone } = context.getAccount().organisation;
  const { from, to, templateId } = filter;
  // The cache is divided by UTC day, which is never more than one day from the organisation's.
  const cached = cache.inspections.readSummaries(addDays(from, -1), addDays(to, 1));
  const own = getOwnInspections(work.queue);
  const ownIds = new Set(own.map((inspection) => inspection.id));
  const { inspections, ...report } = calculateLocalReport(
    {
      inspections: [...own, ...cached.filter((summary) => !ownIds.has(summary.id))],
      sites: cache.sites.getRecords(),
      areas: cache.areas.getRecords(),
      timeZone,
    },
    { from, to, templateId: templateId ?? undefined },
  );
  const firstDay = getFirstCompleteDay(context, timeZone);
  return { report, inspections, completeFrom: firstDay && from < firstDay ? firstDay : null };
}

export function createReportsStore(context: StoreContext) {
  const { work, cache } = context;
  const getDependencies = () => [
    work.queue.getRevision('inspection'),
    cache.inspections.getIndex(),
    cache.getPullState()?.historyCompleteFrom,
    cache.sites.getRevision(),
    cache.areas.getRevision(),
    context.getAccount().organisation.timeZone,
  ];
  const deriveState = (): ReportsState => ({
    getReport: (filter) => calculateReport(context, filter),
  });
  return createDerivedStore(context, memoiseByDependencies(getDependencies, deriveState));
}
