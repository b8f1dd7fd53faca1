import { AppText, Notice, SectionHeading, UnsentWorkList } from '../../components';
import { formatUnsentCounts } from '../../components/sync/unsentCounts';
import { useI18n, useSession } from '../../hooks';

export function DeactivationNotice() {
  const i18n = useI18n();
  const { t } = i18n;
  const unsentWork = useSession((state) => state.unsentWorkAtSignOut);
  const sentences = [t('phone.auth.signedOutAsDeactivated')];
  if (unsentWork?.entries.length) {
    const counts = formatUnsentCounts(i18n, unsentWork);
    sentences.push(t('phone.unsentWork.deactivatedCounts', { counts }));
  }
  return <Notice tone="warning" icon="account-off-outline" message={sentences.join(' ')} />;
}

/** Goes below the sign-in form, which a long list would push off the screen. */
export function DeactivatedWorkList() {
  const { t } = useI18n();
  const entries = useSession((state) => state.unsentWorkAtSignOut)?.entries ?? [];
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('phone.unsentWork.retainedTitle')} />
      <AppText>{t('phone.unsentWork.deactivatedMessage')}</AppText>
      <UnsentWorkList entries={entries} />
    </>
  );
}
