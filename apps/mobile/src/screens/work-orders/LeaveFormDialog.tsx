import { AppDialog, AppText, Button } from '../../components';
import { useI18n } from '../../hooks';

interface LeaveFormDialogProps {
  onKeepDraft: () => void;
  onDiscard: () => void;
  onCancel: () => void;
}

export function LeaveFormDialog({ onKeepDraft, onDiscard, onCancel }: LeaveFormDialogProps) {
  const { t } = useI18n();
  return (
    <AppDialog
      title={t('phone.workOrderDrafts.leaveTitle')}
      onDismiss={onCancel}
      actions={
        <>
          <Button
            variant="outlined"
            tone="error"
            label={t('phone.actions.discard')}
            onPress={onDiscard}
          />
          <Button variant="outlined" label={t('phone.actions.keepEditing')} onPress={onCancel} />
          <Button label={t('phone.workOrderDrafts.keep')} onPress={onKeepDraft} />
        </>
      }
    >
      <AppText>{t('phone.workOrderDrafts.leaveMessage')}</AppText>
    </AppDialog>
  );
}
