import { Menu } from '@mantine/core';
import { mdiCalendarEdit } from '@mdi/js';
import { describeSchedule, findResponsibleInspector, type Schedule } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { useSetupData } from '../../api/bootstrap';
import { usePermission } from '../../api/session';
import { CellDetail, type Column, RowLink } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { showError, showSuccess } from '../../components/notifications';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { getCoverageUrl } from '../../filters/coverageFilters';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { useOwnSites } from '../../hooks/useOwnSites';
import { PrintLabelsButton } from '../labels/PrintLabelsButton';
import { AddButton } from '../setup/common/AddButton';
import { ArchivableName } from '../setup/common/ArchivableName';
import { createStackingColumns } from '../setup/common/createStackingColumns';
import { RowMenu } from '../setup/common/RowMenu';
import { SearchableTable } from '../setup/common/SearchableTable';
import { saveChanges } from '../setup/common/staleRecords';
import { DeleteScheduleDialog } from './DeleteScheduleDialog';
import { describeWorkload } from './describeWorkload';
import { useSaveSchedule } from './scheduleWrites';

function ScheduleMenu({ schedule, onDelete }: { schedule: Schedule; onDelete: () => void }) {
  const { t } = useI18n();
  const canDelete = usePermission('manageSetup');
  const saveSchedule = useSaveSchedule();
  const toggleArchived = useMutation({
    mutationFn: () => saveChanges(saveSchedule, schedule, { archived: !schedule.archived }),
    onSuccess: ({ name, archived }) =>
      showSuccess(t(archived ? 'console.setup.archived' : 'console.setup.restored', { name })),
    onError: (error) => showError(error, { forbidden: t('console.scheduleForm.needsAllSites') }),
  });
  return (
    <RowMenu rowName={schedule.name}>
      <Menu.Item component={Link} to={getCoverageUrl({ scheduleId: schedule.id })}>
        {t('console.schedules.showCoverage')}
      </Menu.Item>
      {!schedule.isReadOnly && (
        <Menu.Item onClick={() => toggleArchived.mutate()}>
          {schedule.archived ? t('console.actions.restore') : t('console.actions.archive')}
        </Menu.Item>
      )}
      {canDelete && (
        <Menu.Item color="red" onClick={onDelete}>
          {t('console.schedules.deletion.action')}
        </Menu.Item>
      )}
    </RowMenu>
  );
}

export function SchedulesPage() {
  const i18n = useI18n();
  const { t } = i18n;
  const navigate = useNavigate();
  const { schedules: readableSchedules, siteById, userById } = useSetupData();
  const { getSiteName } = useNames();
  const ownSites = useOwnSites();
  const [scheduleToDelete, setScheduleToDelete] = useState<Schedule | null>(null);
  // One that has left the reader's sites is readable for its past coverage alone.
  const schedules = readableSchedules.filter(({ siteIds }) => siteIds.length > 0);
  const getSearchText = useCallback(
    ({ name, siteIds }: Schedule) =>
      [name, ...siteIds.map((id) => siteById.get(id)?.name)].join('\n'),
    [siteById],
  );

  const columns: Column<Schedule>[] = [
    ...createStackingColumns<Schedule>([
      {
        header: t('console.schedules.schedule'),
        renderCell: (schedule) => (
          <>
            <ArchivableName archived={schedule.archived}>
              <RowLink to={`/schedules/${schedule.id}`}>{schedule.name}</RowLink>
            </ArchivableName>
            <CellDetail>{describeSchedule(i18n, schedule)}</CellDetail>
          </>
        ),
      },
      {
        header: t('console.siteAccess.sites'),
        renderCell: ({ siteIds: [siteId = '', ...otherIds] }) =>
          otherIds.length > 0
            ? t('console.schedules.siteCount', { count: otherIds.length + 1 })
            : getSiteName(siteId),
      },
      {
        header: t('console.schedules.inspector'),
        renderCell: (schedule) => {
          const [inspector] = schedule.siteIds.flatMap(
            (siteId) => findResponsibleInspector(schedule, siteId, userById) ?? [],
          );
          return inspector?.label ?? t('console.schedules.anyInspector');
        },
      },
      {
        header: t('console.schedules.workload.title'),
        renderCell: (schedule) => describeWorkload(t, schedule),
      },
    ]),
    {
      header: t('console.fields.actions'),
      isHeaderHidden: true,
      width: 60,
      renderCell: (schedule) => (
        <ScheduleMenu schedule={schedule} onDelete={() => setScheduleToDelete(schedule)} />
      ),
    },
  ];
  const addButton = (
    <AddButton onClick={() => void navigate('/schedules/new')}>
      {t('console.schedules.add')}
    </AddButton>
  );

  return (
    <>
      <PageHeader
        title={t('console.navigation.schedules')}
        subtitle={t('console.schedules.subtitle')}
        actions={
          <>
            <PrintLabelsButton siteIds={ownSites.map(({ id }) => id)} />
            {schedules.length > 0 && addButton}
          </>
        }
      />
      <SectionCard>
        {schedules.length > 0 ? (
          <SearchableTable
            label={t('console.navigation.schedules')}
            searchLabel={t('console.schedules.search')}
            columns={columns}
            rows={schedules}
            getSearchText={getSearchText}
          />
        ) : (
          <EmptyState
            icon={mdiCalendarEdit}
            title={t('console.schedules.empty.title')}
            description={t('console.schedules.empty.description')}
            action={addButton}
          />
        )}
      </SectionCard>
      {scheduleToDelete && (
        <DeleteScheduleDialog
          schedule={scheduleToDelete}
          onClose={() => setScheduleToDelete(null)}
        />
      )}
    </>
  );
}
