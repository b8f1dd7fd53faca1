import { describeProgress } from '@tallywalk/core';
import uniq from 'lodash/uniq.js';
import { AppText, Card, joinDetails, ProgressBar } from '../../components';
import { useI18n } from '../../hooks';
import type { LocalReport, ScheduleCoverage } from '../../store/reportsState';
import { describeCoverage, describeInspectedAreas } from './coverageText';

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
  const { coveragePercent, missedCount, excusedCount, excusals, omitsEndedPeriods } = coverage;
  const progress = describeProgress(t, coverage);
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
      {excusedCount > 0 && (
        <AppText variant="caption">
          {joinDetails(
            t('common.coverage.outstanding.excused', { count: excusedCount }),
            ...uniq(excusals.map(({ reason }) => reason)),
          )}
        </AppText>
      )}
      {omitsEndedPeriods && (
        <AppText variant="caption">{t('phone.reports.endedPeriodsOmitted')}</AppText>
      )}
    </>
  );
}
