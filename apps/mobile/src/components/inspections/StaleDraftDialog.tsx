import { useState } from 'react';
import { useCurrentTime, useI18n } from '../../hooks';
import type { Draft } from '../../store/draftsState';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { AppDialog } from '../dialogs/AppDialog';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { formatDraftContents } from './draftText';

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
  const { t, formatInlineRelativeTime } = useI18n();
  const { nowMs } = useCurrentTime();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const contents = <AppText variant="label">{formatDraftContents(t, draft.progress)}</AppText>;

  if (isConfirmingRestart) {
    return (
      <ConfirmDialog
        isDestructive
        title={t('phone.inspections.restartTitle')}
        message={t('phone.inspections.restartMessage')}
        confirmLabel={t('phone.inspections.confirmRestart')}
        onConfirm={onRestart}
        onCancel={() => setIsConfirmingRestart(false)}
      >
        {contents}
      </ConfirmDialog>
    );
  }
  return (
    <AppDialog
      title={t('phone.inspections.staleDraftTitle')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            variant="outlined"
            label={t('phone.inspections.startAgain')}
            onPress={() => setIsConfirmingRestart(true)}
          />
          <Button label={t('phone.inspections.continueDraft')} onPress={onContinue} />
        </>
      }
    >
      <AppText>
        {t('phone.inspections.staleDraftMessage', {
          time: formatInlineRelativeTime(draft.updatedAt, nowMs),
        })}
      </AppText>
      {contents}
    </AppDialog>
  );
}
