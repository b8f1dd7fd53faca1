import { UNSENT_WORK_STRINGS } from '../../constants/strings/unsentWork';
import { useSession } from '../../hooks';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

/** Names the signed-out users who have unsent work on this phone. */
export function RetainedWorkNotice() {
  const retainedWork = useSession((state) => state.retainedWork);
  if (retainedWork.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={UNSENT_WORK_STRINGS.retainedTitle}
      message={UNSENT_WORK_STRINGS.retainedMessage}
    >
      {retainedWork.map(({ partitionId, userName, ...counts }) => (
        <AppText key={partitionId} variant="captionStrong" color="warning">
          {UNSENT_WORK_STRINGS.formatRetainedWork(userName, counts)}
        </AppText>
      ))}
    </Notice>
  );
}
