import { Alert, Button, Text } from '@mantine/core';
import { type AreaImportReply, type AreaImportRow, formatCount } from '@tallywalk/core';
import type { ReactNode } from 'react';
import { type Column, DataTable } from '../../../components/DataTable';
import { formatNumber } from '../../../components/formatNumber';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { ArchivableName } from '../common/ArchivableName';

const CHIP_BY_OUTCOME: Record<AreaImportRow['outcome'], ReactNode> = {
  created: <StatusChip tone="success">New</StatusChip>,
  updated: <StatusChip tone="info">New code</StatusChip>,
  unchanged: <StatusChip>Exists</StatusChip>,
  repeated: <StatusChip tone="warning">Repeat</StatusChip>,
};

const COLUMNS: Column<AreaImportRow>[] = [
  { header: 'Row', width: 72, visibleFrom: 'sm', renderCell: ({ row }) => row },
  { header: 'Site', renderCell: ({ siteName }) => siteName },
  {
    header: 'Area',
    renderCell: (row) => <ArchivableName archived={row.archived}>{row.areaName}</ArchivableName>,
  },
  { header: 'Code', renderCell: ({ code }) => code ?? '–' },
  { header: 'Result', renderCell: ({ outcome }) => CHIP_BY_OUTCOME[outcome] },
];

export function describeImport(reply: AreaImportReply): string {
  const parts = [
    [reply.createdSiteCount, 'new site', 'new sites'],
    [reply.createdAreaCount, 'new area', 'new areas'],
    [reply.updatedAreaCount, 'new code', 'new codes'],
    [reply.unchangedCount, 'row unchanged', 'rows unchanged'],
  ] as const;
  return parts
    .filter(([count]) => count > 0)
    .map(([count, singular, plural]) => `${formatNumber(count)} ${count === 1 ? singular : plural}`)
    .join(', ');
}

interface AreaImportPreviewProps {
  reply: AreaImportReply;
  isSaving: boolean;
  onImport: () => void;
}

export function AreaImportPreview({ reply, isSaving, onImport }: AreaImportPreviewProps) {
  const changeCount = reply.createdAreaCount + reply.updatedAreaCount;
  const omittedRowCount = changeCount + reply.unchangedCount - reply.previewRows.length;
  return (
    <SectionCard
      title={changeCount > 0 ? 'Ready to import' : 'Nothing to add'}
      description={<span role="status">{describeImport(reply)}</span>}
      actions={
        changeCount > 0 && (
          <Button loading={isSaving} onClick={onImport}>
            Import
          </Button>
        )
      }
    >
      {reply.repeatedCount > 0 && (
        <Alert color="orange" p="sm" mb="xs">
          {formatCount(reply.repeatedCount, 'row')} will add nothing, because an earlier row names
          the same area. If they are different areas, give each its own name or code.
        </Alert>
      )}
      <DataTable
        label="Preview"
        columns={COLUMNS}
        rows={reply.previewRows}
        getRowKey={({ row }) => String(row)}
      />
      {omittedRowCount > 0 && (
        <Text size="sm" c="dimmed" mt="xs" px="xs">
          and {formatNumber(omittedRowCount)} more
        </Text>
      )}
    </SectionCard>
  );
}
