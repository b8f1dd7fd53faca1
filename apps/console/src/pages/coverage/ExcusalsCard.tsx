import { Button } from '@mantine/core';
import type { Coverage } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import compact from 'lodash/compact.js';
import { requestJson } from '../../api/client';
import { usePermission } from '../../api/session';
import { CellDetail, type Column } from '../../components/DataTable';
import { showError, showSuccess } from '../../components/notifications';
import { PagedTable } from '../../components/PagedTable';
import { SectionCard } from '../../components/SectionCard';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { useRefreshSchedules } from '../schedules/scheduleWrites';

type AppliedExcusal = Coverage['excusals'][number];

export function ExcusalsCard({ excusals }: Pick<Coverage, 'excusals'>) {
  const { t, formatDateRange, formatNumber } = useI18n();
  const { getSiteName } = useNames();
  const canWithdraw = usePermission('manageSetup');
  const refreshSchedules = useRefreshSchedules();
  const withdrawExcusal = useMutation({
    mutationFn: ({ scheduleId, id }: AppliedExcusal) =>
      requestJson(`/schedules/${scheduleId}/excusals/${id}`, { method: 'DELETE' }),
    onSuccess: () => {
      showSuccess(t('console.excusals.withdrawn'));
      return refreshSchedules();
    },
    onError: (error) => showError(error),
  });

  const columns = compact<Column<AppliedExcusal>>([
    {
      header: t('console.excusals.reason'),
      renderCell: ({ reason, scheduleName, siteId, from, to, excusedCount }) => (
        <>
          {reason}
          <CellDetail>
            {compact([
              scheduleName,
              siteId && getSiteName(siteId),
              formatDateRange({ from, to }),
            ]).join(' · ')}
          </CellDetail>
          <CellDetail hiddenFrom="sm">
            {t('common.coverage.outstanding.excused', { count: excusedCount })}
          </CellDetail>
        </>
      ),
    },
    {
      header: t('console.navigation.inspections'),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: ({ excusedCount }) => formatNumber(excusedCount),
    },
    canWithdraw && {
      header: t('console.fields.actions'),
      isHeaderHidden: true,
      align: 'right',
      width: 1,
      renderCell: (excusal) => (
        <Button
          variant="subtle"
          px="xs"
          disabled={withdrawExcusal.isPending}
          onClick={() => withdrawExcusal.mutate(excusal)}
          data-print="hidden"
        >
          {t('console.excusals.withdraw')}
        </Button>
      ),
    },
  ]);
  return (
    <SectionCard
      title={t('console.excusals.title')}
      description={t('console.excusals.description')}
    >
      <PagedTable
        label={t('console.excusals.title')}
        columns={columns}
        rows={excusals}
        getRowKey={({ id }) => id}
      />
    </SectionCard>
  );
}
