import { AppDialog, AppText, Button } from '../../components';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { WORK_ORDER_DRAFT_STRINGS } from '../../constants/strings/workOrderDrafts';

interface LeaveFormDialogProps {
  onKeepDraft: () => void;
  onDiscard: () => void;
  onCancel: () => void;
}

export function LeaveFormDialog({ onKeepDraft, onDiscard, onCancel }: LeaveFormDialogProps) {
  return (
    <AppDialog
      title={WORK_ORDER_DRAFT_STRINGS.leaveTitle}
      onDismiss={onCancel}
      actions={
        <>
          <Button
            variant="outlined"
            tone="error"
            label={COMMON_STRINGS.discard}
            onPress={onDiscard}
          />
          <Button variant="outlined" label={COMMON_STRINGS.keepEditing} onPress={onCancel} />
          <Button label={WORK_ORDER_DRAFT_STRINGS.keep} onPress={onKeepDraft} />
        </>
      }
    >
      <AppText>{WORK_ORDER_DRAFT_STRINGS.leaveMessage}</AppText>
    </AppDialog>
  );
}
