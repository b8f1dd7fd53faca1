import { Anchor, UnstyledButton } from '@mantine/core';
import { mdiChevronDown, mdiChevronRight } from '@mdi/js';
import type { WorkOrderCountsReply } from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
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
import { type AreaMetrics, listSiteAreas, listSiteGroups, type SiteMetrics } from './siteAnalysis';
import { type LocationRow, useMetricColumns } from './siteColumns';
import { SiteCoverageDetail } from './SiteCoverageDetail';
import classes from './SitesTable.module.css';

const INITIAL_AREA_COUNT = 15;
const AREA_COUNT_INCREMENT = 100;

/** Identifies the site or the group that a row opens, or that holds its area. */
function getParentKey({ site, group }: LocationRow): string {
  return group ? `${site.siteId}/${group.groupName ?? ''}` : site.siteId;
}

interface SitesTableProps {
  sites: SiteMetrics[];
  filters: ReportFilters;
  counts: WorkOrderCountsReply | undefined;
}

export function SitesTable({ sites, filters, counts }: SitesTableProps) {
  const { t } = useI18n();
  const { areasBySiteId } = useSetupData();
  const nowMs = useNowMs();
  const metricColumns = useMetricColumns(filters, nowMs);
  const isPrinting = useIsPrinting();
  const [areaLimits, setAreaLimits] = useHistoryState<Record<string, number>>('areaLimits', {});
  const overdueCountBySiteId = new Map(
    counts?.sites.map((site) => [site.siteId, site.overdueCount]),
  );

  /** Returns how many areas are shown. A one-site report starts open, as do a small site's groups. */
  function getAreaLimit(row: LocationRow): number {
    if (isPrinting) return Infinity;
    const { site, group } = row;
    const startsOpen = group
      ? site.areaCount <= INITIAL_AREA_COUNT
      : site.siteId === filters.siteId;
    return areaLimits[getParentKey(row)] ?? (startsOpen ? INITIAL_AREA_COUNT : 0);
  }

  function listAreaRows(parentRow: LocationRow, areas: AreaMetrics[]): LocationRow[] {
    const areaLimit = getAreaLimit(parentRow);
    return areas.slice(0, areaLimit).map((area, areaIndex) => ({
      ...parentRow,
      area,
      hiddenAreaCount: areaIndex === areaLimit - 1 ? areas.length - areaLimit : 0,
    }));
  }

  function listRows(site: SiteMetrics): LocationRow[] {
    const siteRow = { site, overdueCount: counts && (overdueCountBySiteId.get(site.siteId) ?? 0) };
    if (getAreaLimit(siteRow) === 0) return [siteRow];
    const areas = areasBySiteId.get(site.siteId) ?? [];
    const groups = listSiteGroups(site, areas);
    const childRows =
      groups.length > 0
        ? groups.flatMap((group) => [
            { site, group },
            ...listAreaRows({ site, group }, group.areas),
          ])
        : listAreaRows({ site }, listSiteAreas(site, areas));
    return [siteRow, ...childRows];
  }

  function renderName(row: LocationRow) {
    const { site, group, area, hiddenAreaCount = 0, overdueCount = 0 } = row;
    const areaLimit = getAreaLimit(row);
    const setAreaLimit = (limit: number) =>
      setAreaLimits({ ...areaLimits, [getParentKey(row)]: limit });
    const { inspectionCount } = area ?? group ?? site;
    const hasAreas =
      inspectionCount > 0 || areasBySiteId.get(site.siteId)?.some(({ archived }) => !archived);
    return (
      <div className={classes.name} data-grouped={Boolean(group)}>
        {area?.name ?? (
          <UnstyledButton
            className={classes.siteButton}
            disabled={!hasAreas}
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
