import { Alert, Button, Text } from '@mantine/core';
import type { AreaImportReply, AreaImportRow } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { CellDetail, type Column, DataTable } from '../../../components/DataTable';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip, type Tone } from '../../../components/StatusChip';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { ArchivableName } from '../common/ArchivableName';

const TONE_BY_OUTCOME: Record<AreaImportRow['outcome'], Tone> = {
  created: 'success',
  updated: 'info',
  unchanged: 'neutral',
  repeated: 'warning',
};

const COUNT_NAMES = [
  'createdSiteCount',
  'createdAreaCount',
  'updatedAreaCount',
  'unchangedCount',
] as const;

export function describeImport(t: ConsoleTranslate, reply: AreaImportReply): string {
  return COUNT_NAMES.filter((name) => reply[name] > 0)
    .map((name) => t(`console.areaImport.summary.${name}`, { count: reply[name] }))
    .join(', ');
}

interface AreaImportPreviewProps {
  reply: AreaImportReply;
  isSaving: boolean;
  onImport: () => void;
}

export function AreaImportPreview({ reply, isSaving, onImport }: AreaImportPreviewProps) {
  const { t } = useI18n();
  const changeCount = reply.createdAreaCount + reply.updatedAreaCount;
  const omittedRowCount = changeCount + reply.unchangedCount - reply.previewRows.length;
  const columns: Column<AreaImportRow>[] = [
    {
      header: t('console.areaImport.row'),
      width: 72,
      visibleFrom: 'sm',
      renderCell: ({ row }) => row,
    },
    { header: t('console.fields.site'), visibleFrom: 'sm', renderCell: ({ siteName }) => siteName },
    {
      header: t('console.fields.area'),
      renderCell: (row) => (
        <>
          <ArchivableName archived={row.archived}>{row.areaName}</ArchivableName>
          <CellDetail hiddenFrom="sm">{compact([row.siteName, row.code]).join(' · ')}</CellDetail>
        </>
      ),
    },
    { header: t('console.fields.code'), visibleFrom: 'sm', renderCell: ({ code }) => code ?? '–' },
    {
      header: t('console.fields.result'),
      renderCell: ({ outcome }) => (
        <StatusChip tone={TONE_BY_OUTCOME[outcome]}>
          {t(`console.areaImport.outcomes.${outcome}`)}
        </StatusChip>
      ),
    },
  ];

  return (
    <SectionCard
      title={changeCount > 0 ? t('console.areaImport.ready') : t('console.areaImport.nothingToAdd')}
      description={<span role="status">{describeImport(t, reply)}</span>}
      actions={
        changeCount > 0 && (
          <Button loading={isSaving} onClick={onImport}>
            {t('console.areaImport.submit')}
          </Button>
        )
      }
    >
      {reply.repeatedCount > 0 && (
        <Alert color="orange" p="sm" mb="xs">
          {t('console.areaImport.repeatedRows', { count: reply.repeatedCount })}
        </Alert>
      )}
      <DataTable
        label={t('console.areaImport.preview')}
        columns={columns}
        rows={reply.previewRows}
        getRowKey={({ row }) => String(row)}
      />
      {omittedRowCount > 0 && (
        <Text size="sm" c="dimmed" mt="xs" px="xs">
          {t('console.areaImport.omittedRows', { count: omittedRowCount })}
        </Text>
      )}
    </SectionCard>
  );
}
