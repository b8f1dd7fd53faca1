import { Box, Button } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import type { FailingItem, FailingItemsReply } from '@tallywalk/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CellDetail, type Column, DataTable, RowLink } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { formatNumber } from '../../components/formatNumber';
import { QueryContent } from '../../components/QueryContent';
import { ScoreBar } from '../../components/ScoreBar';
import { SectionCard } from '../../components/SectionCard';
import { getInspectionsUrl, type ReportFilters } from '../../filters/inspectionFilters';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useIsPrinting } from '../../hooks/useIsPrinting';

const TITLE = 'Items that fail most';
const COLLAPSED_ITEM_COUNT = 5;

interface FailingItemsCardProps {
  query: UseQueryResult<FailingItemsReply>;
  filters: ReportFilters;
}

export function FailingItemsCard({ query, filters }: FailingItemsCardProps) {
  const [isExpanded, setIsExpanded] = useHistoryState('isItemListExpanded', false);
  const isPrinting = useIsPrinting();
  const columns: Column<FailingItem>[] = [
    {
      header: 'Item',
      renderCell: ({ templateId, templateName, itemId, label }) => (
        <>
          <RowLink to={getInspectionsUrl({ ...filters, templateId, failingItemId: itemId })}>
            {label}
          </RowLink>
          {!filters.templateId && <CellDetail>{templateName}</CellDetail>}
        </>
      ),
    },
    {
      header: 'Failed',
      align: 'right',
      width: 88,
      renderCell: ({ failedCount, inspectionCount }) => (
        <>
          <Box mb={2}>
            <b>{formatNumber(failedCount)}</b> of {formatNumber(inspectionCount)}
          </Box>
          <ScoreBar percent={(100 * failedCount) / inspectionCount} colour="red" />
        </>
      ),
    },
  ];
  return (
    <SectionCard title={TITLE} description="Out of the inspections that have the item">
      <QueryContent query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <div>
              <DataTable
                label={TITLE}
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
                  {isExpanded ? 'Fewer items' : 'More items'}
                </Button>
              )}
            </div>
          ) : (
            <EmptyState icon={mdiCheck} colour="green" title="No item failed" />
          )
        }
      </QueryContent>
    </SectionCard>
  );
}
