import { AppText, Notice, UnsentWorkList } from '../../components';
import { useI18n, useSession } from '../../hooks';

export function DeactivationNotice() {
  const { t } = useI18n();
  const entries = useSession((state) => state.unsentWorkAtSignOut)?.entries ?? [];
  return (
    <>
      <Notice
        tone="warning"
        icon="account-off-outline"
        message={t('phone.auth.signedOutAsDeactivated')}
      />
      {entries.length > 0 && <AppText>{t('phone.unsentWork.deactivatedMessage')}</AppText>}
      <UnsentWorkList entries={entries} />
    </>
  );
}
