import { formatInlineRelativeTime } from '@tallywalk/core';
import { useState } from 'react';
import { formatDraftContents, INSPECTION_STRINGS } from '../../constants/strings/inspections';
import { useCurrentTime } from '../../hooks';
import type { Draft } from '../../store/draftsState';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { AppDialog } from '../dialogs/AppDialog';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';

interface StaleDraftDialogProps {
  draft: Draft;
  onContinue: () => void;
  /** Called after a second confirmation, because it deletes the draft. */
  onRestart: () => void;
  onDismiss: () => void;
}

export function StaleDraftDialog({
  draft,
  onContinue,
  onRestart,
  onDismiss,
}: StaleDraftDialogProps) {
  const { nowMs, timeZone } = useCurrentTime();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const contents = <AppText variant="label">{formatDraftContents(draft.progress)}</AppText>;

  if (isConfirmingRestart) {
    return (
      <ConfirmDialog
        isDestructive
        title={INSPECTION_STRINGS.restartTitle}
        message={INSPECTION_STRINGS.restartMessage}
        confirmLabel={INSPECTION_STRINGS.confirmRestart}
        onConfirm={onRestart}
        onCancel={() => setIsConfirmingRestart(false)}
      >
        {contents}
      </ConfirmDialog>
    );
  }
  return (
    <AppDialog
      title={INSPECTION_STRINGS.staleDraftTitle}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            variant="outlined"
            label={INSPECTION_STRINGS.startAgain}
            onPress={() => setIsConfirmingRestart(true)}
          />
          <Button label={INSPECTION_STRINGS.continueDraft} onPress={onContinue} />
        </>
      }
    >
      <AppText>
        {INSPECTION_STRINGS.formatStaleDraft(
          formatInlineRelativeTime(draft.updatedAt, nowMs, timeZone),
        )}
      </AppText>
      {contents}
    </AppDialog>
  );
}
