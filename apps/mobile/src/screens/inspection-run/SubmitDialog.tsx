import { evaluateInspection, formatProgress, formatScore, type Score } from '@tallywalk/core';
import { View } from 'react-native';
import {
  AppDialog,
  AppText,
  BandChip,
  Button,
  Card,
  Chip,
  joinDetails,
  ResultNotices,
} from '../../components';
import { useI18n, useLocationNames } from '../../hooks';
import type { Draft } from '../../store/draftsState';
import { useStyles } from './inspectionRunStyles';
import { SubmitButtons, type SubmitButtonsProps } from './SubmitButtons';
import { useRecipientsText } from './useRecipientsText';

interface SubmitDialogProps extends SubmitButtonsProps {
  draft: Draft;
  score: Score;
  onShowUnrated: () => void;
}

export function SubmitDialog({ draft, score, onShowUnrated, ...buttonProps }: SubmitDialogProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { siteName, areaName } = useLocationNames(draft);
  const recipientsText = useRecipientsText(draft);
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
          {failingCount > 0 && (
            <Chip
              tone="error"
              label={t('phone.inspectionRun.failingCount', { count: failingCount })}
            />
          )}
          {answeredCount < itemCount && (
            <Chip
              tone={unratedCount > 0 ? 'warning' : 'primary'}
              label={formatProgress({ t }, answeredCount, itemCount)}
            />
          )}
        </View>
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
