import { formatProgress, formatScore } from '@tallywalk/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, BandChip, Chip, ProgressBar } from '../../components';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { RUN_STRINGS } from '../../constants/strings/inspectionRun';
import { INSPECTION_STRINGS } from '../../constants/strings/inspections';
import { useDrafts, useIsCompactWindow } from '../../hooks';
import { useStyles } from './inspectionRunStyles';

/** The score, band, progress and save state. A rating never changes its height. */
export function RunningScore({ draftId, trailing }: { draftId: string; trailing: ReactNode }) {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const draft = useDrafts((state) => state.draftById.get(draftId));
  if (!draft) return null;

  const { score, itemCount, answeredCount } = draft.progress;
  const status = (
    <>
      <AppText variant="caption">{formatProgress(answeredCount, itemCount)}</AppText>
      <AppText variant="captionStrong" color={draft.isSaved ? 'mutedText' : 'error'}>
        {draft.isSaved ? RUN_STRINGS.saved : COMMON_STRINGS.notSaved}
      </AppText>
    </>
  );
  return (
    <View>
      <View style={styles.scoreRow}>
        {score ? (
          <>
            <AppText variant="figure">{formatScore(score.scorePercent)}</AppText>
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
}
