import { Group, Text } from '@mantine/core';
import {
  formatProgress,
  formatRelativeTime,
  formatScore,
  type InspectionListEntry,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { CellDetail, type Column, DataTable, RowLink } from '../../components/DataTable';
import { StatusChip } from '../../components/StatusChip';
import { useNames } from '../../hooks/useNames';
import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../hooks/useI18n';
import { BandChip } from './BandChip';

export function InspectionTable({ inspections }: { inspections: InspectionListEntry[] }) {
  const i18n = useI18n();
  const { timeZone } = useSetupData().organisation;
  const { getSiteName, getAreaName, getTemplateName, getUserName } = useNames();
  const nowMs = useNowMs();
  useReferencedRecords(inspections);

  const columns: Column<InspectionListEntry>[] = [
    {
      header: 'Area and site',
      width: '30%',
      renderCell: ({ id, siteId, areaId, submittedAt }) => (
        <>
          <RowLink to={`/inspections/${id}`}>{getAreaName(areaId)}</RowLink>
          <CellDetail>{getSiteName(siteId)}</CellDetail>
          <CellDetail hiddenFrom="sm">
            {formatRelativeTime(submittedAt, nowMs, timeZone)}
          </CellDetail>
        </>
      ),
    },
    {
      header: 'Template',
      visibleFrom: 'md',
      width: '20%',
      renderCell: ({ templateId }) => getTemplateName(templateId),
    },
    {
      header: 'Submitted',
      visibleFrom: 'sm',
      width: '25%',
      renderCell: ({ submittedAt, inspectorId, emailStatus, isScoreWithheld }) => (
        <>
          {formatRelativeTime(submittedAt, nowMs, timeZone)}{' '}
          {emailStatus === 'failed' && <StatusChip tone="warning">E-mail failed</StatusChip>}
          {isScoreWithheld && <StatusChip tone="warning">Score not sent</StatusChip>}
          <CellDetail>{getUserName(inspectorId)}</CellDetail>
        </>
      ),
    },
    {
      header: 'Failing items',
      align: 'right',
      visibleFrom: 'md',
      renderCell: ({ failingItemCount }) => failingItemCount || '–',
    },
    {
      header: 'Score',
      align: 'right',
      width: '15%',
      renderCell: ({ scorePercent, passed, answeredCount, itemCount }) => (
        <>
          <Group justify="flex-end" gap="xs" wrap="nowrap">
            <Text fw={700}>{formatScore(scorePercent)}</Text>
            <Group w="4rem">
              <BandChip passed={passed} />
            </Group>
          </Group>
          {answeredCount < itemCount && (
            <CellDetail>{formatProgress(i18n, answeredCount, itemCount)}</CellDetail>
          )}
        </>
      ),
    },
  ];
  return (
    <DataTable
      label="Inspections"
      columns={columns}
      rows={inspections}
      getRowKey={({ id }) => id}
    />
  );
}
