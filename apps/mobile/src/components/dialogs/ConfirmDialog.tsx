import type { PropsWithChildren } from 'react';
import { COMMON_STRINGS } from '../../constants/strings/common';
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
  cancelLabel = COMMON_STRINGS.cancel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="outlined" label={cancelLabel} onPress={onCancel} />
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
