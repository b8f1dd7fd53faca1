import { Alert } from '@mantine/core';
import type { Schedule } from '@tallywalk/core';
import { DetailList } from '../../components/DetailList';
import { SectionCard } from '../../components/SectionCard';
import { SplitLayout } from '../../components/SplitLayout';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { SchedulePageHeader } from './SchedulePageHeader';
import { ScheduleSummaryCard } from './ScheduleSummaryCard';
import { createScheduleValues } from './scheduleValues';

/** Replaces the form for a reader who lacks some of the schedule's sites. */
export function ReadOnlySchedule({ schedule }: { schedule: Schedule }) {
  const { t, formatDate, formatDateRange, formatList } = useI18n();
  const { getSiteName, getTemplateName, getUserName } = useNames();
  const { templateId, siteIds, inspectorId, startDate, endDate, pauses } = schedule;
  return (
    <>
      <SchedulePageHeader schedule={schedule} />
      <Alert role="note" p="sm">
        {t('console.scheduleForm.needsAllSites')}
      </Alert>
      <SplitLayout>
        <SectionCard title={t('console.scheduleForm.scopeTitle')}>
          <DetailList
            entries={{
              [t('console.fields.template')]: getTemplateName(templateId),
              [t('console.scheduleForm.ownSites')]: formatList(siteIds.map(getSiteName)),
              [t('console.schedules.inspector')]: inspectorId
                ? getUserName(inspectorId)
                : t('console.schedules.anyInspector'),
              [t('console.scheduleForm.startDate')]: formatDate(startDate),
              [t('console.scheduleForm.endDate')]: endDate && formatDate(endDate),
              [t('console.scheduleForm.pauses.title')]: formatList(pauses.map(formatDateRange)),
            }}
          />
        </SectionCard>
        <ScheduleSummaryCard values={createScheduleValues(schedule)} stored={schedule} />
      </SplitLayout>
    </>
  );
}
