import { formatScore, hasCriticalFailure } from '@tallywalk/core';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, BandChip, Chip, formatDraftProgress, ProgressBar } from '../../components';
import { useDrafts, useI18n, useIsCompactWindow } from '../../hooks';
import type { Draft } from '../../store/draftsState';
import { useStyles } from './inspectionRunStyles';

interface RunningScoreProps {
  draftId: string;
  trailing: ReactNode;
}

/** Follows the draft at a low priority, so that a rating is painted first. */
export function RunningScore({ draftId, trailing }: RunningScoreProps) {
  const draft = useDeferredValue(useDrafts((state) => state.draftById.get(draftId)));
  return draft && <DraftSummary draft={draft} trailing={trailing} />;
}

interface DraftSummaryProps {
  draft: Draft;
  trailing: ReactNode;
}

/** The score, band, progress and save state. A rating never changes its height. */
const DraftSummary = memo(function DraftSummary({ draft, trailing }: DraftSummaryProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const { score, itemCount, answeredCount } = draft.progress;
  const status = (
    <>
      <AppText variant="caption" numberOfLines={1}>
        {formatDraftProgress(t, draft.progress)}
      </AppText>
      <AppText variant="captionStrong" color={draft.saveErrorCode ? 'error' : 'mutedText'}>
        {draft.saveErrorCode ? t('phone.status.notSaved') : t('phone.inspectionRun.saved')}
      </AppText>
    </>
  );
  return (
    <View>
      <View style={styles.scoreRow}>
        {score ? (
          <>
            <AppText variant="metric">{formatScore(score.scorePercent)}</AppText>
            {hasCriticalFailure(draft.progress) ? (
              <Chip tone="error" label={t('phone.inspectionRun.criticalFailure')} />
            ) : (
              <BandChip passed={score.passed} />
            )}
          </>
        ) : (
          <Chip
            label={t('phone.inspections.passMark', { passThreshold: draft.template.passThreshold })}
          />
        )}
        <View style={[styles.fill, styles.status]}>{!isCompact && status}</View>
        {trailing}
      </View>
      <View style={styles.progressRow}>
        <View style={styles.fill}>
          <ProgressBar fraction={answeredCount / itemCount} />
        </View>
        {isCompact && status}
      </View>
    </View>
  );
});
