import {
  evaluateInspection,
  formatProgress,
  formatScore,
  type Score,
  type Translate,
} from '@tallywalk/core';
import { View } from 'react-native';
import {
  AppDialog,
  AppText,
  BandChip,
  Button,
  Card,
  Chip,
  ChipRow,
  joinDetails,
  ResultNotices,
} from '../../components';
import { useHasSite, useI18n, useLocationNames, useSetup } from '../../hooks';
import type { Draft } from '../../store/draftsState';
import { useStyles } from './inspectionRunStyles';
import { SubmitButtons, type SubmitButtonsProps } from './SubmitButtons';

const LISTED_RECIPIENT_COUNT = 3;

function describeRecipients(t: Translate<'phone'>, allEmails: readonly string[] = []): string {
  if (allEmails.length === 0) return t('phone.inspectionRun.noRecipients');
  const emails = allEmails.slice(0, LISTED_RECIPIENT_COUNT).join(', ');
  const unlistedCount = allEmails.length - LISTED_RECIPIENT_COUNT;
  return unlistedCount > 0
    ? t('phone.inspectionRun.recipientsAndOthers', { emails, count: unlistedCount })
    : t('phone.inspectionRun.recipients', { emails });
}

interface SubmitDialogProps extends SubmitButtonsProps {
  draft: Draft;
  score: Score;
  onShowUnrated: () => void;
}

export function SubmitDialog({ draft, score, onShowUnrated, ...buttonProps }: SubmitDialogProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { siteName, areaName } = useLocationNames(draft);
  const recipientEmails = useSetup((state) => state.siteById.get(draft.siteId)?.recipientEmails);
  const recipientsText = useHasSite(draft.siteId)
    ? describeRecipients(t, recipientEmails)
    : t('phone.access.formerSiteDraft');
  const { itemCount, answeredCount, failingCount, unratedCount } = draft.progress;
  const hasStaffNotes = draft.results.some(({ staffNote }) => staffNote.trim() !== '');

  return (
    <AppDialog
      title={t('phone.inspectionRun.submitTitle')}
      onDismiss={buttonProps.onCancel}
      actions={<SubmitButtons {...buttonProps} />}
    >
      <Card>
        <View>
          <AppText variant="label">{areaName}</AppText>
          <AppText variant="caption">{joinDetails(siteName, draft.template.name)}</AppText>
        </View>
        <View style={styles.summaryScoreRow}>
          <AppText variant="display">{formatScore(score.scorePercent)}</AppText>
          <BandChip {...draft.progress} passed={score.passed} />
        </View>
        <ChipRow>
          <Chip label={formatProgress({ t }, answeredCount, itemCount)} />
          <Chip
            tone={failingCount > 0 ? 'error' : 'primary'}
            label={t('phone.inspectionRun.failingCount', { count: failingCount })}
          />
          {unratedCount > 0 && (
            <Chip
              tone="warning"
              label={t('phone.inspectionRun.unratedCount', { count: unratedCount })}
            />
          )}
        </ChipRow>
      </Card>
      <ResultNotices evaluation={evaluateInspection(draft.template, draft.results)} />
      {unratedCount > 0 && (
        <Button
          variant="inline"
          trailingIcon="arrow-right"
          label={t('phone.inspectionRun.goToUnrated')}
          onPress={onShowUnrated}
        />
      )}
      <AppText variant="caption" color="text">
        {recipientsText} {hasStaffNotes && `${t('phone.inspectionRun.staffNotesPrivate')} `}
        {t('phone.inspectionRun.readOnlyWarning')}
      </AppText>
    </AppDialog>
  );
}
