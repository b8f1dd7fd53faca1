import { NO_VALUE, type AreaOverview, type SiteOverview } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { useSetupData } from '../../api/bootstrap';
import { createLastInspectedQuery } from '../../api/reports';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { resolveDateRange } from '../../filters/rangeFilter';
import { useI18n } from '../../hooks/useI18n';

interface LastInspectedDayProps {
  site: SiteOverview;
  area?: AreaOverview;
  filters: ReportFilters;
  nowMs: number;
}

/** The report has no time for areas with no inspection in the range; those of one site share a further call. */
export function LastInspectedDay({ site, area, filters, nowMs }: LastInspectedDayProps) {
  const { t, formatRelativeDay } = useI18n();
  const { timeZone } = useSetupData().organisation;
  const { to } = resolveDateRange(filters, nowMs, timeZone);
  const reportedTime = (area ?? site).lastInspectedAt;
  const needsQuery = !reportedTime && site.lastInspectedAt !== null;
  const { data, isError } = useQuery({
    ...createLastInspectedQuery({ siteId: site.siteId, to, templateId: filters.templateId }),
    enabled: needsQuery,
  });

  if (needsQuery && !data) return isError ? t('console.reports.sites.loadFailed') : '…';
  const time =
    reportedTime ?? data?.areas.find(({ areaId }) => areaId === area?.areaId)?.lastInspectedAt;
  return time ? formatRelativeDay(time, nowMs) : NO_VALUE;
}
