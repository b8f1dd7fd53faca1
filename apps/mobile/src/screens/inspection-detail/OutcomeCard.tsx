import { formatAnswer, type ItemOutcome } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Card, Chip, ItemWorkOrderButton, PhotoStrip } from '../../components';
import { useI18n } from '../../hooks/i18n';
import { useStyles } from './inspectionDetailStyles';

interface OutcomeCardProps {
  inspectionId: string;
  outcome: ItemOutcome;
}

export function OutcomeCard({ inspectionId, outcome }: OutcomeCardProps) {
  const i18n = useI18n();
  const styles = useStyles();
  const { itemId, label, score, isFailing, note, photoIds } = outcome;
  const ratedTone = isFailing ? 'error' : 'primary';
  return (
    <Card>
      <View accessible style={styles.labelledChip}>
        <AppText variant={isFailing ? 'label' : 'body'} style={styles.label}>
          {label}
        </AppText>
        <Chip tone={score ? ratedTone : 'neutral'} label={formatAnswer(i18n, outcome)} />
      </View>
      {note !== '' && (
        <AppText selectable color="mutedText">
          {note}
        </AppText>
      )}
      <PhotoStrip photoIds={photoIds} />
      <ItemWorkOrderButton
        inspectionId={inspectionId}
        itemId={itemId}
        itemLabel={label}
        isFailing={isFailing}
      />
    </Card>
  );
}
