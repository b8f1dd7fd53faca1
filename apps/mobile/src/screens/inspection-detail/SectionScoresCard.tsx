import { formatScore, type SectionEvaluation } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Card, Chip } from '../../components';
import { useI18n } from '../../hooks';
import { useStyles } from './inspectionDetailStyles';

export function SectionScoresCard({ sections }: { sections: readonly SectionEvaluation[] }) {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <Card>
      {sections.map(({ heading, startIndex, outcomes, score }) => (
        <View key={startIndex} accessible style={styles.labelledChip}>
          <AppText style={styles.label}>{heading}</AppText>
          {outcomes.some(({ isCriticalFailure }) => isCriticalFailure) && (
            <Chip tone="error" label={t('phone.inspectionRun.criticalFailure')} />
          )}
          {score && <AppText variant="heading">{formatScore(score.scorePercent)}</AppText>}
        </View>
      ))}
    </Card>
  );
}
