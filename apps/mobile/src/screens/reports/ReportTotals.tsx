import { formatScore } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Icon, Notice } from '../../components';
import { useI18n } from '../../hooks';
import type { LocalReport } from '../../store/reportsState';
import { useStyles } from './reportsStyles';

export function ReportTotals({ report, coverage }: Pick<LocalReport, 'report' | 'coverage'>) {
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
        <View style={styles.tiles}>
          <Tile metric={formatScore(averageScore)} label={t('phone.reports.averageScore')} />
          <Tile metric={`${passRate}%`} label={t('phone.reports.passRate')} />
          <Tile metric={formatNumber(inspectionCount)} label={t('phone.reports.inspections')} />
        </View>
      )}
    </>
  );
}

function Tile({ metric, label }: { metric: string; label: string }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}, ${metric}`} style={styles.tile}>
      <AppText variant="metric" color="onHero">
        {metric}
      </AppText>
      <AppText variant="caption" color="onHeroMuted">
        {label}
      </AppText>
    </View>
  );
}
