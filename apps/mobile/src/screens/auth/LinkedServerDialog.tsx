import { AppText, ConfirmDialog } from '../../components';
import { useI18n, useLinks } from '../../hooks';
import { useState } from 'react';
import type { PendingLink } from '../../store/linkStore';
import { useShowsServerUrl } from './useAuthRequest';

interface LinkedServerDialogProps {
  /** The content of the server address field. */
  serverUrl: string;
  onConfirm: (serverUrl: string) => void;
}

/** Asks before a link's address enters the form, because the password is sent to that address. */
export function LinkedServerDialog({ serverUrl, onConfirm }: LinkedServerDialogProps) {
  const { t } = useI18n();
  const showsServerUrl = useShowsServerUrl();
  const { pendingLink, clearLink } = useLinks();
  const [acceptedLink, setAcceptedLink] = useState<PendingLink | null>(null);
  const linkedUrl = pendingLink?.target && pendingLink !== acceptedLink && pendingLink.serverUrl;
  // Once the field has held the link's address, editing the field does not ask again.
  if (linkedUrl && linkedUrl === serverUrl) setAcceptedLink(pendingLink);
  if (!showsServerUrl || !linkedUrl) return null;

  return (
    <ConfirmDialog
      title={t('phone.links.confirmServer')}
      confirmLabel={t('phone.links.useServer')}
      onConfirm={() => onConfirm(linkedUrl)}
      onCancel={clearLink}
    >
      <AppText variant="label">{linkedUrl}</AppText>
      <AppText>{t('phone.links.confirmServerMessage')}</AppText>
    </ConfirmDialog>
  );
}
