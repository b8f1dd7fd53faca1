import { useI18n, useRecordSyncState } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface UnsentNoticeProps {
  recordId: string;
  /** The server has the record, and lacks only the user's changes to it. */
  isOnServer?: boolean;
}

/** Says what keeps a record on the phone, and leads to the remedy. */
export function UnsentNotice({ recordId, isOnServer = false }: UnsentNoticeProps) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const state = useRecordSyncState(recordId);
  if (state === 'sent' || state === 'queued' || state === 'sending') return null;

  const needsSignIn = state === 'waiting_for_sign_in';
  return (
    <Notice
      tone={state === 'refused' ? 'error' : 'warning'}
      icon="email-off-outline"
      title={isOnServer ? t('phone.syncStates.changesTitle') : t('phone.syncStates.recordTitle')}
      message={t(`phone.syncStates.advice.${state}`)}
    >
      {state !== 'waiting_for_signal' && (
        <Button
          variant="inline"
          trailingIcon="chevron-right"
          label={needsSignIn ? t('phone.auth.signInAgain') : t('phone.syncStates.seeWhy')}
          onPress={() => navigation.navigate(needsSignIn ? 'Reauthenticate' : 'Sync')}
        />
      )}
    </Notice>
  );
}
