import { formatProgress, formatScore, type Score } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, BandChip, Button, Card, Chip, ChipRow, ConfirmDialog } from '../../components';
import { COMMON_STRINGS, joinDetails } from '../../constants/strings/common';
import { RUN_STRINGS } from '../../constants/strings/inspectionRun';
import { useLocationNames, useSetup } from '../../hooks';
import type { Draft } from '../../store/draftsState';
import { useStyles } from './inspectionRunStyles';

interface SubmitDialogProps {
  draft: Draft;
  score: Score;
  onConfirm: () => void;
  onCancel: () => void;
  onShowUnrated: () => void;
}

export function SubmitDialog({ draft, score, onShowUnrated, ...dialogProps }: SubmitDialogProps) {
  const styles = useStyles();
  const { siteName, areaName } = useLocationNames(draft);
  const recipientEmails = useSetup((state) => state.siteById.get(draft.siteId)?.recipientEmails);
  const { itemCount, answeredCount, failingCount } = draft.progress;
  const unratedCount = itemCount - answeredCount;

  return (
    <ConfirmDialog
      {...dialogProps}
      title={RUN_STRINGS.submitTitle}
      confirmLabel={RUN_STRINGS.submit}
      cancelLabel={COMMON_STRINGS.keepEditing}
    >
      <Card>
        <View>
          <AppText variant="label">{areaName}</AppText>
          <AppText variant="caption">{joinDetails(siteName, draft.template.name)}</AppText>
        </View>
        <View style={styles.summaryScoreRow}>
          <AppText variant="display">{formatScore(score.scorePercent)}</AppText>
          <BandChip passed={score.passed} />
        </View>
        <ChipRow>
          <Chip label={formatProgress(answeredCount, itemCount)} />
          <Chip
            tone={failingCount > 0 ? 'error' : 'primary'}
            label={RUN_STRINGS.formatFailingCount(failingCount)}
          />
          {unratedCount > 0 && (
            <Chip tone="warning" label={RUN_STRINGS.formatUnratedCount(unratedCount)} />
          )}
        </ChipRow>
      </Card>
      {unratedCount > 0 && (
        <Button
          variant="inline"
          trailingIcon="arrow-right"
          label={RUN_STRINGS.goToUnrated}
          onPress={onShowUnrated}
        />
      )}
      <AppText variant="caption" color="text">
        {recipientEmails?.length
          ? RUN_STRINGS.formatRecipients(recipientEmails)
          : RUN_STRINGS.noRecipients}{' '}
        {RUN_STRINGS.readOnlyWarning}
      </AppText>
    </ConfirmDialog>
  );
}
