import type { PropsWithChildren } from 'react';
import { useI18n } from '../../hooks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useI18n();
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button
            variant="outlined"
            label={cancelLabel ?? t('phone.actions.cancel')}
            onPress={onCancel}
          />
          <Button
            tone={isDestructive ? 'error' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </>
      }
    >
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </AppDialog>
  );
}
