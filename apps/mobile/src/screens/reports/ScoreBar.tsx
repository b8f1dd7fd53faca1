import { formatScore, type ReportMetrics } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, ProgressBar } from '../../components';
import { useI18n, useIsCompactWindow } from '../../hooks';
import type { TextVariant } from '../../theme';
import { useStyles } from './reportsStyles';

export interface ScoreBarProps {
  metrics: ReportMetrics & { name: string };
  nameVariant: TextVariant;
  note?: string;
}

export function ScoreBar({ metrics, nameVariant, note }: ScoreBarProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const averageScore = metrics.averageScore ?? 0;
  return (
    <View style={styles.scoreBar}>
      <View style={styles.scoreLine}>
        <AppText
          variant={nameVariant}
          style={isCompact ? styles.stackedScoreName : styles.scoreName}
        >
          {metrics.name}
        </AppText>
        <AppText variant="caption">
          {t('phone.reports.inspectionCount', { count: metrics.inspectionCount })}
        </AppText>
        <AppText variant="heading">{formatScore(averageScore)}</AppText>
      </View>
      <ProgressBar fraction={averageScore / 100} />
      {note ? <AppText variant="caption">{note}</AppText> : null}
    </View>
  );
}
