import { describeCoverage, type SiteOverview } from '@tallywalk/core';
import { CellDetail } from '../../components/DataTable';
import { TextLink } from '../../components/TextLink';
import { getCoverageUrl } from '../../filters/coverageFilters';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { useI18n } from '../../hooks/useI18n';
import { useReportCoverage } from './useReportCoverage';

/** Says how much of a site its average rests on. */
export function SiteCoverageDetail({
  site,
  filters,
}: {
  site: SiteOverview;
  filters: ReportFilters;
}) {
  const { t } = useI18n();
  const { siteId, areaCount: count, inspectedAreaCount } = site;
  const coverage = useReportCoverage(filters).data?.sites.find((entry) => entry.siteId === siteId);
  const coverageText = coverage && describeCoverage(t, coverage);
  if (count === 0) return null;
  return (
    <CellDetail>
      <div>{t('console.coverage.areaRatio', { inspectedAreaCount, count })}</div>
      {coverageText && (
        <TextLink to={getCoverageUrl({ ...filters, siteId })} display="inline-block" lh="1.5rem">
          {coverageText}
        </TextLink>
      )}
    </CellDetail>
  );
}
