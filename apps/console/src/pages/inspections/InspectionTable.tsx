import { Flex, Text } from '@mantine/core';
import { mdiCancel } from '@mdi/js';
import {
  formatProgress,
  formatScore,
  isVoided,
  NO_VALUE,
  type InspectionListEntry,
} from '@tallywalk/core';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { CellDetail, type Column, DataTable, RowLink } from '../../components/DataTable';
import { InternalChip } from '../../components/InternalChip';
import { StatusChip } from '../../components/StatusChip';
import { useNames } from '../../hooks/useNames';
import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../hooks/useI18n';
import { ResultChip } from './ResultChip';

export function InspectionTable({ inspections }: { inspections: InspectionListEntry[] }) {
  const i18n = useI18n();
  const { t, formatRelativeTime } = i18n;
  const { getSiteName, getTemplateName, getUserName } = useNames();
  const nowMs = useNowMs();
  useReferencedRecords(inspections);

  const columns: Column<InspectionListEntry>[] = [
    {
      header: t('console.inspections.location'),
      width: '30%',
      renderCell: ({ id, siteId, areaLabel, submittedAt, isInternal }) => (
        <>
          <RowLink to={`/inspections/${id}`}>{areaLabel}</RowLink>
          {isInternal && <InternalChip />}
          <CellDetail>{getSiteName(siteId)}</CellDetail>
          <CellDetail hiddenFrom="sm">{formatRelativeTime(submittedAt, nowMs)}</CellDetail>
        </>
      ),
    },
    {
      header: t('console.fields.template'),
      visibleFrom: 'md',
      width: '20%',
      renderCell: ({ templateId }) => getTemplateName(templateId),
    },
    {
      header: t('console.inspections.submitted'),
      visibleFrom: 'sm',
      width: '21%',
      renderCell: ({ submittedAt, inspectorId, inspectorName, emailStatus, isScoreWithheld }) => (
        <>
          {formatRelativeTime(submittedAt, nowMs)}{' '}
          {emailStatus === 'failed' && (
            <StatusChip tone="warning">{t('console.inspections.emailFailed')}</StatusChip>
          )}
          {isScoreWithheld && (
            <StatusChip tone="warning">{t('console.inspections.scoreWithheld')}</StatusChip>
          )}
          <CellDetail>{inspectorName ?? getUserName(inspectorId)}</CellDetail>
        </>
      ),
    },
    {
      header: t('console.inspections.failingItems'),
      align: 'right',
      visibleFrom: 'md',
      renderCell: ({ failingItemCount }) => failingItemCount || NO_VALUE,
    },
    {
      header: t('console.inspections.score'),
      align: 'right',
      width: '19%',
      renderCell: (entry) => (
        <>
          <Flex
            direction={{ base: 'column', xs: 'row-reverse' }}
            align={{ base: 'flex-end', xs: 'center' }}
            gap="2px 6px"
          >
            <Text
              fw={700}
              miw="3rem"
              flex="none"
              {...(isVoided(entry) && { c: 'dimmed', td: 'line-through' })}
            >
              {formatScore(entry.scorePercent)}
            </Text>

            {isVoided(entry) ? (
              <StatusChip icon={mdiCancel}>{t('common.voiding.voided')}</StatusChip>
            ) : (
              <ResultChip result={entry} />
            )}
          </Flex>
          {entry.isPartial && (
            <CellDetail>{formatProgress(i18n, entry.answeredCount, entry.itemCount)}</CellDetail>
          )}
        </>
      ),
    },
  ];
  return (
    <DataTable
      label={t('console.navigation.inspections')}
      columns={columns}
      rows={inspections}
      getRowKey={({ id }) => id}
    />
  );
}
