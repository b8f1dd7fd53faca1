import { Box } from '@mantine/core';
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

const TITLE = 'Items that fail most';

interface FailingItemsCardProps {
  query: UseQueryResult<FailingItemsReply>;
  filters: ReportFilters;
}

export function FailingItemsCard({ query, filters }: FailingItemsCardProps) {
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
            <DataTable
              label={TITLE}
              columns={columns}
              rows={items}
              getRowKey={(item) => `${item.templateId}/${item.itemId}`}
            />
          ) : (
            <EmptyState icon={mdiCheck} colour="green" title="No item failed" />
          )
        }
      </QueryContent>
    </SectionCard>
  );
}
