import {
  formatAnswer,
  formatLimits,
  type InspectionSummary,
  isVoided,
  type ItemOutcome,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Chip,
  ChipRow,
  ItemWorkOrderButton,
  joinDetails,
  PhotoStrip,
  SignatureDrawing,
  type ChipProps,
} from '../../components';
import { useI18n } from '../../hooks/i18n';
import { useStyles } from './inspectionDetailStyles';

/** A longer answer goes below the label, which it would otherwise squeeze. */
const MAX_CHIP_LENGTH = 16;

interface OutcomeCardProps {
  inspection: InspectionSummary;
  outcome: ItemOutcome;
  /** Set where the card is not under its section's heading. */
  showsSection: boolean;
}

export function OutcomeCard({ inspection, outcome, showsSection }: OutcomeCardProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { item, label, answer, score, isFailing, missing, note, staffNote } = outcome;
  const answerText = formatAnswer({ t }, outcome);
  const isChip =
    answerText.length <= MAX_CHIP_LENGTH && answer.type !== 'text' && answer.type !== 'signature';
  const ratedTone = isFailing ? 'error' : 'primary';
  const details = joinDetails(
    showsSection && item.section,
    item.type === 'number' && formatLimits({ t }, item),
  );
  const chips = compact<ChipProps>([
    item.isCritical && {
      tone: outcome.isCriticalFailure ? 'error' : 'neutral',
      icon: 'alert-octagon-outline',
      label: t('common.items.critical'),
    },
    missing && { tone: 'warning', label: t(`common.items.missing.${missing}`) },
    ...outcome.reasons.map((reason): ChipProps => ({ tone: 'error', label: reason })),
  ]);

  return (
    <Card>
      <View accessible style={styles.labelledChip}>
        <View style={styles.label}>
          <AppText variant={isFailing ? 'label' : 'body'}>{label}</AppText>
          {details !== '' && <AppText variant="caption">{details}</AppText>}
        </View>
        {isChip && <Chip tone={score ? ratedTone : 'neutral'} label={answerText} />}
      </View>
      {answer.type === 'signature' && answer.signaturePath && (
        <SignatureDrawing path={answer.signaturePath} style={styles.signature} />
      )}
      {!isChip && (
        <AppText selectable variant="label" color={isFailing ? 'error' : 'text'}>
          {answerText}
        </AppText>
      )}
      {chips.length > 0 && (
        <ChipRow>
          {chips.map((chip, index) => (
            <Chip key={index} {...chip} />
          ))}
        </ChipRow>
      )}
      {note !== '' && (
        <AppText selectable color="mutedText">
          {note}
        </AppText>
      )}
      {!!staffNote && (
        <View style={styles.staffNote}>
          <AppText variant="captionStrong" color="warning">
            {t('phone.items.staffNote')}
          </AppText>
          <AppText selectable>{staffNote}</AppText>
        </View>
      )}
      <PhotoStrip photoIds={outcome.photoIds} />
      <ItemWorkOrderButton
        inspectionId={inspection.id}
        itemId={item.id}
        itemLabel={label}
        canCreate={isFailing && !isVoided(inspection)}
      />
    </Card>
  );
}
