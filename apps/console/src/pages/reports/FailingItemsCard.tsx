import { Box, Button, Text } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import type { FailingItem, FailingItemsReply } from '@tallywalk/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CellDetail, type Column, DataTable, RowLink } from '../../components/DataTable';
import { ELEMENT_PLACEHOLDER, embedElement } from '../../components/embedElement';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { ScoreBar } from '../../components/ScoreBar';
import { SectionCard } from '../../components/SectionCard';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useI18n } from '../../hooks/useI18n';
import { useIsPrinting } from '../../hooks/useIsPrinting';

const COLLAPSED_ITEM_COUNT = 5;

interface FailingItemsCardProps {
  query: UseQueryResult<FailingItemsReply>;
  filters: ReportFilters;
}

export function FailingItemsCard({ query, filters }: FailingItemsCardProps) {
  const { t, formatNumber } = useI18n();
  const [isExpanded, setIsExpanded] = useHistoryState('isItemListExpanded', false);
  const isPrinting = useIsPrinting();
  const columns: Column<FailingItem>[] = [
    {
      header: t('console.reports.failingItems.item'),
      renderCell: ({ templateId, templateName, itemId, label, reasons }) => (
        <>
          <RowLink to={getInspectionsUrl({ ...filters, templateId, failingItemId: itemId })}>
            {label}
          </RowLink>
          {!filters.templateId && <CellDetail>{templateName}</CellDetail>}
          {reasons.length > 0 && (
            <Text size="sm">
              {reasons
                .map(({ reason, count }) => `${reason}\u00A0(${formatNumber(count)})`)
                .join(' · ')}
            </Text>
          )}
        </>
      ),
    },
    {
      header: t('console.reports.failingItems.failed'),
      align: 'right',
      width: 88,
      renderCell: ({ failedCount, inspectionCount }) => (
        <>
          <Box mb={2}>
            {embedElement(
              t('console.reports.failingItems.ratio', {
                failedCount: ELEMENT_PLACEHOLDER,
                inspectionCount,
              }),
              <b>{formatNumber(failedCount)}</b>,
            )}
          </Box>
          <ScoreBar percent={(100 * failedCount) / inspectionCount} colour="red" />
        </>
      ),
    },
  ];
  return (
    <SectionCard
      title={t('console.reports.failingItems.title')}
      description={t('console.reports.failingItems.description')}
    >
      <QueryContent query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <div>
              <DataTable
                label={t('console.reports.failingItems.title')}
                columns={columns}
                rows={isExpanded || isPrinting ? items : items.slice(0, COLLAPSED_ITEM_COUNT)}
                getRowKey={(item) => `${item.templateId}/${item.itemId}`}
              />
              {items.length > COLLAPSED_ITEM_COUNT && (
                <Button
                  variant="subtle"
                  fullWidth
                  data-print="hidden"
                  onClick={() => setIsExpanded(!isExpanded)}
                >
                  {isExpanded
                    ? t('console.reports.failingItems.fewer')
                    : t('console.reports.failingItems.more')}
                </Button>
              )}
            </div>
          ) : (
            <EmptyState
              icon={mdiCheck}
              colour="green"
              title={t('console.reports.failingItems.empty')}
            />
          )
        }
      </QueryContent>
    </SectionCard>
  );
}
