import { AppText, Notice, UnsentWorkList } from '../../components';
import { AUTH_STRINGS } from '../../constants/strings/auth';
import { UNSENT_WORK_STRINGS } from '../../constants/strings/unsentWork';
import { useSession } from '../../hooks';

export function DeactivationNotice() {
  const entries = useSession((state) => state.unsentWorkAtSignOut)?.entries ?? [];
  return (
    <>
      <Notice
        tone="warning"
        icon="account-off-outline"
        message={AUTH_STRINGS.signedOutAsDeactivated}
      />
      {entries.length > 0 && <AppText>{UNSENT_WORK_STRINGS.deactivatedMessage}</AppText>}
      <UnsentWorkList entries={entries} />
    </>
  );
}
