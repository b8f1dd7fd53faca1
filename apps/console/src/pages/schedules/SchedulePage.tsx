import { Button, Stack } from '@mantine/core';
import { mdiCalendarEdit } from '@mdi/js';
import { type Schedule, scheduleBodySchema } from '@tallywalk/core';
import { useNavigate, useParams } from 'react-router';
import { useSetupData } from '../../api/bootstrap';
import { MessagePage } from '../../components/MessagePage';
import { SplitLayout } from '../../components/SplitLayout';
import { SaveBar } from '../../forms/SaveBar';
import { useUnsavedChanges } from '../../forms/useUnsavedChanges';
import { useI18n } from '../../hooks/useI18n';
import { useOwnSites } from '../../hooks/useOwnSites';
import { useToday } from '../../hooks/useToday';
import { MergeNotice } from '../setup/common/MergeNotice';
import { useSetupForm } from '../setup/common/useSetupForm';
import { FrequencyCard } from './FrequencyCard';
import { PausesCard } from './PausesCard';
import { ReadOnlySchedule } from './ReadOnlySchedule';
import { SchedulePageHeader } from './SchedulePageHeader';
import { ScheduleSummaryCard } from './ScheduleSummaryCard';
import { buildScheduleBody, createScheduleValues, useScheduleMergers } from './scheduleValues';
import { useSaveSchedule } from './scheduleWrites';
import { ScopeCard } from './ScopeCard';

function findOnlyId(records: { id: string; archived: boolean }[]): string | undefined {
  const activeRecords = records.filter(({ archived }) => !archived);
  return activeRecords.length === 1 ? activeRecords[0]?.id : undefined;
}

function ScheduleEditor({ schedule }: { schedule: Schedule | undefined }) {
  const { t } = useI18n();
  const navigate = useNavigate();
  const onlySiteId = findOnlyId(useOwnSites());
  const defaults = {
    startDate: useToday(),
    templateId: findOnlyId(useSetupData().templates),
    siteIds: onlySiteId ? [onlySiteId] : [],
  };
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: schedule,
    createValues: (record) => createScheduleValues(record ?? defaults),
    bodySchema: scheduleBodySchema,
    buildBody: buildScheduleBody,
    fieldMergers: useScheduleMergers(),
    validateValues: ({ hasChosenAreas, areaIds, startDate, pauses }) => ({
      areaIds: hasChosenAreas && areaIds.length === 0 && t('console.scheduleForm.noAreas'),
      // An incomplete date input has an empty value, whatever format the browser shows it in.
      startDate: !startDate && t('console.filters.range.fromRequired'),
      ...Object.fromEntries(
        pauses.flatMap(({ from, to }, index) => [
          [`pauses.${index}.from`, !from && t('console.filters.range.fromRequired')] as const,
          [`pauses.${index}.to`, !to && t('console.filters.range.toRequired')] as const,
        ]),
      ),
    }),
    saveRecord: useSaveSchedule(),
    errorMessages: { forbidden: t('console.scheduleForm.needsAllSites') },
    onSaved: () => navigate('/schedules'),
  });
  useUnsavedChanges(form.isDirty);

  return (
    <>
      <SchedulePageHeader
        schedule={schedule}
        subtitle={schedule && t('console.scheduleForm.editNote')}
      />
      <form onSubmit={handleSubmit} noValidate>
        <Stack>
          <MergeNotice conflicts={conflicts} />
          <SplitLayout>
            <Stack>
              <ScopeCard form={form} />
              <FrequencyCard form={form} />
              <PausesCard form={form} isNew={!schedule} />
            </Stack>
            <ScheduleSummaryCard values={form.values} stored={schedule} />
          </SplitLayout>
          <SaveBar>
            <Button type="submit" loading={isSaving}>
              {t('console.scheduleForm.save')}
            </Button>
          </SaveBar>
        </Stack>
      </form>
    </>
  );
}

export function SchedulePage() {
  const { t } = useI18n();
  const { scheduleId = '' } = useParams();
  const schedule = useSetupData().scheduleById.get(scheduleId);
  if (schedule?.isReadOnly) return <ReadOnlySchedule schedule={schedule} />;
  if (schedule || scheduleId === 'new')
    return <ScheduleEditor key={scheduleId} schedule={schedule} />;
  return (
    <MessagePage
      pageTitle={t('console.schedules.schedule')}
      icon={mdiCalendarEdit}
      title={t('console.scheduleForm.notFound')}
      link={{ to: '/schedules', label: t('console.scheduleForm.back') }}
    />
  );
}
