import { notifications } from '@mantine/notifications';
import { mdiCheck, mdiExclamationThick } from '@mdi/js';
import type { ReactNode } from 'react';
import { getErrorMessage, type MessageByCode } from '../api/errorMessages';
import { useI18n } from '../hooks/useI18n';
import { Icon } from './Icon';

const ERROR_DURATION_MS = 10_000;

export function showSuccess(message: string): void {
  notifications.show({
    message,
    color: 'green',
    icon: <Icon path={mdiCheck} size={18} />,
    role: 'status',
    withBorder: true,
  });
}

export function showWarning(message: ReactNode): void {
  notifications.show({
    message,
    color: 'red',
    icon: <Icon path={mdiExclamationThick} size={18} />,
    autoClose: ERROR_DURATION_MS,
    withBorder: true,
  });
}

function ErrorText({ error, overrides }: { error: unknown; overrides?: MessageByCode }) {
  const { t } = useI18n();
  return getErrorMessage(t, error, overrides);
}

export function showError(error: unknown, overrides?: MessageByCode): void {
  showWarning(<ErrorText error={error} overrides={overrides} />);
}

/** Shows `message` until the returned function is called. Its close button calls `onCancel`. */
export function showProgress(
  message: string,
  cancelLabel: string,
  onCancel: () => void,
): () => void {
  const id = notifications.show({
    message,
    loading: true,
    autoClose: false,
    role: 'status',
    withBorder: true,
    closeButtonProps: { 'aria-label': cancelLabel, onClick: onCancel },
  });
  return () => void notifications.hide(id);
}
