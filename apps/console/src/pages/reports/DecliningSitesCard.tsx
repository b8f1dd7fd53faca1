import { Group, Stack, Text } from '@mantine/core';
import {
  mdiAlertOutline,
  mdiCalendarBlankOutline,
  mdiCheck,
  mdiCloseCircleOutline,
  mdiMapMarkerOutline,
  mdiWrenchOutline,
} from '@mdi/js';
import {
  formatAverage,
  type ReportOverview,
  type ReportQuery,
  type SiteOverview,
  type WorkOrderCountsReply,
} from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { buildUrl } from '../../api/client';
import { createFailingItemsQuery } from '../../api/reports';
import { usePermission } from '../../api/session';
import { DividedList } from '../../components/DividedList';
import { EmptyState } from '../../components/EmptyState';
import { type ConsoleTranslate, useI18n } from '../../hooks/useI18n';
import { usePage } from '../../hooks/usePage';
import { Icon } from '../../components/Icon';
import { Pager } from '../../components/Pager';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { getWorkOrdersUrl } from '../../filters/workOrderFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { ChangeChip } from './ChangeChip';
import { findDecliningSites } from './siteAnalysis';

// Each site shown makes one call for its failing items.
const PAGE_SIZE = 3;

function SiteDetailLink({ icon, to, text }: { icon: string; to: string; text: string }) {
  return (
    <Group gap={6} wrap="nowrap" c="dimmed" fz="sm">
      <Icon path={icon} size={16} />
      <TextLink to={to} title={text} c="var(--colour-text)" fw={400} lh="1.5rem" truncate>
        {text}
      </TextLink>
    </Group>
  );
}

function describeWorkOrders(
  t: ConsoleTranslate,
  counts: WorkOrderCountsReply,
  siteId: string,
): string {
  const siteCounts = counts.sites.find((entry) => entry.siteId === siteId);
  if (!siteCounts) return t('console.reports.workOrders.none');
  const { activeCount, overdueCount, escalatedCount } = siteCounts;
  return [
    t('console.reports.workOrders.active', { count: activeCount }),
    overdueCount > 0
      ? t('console.reports.workOrders.overdue', { count: overdueCount })
      : t('console.reports.workOrders.noneOverdue'),
    ...(escalatedCount > 0
      ? [t('console.reports.workOrders.escalated', { count: escalatedCount })]
      : []),
  ].join(', ');
}

interface ReportContext {
  query: ReportQuery;
  filters: ReportFilters;
  counts: WorkOrderCountsReply | undefined;
}

function DecliningSite({ site, query, filters, counts }: ReportContext & { site: SiteOverview }) {
  const { t } = useI18n();
  const showsWorkOrders = usePermission('manageAllWorkOrders');
  const { siteId, lowestArea } = site;
  const failingItem = useQuery(createFailingItemsQuery({ ...query, siteId })).data?.items[0];
  return (
    <li>
      <Group justify="space-between" wrap="nowrap" gap="xs" mb={2}>
        <TextLink
          to={buildUrl('/reports', { ...filters, siteId })}
          lineClamp={2}
          lh="1.5rem"
          flex={1}
        >
          {site.name}
        </TextLink>
        <Text fw={700}>{formatAverage(site.averageScore)}</Text>
        <ChangeChip value={site.averageScore} previousValue={site.previousAverageScore} />
      </Group>
      <Stack gap={0} mih={showsWorkOrders ? '4.5rem' : '3rem'}>
        {lowestArea && (
          <SiteDetailLink
            icon={mdiMapMarkerOutline}
            to={getInspectionsUrl({ ...filters, siteId, areaId: lowestArea.areaId })}
            text={t('console.reports.declining.lowestArea', {
              name: lowestArea.name,
              score: formatAverage(lowestArea.averageScore),
            })}
          />
        )}
        {failingItem && (
          <SiteDetailLink
            icon={mdiCloseCircleOutline}
            to={getInspectionsUrl({
              ...filters,
              siteId,
              templateId: failingItem.templateId,
              failingItemId: failingItem.itemId,
            })}
            text={t('console.reports.declining.failingItem', { label: failingItem.label })}
          />
        )}
        {counts && (
          <SiteDetailLink
            icon={mdiWrenchOutline}
            to={getWorkOrdersUrl({ siteId })}
            text={describeWorkOrders(t, counts, siteId)}
          />
        )}
      </Stack>
    </li>
  );
}

export function DecliningSitesCard({
  report,
  ...context
}: ReportContext & { report: ReportOverview }) {
  const { t } = useI18n();
  const decliningSites = findDecliningSites(report.sites);
  const page = usePage(decliningSites, PAGE_SIZE, ...useHistoryState('decliningPageIndex', 0));
  const { skippedAreaCount } = report;
  const hasComparison = report.sites.some(
    (site) => site.averageScore !== null && site.previousAverageScore !== null,
  );
  return (
    <SectionCard
      title={t('console.reports.declining.title')}
      description={t('console.reports.declining.description')}
    >
      {!hasComparison && (
        <EmptyState
          icon={mdiCalendarBlankOutline}
          title={t('console.reports.declining.noComparison.title')}
          description={t('console.reports.declining.noComparison.description')}
        />
      )}
      {hasComparison && decliningSites.length === 0 && skippedAreaCount > 0 && (
        <EmptyState
          icon={mdiAlertOutline}
          colour="orange"
          title={t('common.areaRankings.noDecline.heading')}
          description={t('common.areaRankings.noDecline.warning', { count: skippedAreaCount })}
        />
      )}
      {hasComparison && decliningSites.length + skippedAreaCount === 0 && (
        <EmptyState
          icon={mdiCheck}
          colour="green"
          title={t('console.reports.declining.empty.title')}
          description={t('console.reports.declining.empty.description')}
        />
      )}
      <DividedList>
        {page.rows.map((site) => (
          <DecliningSite key={site.siteId} site={site} {...context} />
        ))}
      </DividedList>
      <Pager {...page.pagerProps} unit="sites" />
    </SectionCard>
  );
}
