import { Button } from '@mantine/core';
import type { Schedule } from '@tallywalk/core';
import { useNavigate } from 'react-router';
import { PageHeader } from '../../components/PageHeader';
import { getCoverageUrl } from '../../filters/coverageFilters';
import { useI18n } from '../../hooks/useI18n';

interface SchedulePageHeaderProps {
  /** `undefined` for a new schedule. */
  schedule: Schedule | undefined;
  subtitle?: string;
}

export function SchedulePageHeader({ schedule, subtitle }: SchedulePageHeaderProps) {
  const { t } = useI18n();
  const navigate = useNavigate();
  return (
    <PageHeader
      title={schedule?.name ?? t('console.scheduleForm.newTitle')}
      subtitle={subtitle}
      backLink={{ to: '/schedules', label: t('console.scheduleForm.back') }}
      actions={
        schedule && (
          <Button
            variant="outline"
            onClick={() => void navigate(getCoverageUrl({ scheduleId: schedule.id }))}
          >
            {t('console.schedules.showCoverage')}
          </Button>
        )
      }
    />
  );
}
