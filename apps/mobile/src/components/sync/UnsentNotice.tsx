import { AUTH_STRINGS } from '../../constants/strings/auth';
import { SYNC_STATE_ADVICE, UNSENT_NOTICE_STRINGS } from '../../constants/strings/syncStates';
import { useRecordSyncState } from '../../hooks';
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
  const navigation = useAppNavigation();
  const state = useRecordSyncState(recordId);
  const advice = state !== 'sent' && SYNC_STATE_ADVICE[state];
  if (!advice) return null;

  const needsSignIn = state === 'waiting_for_sign_in';
  return (
    <Notice
      tone={state === 'refused' ? 'error' : 'warning'}
      icon="email-off-outline"
      title={isOnServer ? UNSENT_NOTICE_STRINGS.changesTitle : UNSENT_NOTICE_STRINGS.recordTitle}
      message={advice}
    >
      {state !== 'waiting_for_signal' && (
        <Button
          variant="inline"
          trailingIcon="chevron-right"
          label={needsSignIn ? AUTH_STRINGS.signInAgain : UNSENT_NOTICE_STRINGS.seeWhy}
          onPress={() => navigation.navigate(needsSignIn ? 'Reauthenticate' : 'Sync')}
        />
      )}
    </Notice>
  );
}
