import {
  describeCoverage,
  describeExcusals,
  describeInspectedAreas,
  describeProgress,
} from '@tallywalk/core';
import { AppText, Card, joinDetails, ProgressBar } from '../../components';
import { useI18n } from '../../hooks';
import type { LocalReport, ScheduleCoverage } from '../../store/reportsState';

export function CoverageCard({
  report,
  scheduleCoverage,
}: Pick<LocalReport, 'report' | 'scheduleCoverage'>) {
  const { t } = useI18n();
  if (report.inspectionCount === 0 && !scheduleCoverage) return null;
  return (
    <Card>
      <AppText variant="label">{describeInspectedAreas(t, report)}</AppText>
      <ProgressBar fraction={report.inspectedAreaCount / Math.max(report.areaCount, 1)} />
      {scheduleCoverage && <ScheduleLines {...scheduleCoverage} />}
    </Card>
  );
}

function ScheduleLines(coverage: ScheduleCoverage) {
  const { t } = useI18n();
  const { coveragePercent, missedCount, omitsEndedPeriods } = coverage;
  const progress = describeProgress(t, coverage);
  const excusalText = describeExcusals(t, coverage);
  return (
    <>
      {coveragePercent !== null && (
        <>
          <AppText variant="label">
            {joinDetails(
              describeCoverage(t, coverage),
              missedCount > 0 && t('common.coverage.outstanding.missed', { count: missedCount }),
            )}
          </AppText>
          <ProgressBar fraction={coveragePercent / 100} />
        </>
      )}
      {progress && (
        <AppText variant="caption">{t('phone.reports.runningPeriods', { progress })}</AppText>
      )}
      {excusalText && <AppText variant="caption">{excusalText}</AppText>}
      {omitsEndedPeriods && (
        <AppText variant="caption">{t('phone.reports.endedPeriodsOmitted')}</AppText>
      )}
    </>
  );
}
