import { formatDate, formatScore } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Icon, Notice } from '../../components';
import { REPORT_STRINGS } from '../../constants/strings/reports';
import type { LocalReport } from '../../store/reportsState';
import { useStyles } from './reportsStyles';

export function ReportTotals({ report, coverage }: Pick<LocalReport, 'report' | 'coverage'>) {
  const styles = useStyles();
  const { averageScore, passRate, inspectionCount } = report;
  return (
    <>
      <View style={styles.note}>
        <Icon name="cellphone" size={16} color="mutedText" />
        <AppText variant="caption" style={styles.noteText}>
          {REPORT_STRINGS.localData}
        </AppText>
      </View>
      {coverage.type === 'downloading' && (
        <Notice tone="warning" message={REPORT_STRINGS.downloading} />
      )}
      {coverage.type === 'truncated' && (
        <Notice
          tone="warning"
          message={REPORT_STRINGS.formatCompleteFrom(formatDate(coverage.completeFrom))}
        />
      )}
      {averageScore !== null && (
        <View style={styles.tiles}>
          <Tile metric={formatScore(averageScore)} label={REPORT_STRINGS.averageScore} />
          <Tile metric={`${passRate}%`} label={REPORT_STRINGS.passRate} />
          <Tile metric={String(inspectionCount)} label={REPORT_STRINGS.inspections} />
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
