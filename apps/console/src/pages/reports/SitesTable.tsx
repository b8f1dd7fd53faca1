import { Anchor, UnstyledButton } from '@mantine/core';
import { mdiChevronDown, mdiChevronRight } from '@mdi/js';
import type { AreaOverview, SiteOverview, WorkOrderCountsReply } from '@tallywalk/core';
import { useQueries } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy.js';
import { createReportQuery, type LoadedReport } from '../../api/reports';
import { CellDetail, DataTable } from '../../components/DataTable';
import { ELEMENT_PLACEHOLDER, embedElement } from '../../components/embedElement';
import { Icon } from '../../components/Icon';
import { TextLink } from '../../components/TextLink';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { getWorkOrdersUrl } from '../../filters/workOrderFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useI18n } from '../../hooks/useI18n';
import { useIsPrinting } from '../../hooks/useIsPrinting';
import { useNowMs } from '../../hooks/useNowMs';
import { LastInspectedDay } from './LastInspectedDay';
import { type LocationRow, useMetricColumns } from './siteColumns';
import { SiteCoverageDetail } from './SiteCoverageDetail';
import { SiteLoadStatus } from './SiteLoadStatus';
import classes from './SitesTable.module.css';

const INITIAL_AREA_COUNT = 15;
const AREA_COUNT_INCREMENT = 100;

/** Identifies the site or the group that a row opens, or that holds its area. */
function getParentKey({ site, group }: LocationRow): string {
  return group ? `${site.siteId}/${group.groupName ?? ''}` : site.siteId;
}

interface SitesTableProps {
  report: LoadedReport;
  /** Those of `report` to show. */
  sites: SiteOverview[];
  filters: ReportFilters;
  counts: WorkOrderCountsReply | undefined;
}

export function SitesTable({ report, sites, filters, counts }: SitesTableProps) {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const metricColumns = useMetricColumns(filters, nowMs);
  const isPrinting = useIsPrinting();
  const [areaLimits, setAreaLimits] = useHistoryState<Record<string, number>>('areaLimits', {});
  const overdueCountBySiteId = new Map(
    counts?.sites.map((site) => [site.siteId, site.overdueCount]),
  );

  /** Returns how many areas are on screen. A one-site report starts open, as do a small site's groups. */
  function getScreenAreaLimit(row: LocationRow): number {
    const { site, group } = row;
    const startsOpen = group
      ? site.areaCount <= INITIAL_AREA_COUNT
      : site.siteId === filters.siteId;
    return areaLimits[getParentKey(row)] ?? (startsOpen ? INITIAL_AREA_COUNT : 0);
  }

  const getAreaLimit = (row: LocationRow) => (isPrinting ? Infinity : getScreenAreaLimit(row));

  const siteQueries = useQueries({
    queries: (report.isAbridged ? sites : []).map((site) => ({
      ...createReportQuery({ ...report.query, siteId: site.siteId }),
      enabled: getScreenAreaLimit({ site }) > 0,
    })),
  });
  const queryBySiteId = new Map(sites.map(({ siteId }, index) => [siteId, siteQueries[index]]));

  function listAreaRows(parentRow: LocationRow, areas: AreaOverview[]): LocationRow[] {
    const areaLimit = getAreaLimit(parentRow);
    return areas.slice(0, areaLimit).map((area, areaIndex) => ({
      ...parentRow,
      area,
      hiddenAreaCount: areaIndex === areaLimit - 1 ? areas.length - areaLimit : 0,
    }));
  }

  function listRows(listedSite: SiteOverview): LocationRow[] {
    // The site's own row comes from the same reply as its areas, so that their figures add up.
    const query = queryBySiteId.get(listedSite.siteId);
    const site = (query?.isEnabled ? query.data?.sites[0] : undefined) ?? listedSite;
    const siteRow = { site, overdueCount: counts && (overdueCountBySiteId.get(site.siteId) ?? 0) };
    if (getAreaLimit(siteRow) === 0) return [siteRow];
    const { areas, groups } = site;
    const areaById = keyBy(areas, 'areaId');
    const childRows =
      groups.length > 0
        ? groups.flatMap((group) => [
            { site, group },
            ...listAreaRows(
              { site, group },
              group.areaIds.flatMap((id) => areaById[id] ?? []),
            ),
          ])
        : listAreaRows({ site }, areas);
    return [siteRow, ...childRows];
  }

  function renderName(row: LocationRow) {
    const { site, group, area, hiddenAreaCount = 0, overdueCount = 0 } = row;
    const areaLimit = getAreaLimit(row);
    const setAreaLimit = (limit: number) =>
      setAreaLimits({ ...areaLimits, [getParentKey(row)]: limit });
    const { inspectionCount } = area ?? group ?? site;
    const siteQuery = queryBySiteId.get(site.siteId);
    return (
      <div className={classes.name} data-grouped={Boolean(group)}>
        {area?.name ?? (
          <UnstyledButton
            className={classes.siteButton}
            disabled={site.areaCount === 0}
            aria-expanded={areaLimit > 0}
            onClick={() => setAreaLimit(areaLimit > 0 ? 0 : INITIAL_AREA_COUNT)}
          >
            <Icon path={areaLimit > 0 ? mdiChevronDown : mdiChevronRight} />
            {group ? (group.groupName ?? t('console.reports.sites.noGroup')) : site.name}
          </UnstyledButton>
        )}
        <CellDetail hiddenFrom="sm">
          {inspectionCount > 0
            ? t('console.reports.sites.inspectionCount', { count: inspectionCount })
            : (area || !group) &&
              embedElement(
                t('console.reports.sites.latestDay', { day: ELEMENT_PLACEHOLDER }),
                <LastInspectedDay site={site} area={area} filters={filters} nowMs={nowMs} />,
              )}
        </CellDetail>
        {!group && !area && <SiteCoverageDetail site={site} filters={filters} />}
        {!group && !area && siteQuery && <SiteLoadStatus query={siteQuery} />}
        {overdueCount > 0 && (
          <CellDetail hiddenFrom="md">
            <TextLink to={getWorkOrdersUrl({ siteId: site.siteId, overdue: true })} c="orange">
              {t('console.reports.workOrders.overdue', { count: overdueCount })}
            </TextLink>
          </CellDetail>
        )}
        {hiddenAreaCount > 0 && (
          <Anchor
            component="button"
            className={classes.moreButton}
            onClick={() => setAreaLimit(areaLimit + AREA_COUNT_INCREMENT)}
          >
            {t('console.reports.sites.moreAreas', { count: hiddenAreaCount })}
          </Anchor>
        )}
      </div>
    );
  }

  return (
    <DataTable
      label={t('console.reports.sites.title')}
      columns={[
        { header: t('console.fields.site'), width: '100%', renderCell: renderName },
        ...metricColumns,
      ]}
      rows={sites.flatMap(listRows)}
      getRowKey={(row) => `${getParentKey(row)}/${row.area?.areaId}`}
    />
  );
}
