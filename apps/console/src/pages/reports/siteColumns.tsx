import { formatCount } from '@tallywalk/core';
import { CellDetail, type Column, RowLink } from '../../components/DataTable';
import { formatNumber } from '../../components/formatNumber';
import { ScoreBar } from '../../components/ScoreBar';
import { StatusChip } from '../../components/StatusChip';
import { TextLink } from '../../components/TextLink';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { getWorkOrdersUrl } from '../../filters/workOrderFilters';
import { formatAverage, formatPassRate, formatSignedChange, NO_VALUE } from './metricFormatting';
import { LastInspectedDay } from './LastInspectedDay';
import { type AreaMetrics, calculateChange, type SiteMetrics } from './siteAnalysis';
import classes from './SitesTable.module.css';

export interface LocationRow {
  site: SiteMetrics;
  /** Absent in a site's own row. */
  area?: AreaMetrics;
  /** Set in a site's last visible area row. */
  hiddenAreaCount?: number;
  /** Set in a site's own row, once the work order counts have loaded. */
  overdueCount?: number;
}

function renderChange({ site, area }: LocationRow) {
  const change = area ? null : calculateChange(site.averageScore, site.previousAverageScore);
  if (change === null) return null;
  return (
    <span className={classes.change} data-sign={Math.sign(change)}>
      {formatSignedChange(change)}
    </span>
  );
}

function renderAverage(row: LocationRow, filters: ReportFilters) {
  const { site, area } = row;
  const { name, averageScore, inspectionCount } = area ?? site;
  if (averageScore === null) return <StatusChip tone="warning">Not inspected</StatusChip>;
  return (
    <div className={classes.average}>
      <CellDetail hiddenFrom="sm">{renderChange(row)}</CellDetail>
      <div className={classes.bar}>
        <ScoreBar percent={averageScore} />
      </div>
      <RowLink
        to={getInspectionsUrl({ ...filters, siteId: site.siteId, areaId: area?.areaId })}
        title={`Open ${formatCount(inspectionCount, 'inspection')} of ${name}`}
      >
        {formatAverage(averageScore)}
      </RowLink>
    </div>
  );
}

function renderOverdueCount({ site, overdueCount }: LocationRow) {
  if (overdueCount === undefined) return null;
  if (overdueCount === 0) return NO_VALUE;
  return (
    <TextLink
      to={getWorkOrdersUrl({ siteId: site.siteId, overdue: true })}
      aria-label={`${formatCount(overdueCount, 'overdue work order')} at ${site.name}`}
      display="block"
      py={4}
    >
      <StatusChip tone="warning">{formatNumber(overdueCount)}</StatusChip>
    </TextLink>
  );
}

export function createMetricColumns(filters: ReportFilters, nowMs: number): Column<LocationRow>[] {
  return [
    { header: 'Average', align: 'right', renderCell: (row) => renderAverage(row, filters) },
    { header: 'Change', align: 'right', visibleFrom: 'sm', renderCell: renderChange },
    {
      header: 'Pass rate',
      align: 'right',
      visibleFrom: 'sm',
      renderCell: ({ site, area }) => formatPassRate((area ?? site).passRate),
    },
    {
      header: 'Inspections',
      align: 'right',
      visibleFrom: 'sm',
      renderCell: ({ site, area }) => formatNumber((area ?? site).inspectionCount),
    },
    {
      header: 'Latest',
      align: 'right',
      visibleFrom: 'sm',
      renderCell: ({ site, area }) => (
        <LastInspectedDay site={site} area={area} filters={filters} nowMs={nowMs} />
      ),
    },
    { header: 'Overdue', align: 'right', visibleFrom: 'md', renderCell: renderOverdueCount },
  ];
}
