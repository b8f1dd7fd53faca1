import { formatScore } from '@tallywalk/core';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, BandChip, Chip, ProgressBar } from '../../components';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { RUN_STRINGS } from '../../constants/strings/inspectionRun';
import { formatDraftProgress, INSPECTION_STRINGS } from '../../constants/strings/inspections';
import { useDrafts, useIsCompactWindow } from '../../hooks';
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
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const { score, itemCount, answeredCount } = draft.progress;
  const status = (
    <>
      <AppText variant="caption">{formatDraftProgress(draft.progress)}</AppText>
      <AppText variant="captionStrong" color={draft.saveErrorCode ? 'error' : 'mutedText'}>
        {draft.saveErrorCode ? COMMON_STRINGS.notSaved : RUN_STRINGS.saved}
      </AppText>
    </>
  );
  return (
    <View>
      <View style={styles.scoreRow}>
        {score ? (
          <>
            <AppText variant="metric">{formatScore(score.scorePercent)}</AppText>
            <BandChip passed={score.passed} />
          </>
        ) : (
          <Chip label={INSPECTION_STRINGS.formatPassMark(draft.template.passThreshold)} />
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
