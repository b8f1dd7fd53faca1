import { useI18n, useSession } from '../../hooks';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { formatUnsentCounts } from './unsentCounts';

/** Names the signed-out users who have unsent work on this phone. */
export function RetainedWorkNotice() {
  const i18n = useI18n();
  const { t } = i18n;
  const retainedWork = useSession((state) => state.retainedWork);
  if (retainedWork.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('phone.unsentWork.retainedTitle')}
      message={t('phone.unsentWork.retainedMessage')}
    >
      {retainedWork.map(({ partitionId, userName, isUncounted, ...counts }) => (
        <AppText key={partitionId} variant="captionStrong" color="warning">
          {isUncounted
            ? t('phone.unsentWork.uncounted', {
                userName: userName || t('phone.unsentWork.unknownUser'),
              })
            : `${userName}: ${formatUnsentCounts(i18n, counts)}`}
        </AppText>
      ))}
    </Notice>
  );
}
