import { notifications } from '@mantine/notifications';
import { mdiCheck, mdiExclamationThick } from '@mdi/js';
import { getErrorMessage, type MessageByCode } from '../api/errorMessages';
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

export function showWarning(message: string): void {
  notifications.show({
    message,
    color: 'red',
    icon: <Icon path={mdiExclamationThick} size={18} />,
    autoClose: ERROR_DURATION_MS,
    withBorder: true,
  });
}

export function showError(error: unknown, overrides?: MessageByCode): void {
  showWarning(getErrorMessage(error, overrides));
}

/** Shows `message` until the returned function is called. Its close button calls `onCancel`. */
export function showProgress(message: string, onCancel: () => void): () => void {
  const id = notifications.show({
    message,
    loading: true,
    autoClose: false,
    role: 'status',
    withBorder: true,
    closeButtonProps: { 'aria-label': 'Cancel', onClick: onCancel },
  });
  return () => void notifications.hide(id);
}
