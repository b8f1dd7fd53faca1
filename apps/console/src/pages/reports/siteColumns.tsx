import {
  calculateChange,
  formatAverage,
  formatPercent,
  formatSignedChange,
  NO_VALUE,
  type AreaOverview,
  type GroupReport,
  type SiteOverview,
} from '@tallywalk/core';
import { usePermission } from '../../api/session';
import { CellDetail, type Column, RowLink } from '../../components/DataTable';
import { ScoreBar } from '../../components/ScoreBar';
import { StatusChip } from '../../components/StatusChip';
import { TextLink } from '../../components/TextLink';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { getWorkOrdersUrl } from '../../filters/workOrderFilters';
import { useI18n } from '../../hooks/useI18n';
import { LastInspectedDay } from './LastInspectedDay';
import classes from './SitesTable.module.css';

export interface LocationRow {
  site: SiteOverview;
  /** Set in a group's row of subtotals, and in the rows of its areas. */
  group?: GroupReport;
  /** Absent in a site's or a group's own row. */
  area?: AreaOverview;
  /** Set in the last visible area row of a site or a group. */
  hiddenAreaCount?: number;
  /** Set in a site's own row, once the work order counts have loaded. */
  overdueCount?: number;
}

function renderChange({ site, group, area }: LocationRow) {
  const change =
    (area ?? group) ? null : calculateChange(site.averageScore, site.previousAverageScore);
  if (change === null) return null;
  return (
    <span className={classes.change} data-sign={Math.sign(change)}>
      {formatSignedChange(change)}
    </span>
  );
}

function AverageCell({ row, filters }: { row: LocationRow; filters: ReportFilters }) {
  const { t } = useI18n();
  const { site, group, area } = row;
  const { name } = area ?? site;
  const { averageScore, inspectionCount } = area ?? group ?? site;
  if (averageScore === null)
    return <StatusChip tone="warning">{t('console.reports.sites.uninspected')}</StatusChip>;
  return (
    <div className={classes.average}>
      <CellDetail hiddenFrom="sm">{renderChange(row)}</CellDetail>
      <div className={classes.bar}>
        <ScoreBar percent={averageScore} />
      </div>
      {group && !area ? (
        <b>{formatAverage(averageScore)}</b>
      ) : (
        <RowLink
          to={getInspectionsUrl({ ...filters, siteId: site.siteId, areaId: area?.areaId })}
          title={t('console.reports.sites.openInspections', { count: inspectionCount, name })}
        >
          {formatAverage(averageScore)}
        </RowLink>
      )}
    </div>
  );
}

function OverdueCell({ site, overdueCount }: LocationRow) {
  const { t, formatNumber } = useI18n();
  if (overdueCount === undefined) return null;
  if (overdueCount === 0) return NO_VALUE;
  return (
    <TextLink
      to={getWorkOrdersUrl({ siteId: site.siteId, overdue: true })}
      aria-label={t('console.reports.sites.overdueLink', { count: overdueCount, name: site.name })}
      display="block"
      py={4}
    >
      <StatusChip tone="warning">{formatNumber(overdueCount)}</StatusChip>
    </TextLink>
  );
}

export function useMetricColumns(filters: ReportFilters, nowMs: number): Column<LocationRow>[] {
  const { t, formatNumber } = useI18n();
  const showsWorkOrders = usePermission('manageAllWorkOrders');
  const columns: Column<LocationRow>[] = [
    {
      header: t('console.reports.average'),
      align: 'right',
      renderCell: (row) => <AverageCell row={row} filters={filters} />,
    },
    {
      header: t('console.reports.sites.change'),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: renderChange,
    },
    {
      header: t('console.reports.passRate'),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: ({ site, group, area }) => formatPercent((area ?? group ?? site).passRate),
    },
    {
      header: t('console.navigation.inspections'),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: ({ site, group, area }) => formatNumber((area ?? group ?? site).inspectionCount),
    },
    {
      header: t('console.reports.sites.latest'),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: ({ site, group, area }) =>
        (area || !group) && (
          <LastInspectedDay site={site} area={area} filters={filters} nowMs={nowMs} />
        ),
    },
  ];
  if (!showsWorkOrders) return columns;
  return [
    ...columns,
    {
      header: t('console.reports.sites.overdue'),
      align: 'right',
      visibleFrom: 'md',
      renderCell: (row) => <OverdueCell {...row} />,
    },
  ];
}
