import { formatPercent, formatScore } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Icon, MetricTiles, Notice } from '../../components';
import { useI18n } from '../../hooks';
import type { LocalReport } from '../../store/reportsState';
import { CoverageCard } from './CoverageCard';
import { useStyles } from './reportsStyles';

export function ReportTotals({ report, coverage, scheduleCoverage }: LocalReport) {
  const { t, formatDate, formatNumber } = useI18n();
  const styles = useStyles();
  const { averageScore, passRate, inspectionCount } = report;
  return (
    <>
      <View style={styles.note}>
        <Icon name="cellphone" size={16} color="mutedText" />
        <AppText variant="caption" style={styles.noteText}>
          {t('phone.reports.localData')}
        </AppText>
      </View>
      {coverage.type === 'downloading' && (
        <Notice tone="warning" message={t('phone.reports.downloading')} />
      )}
      {coverage.type === 'truncated' && (
        <Notice
          tone="warning"
          message={t('phone.reports.completeFrom', { date: formatDate(coverage.completeFrom) })}
        />
      )}
      {averageScore !== null && (
        <MetricTiles
          tiles={[
            { label: t('phone.reports.averageScore'), metric: formatScore(averageScore) },
            { label: t('phone.reports.passRate'), metric: formatPercent(passRate) },
            { label: t('phone.reports.inspections'), metric: formatNumber(inspectionCount) },
          ]}
        />
      )}
      <CoverageCard report={report} scheduleCoverage={scheduleCoverage} />
    </>
  );
}
