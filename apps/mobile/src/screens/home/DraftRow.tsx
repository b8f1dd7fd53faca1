import { Chip, formatDraftContents, joinDetails, ListRow, ProgressBar } from '../../components';
import { useCurrentTime, useI18n, useLocationNames } from '../../hooks';
import type { Draft } from '../../store/draftsState';

export function DraftRow({ draft, onPress }: { draft: Draft; onPress: () => void }) {
  const { t, formatInlineRelativeTime } = useI18n();
  const { nowMs } = useCurrentTime();
  const { siteName, areaName } = useLocationNames(draft);
  const { answeredCount, itemCount } = draft.progress;
  const progressLine = joinDetails(
    formatDraftContents(t, draft.progress),
    t('phone.home.changedAt', { time: formatInlineRelativeTime(draft.updatedAt, nowMs) }),
  );
  return (
    <ListRow
      icon="pencil-outline"
      iconColor="warning"
      title={t('phone.home.continueDraft', { areaName })}
      subtitle={`${joinDetails(siteName, draft.template.name)}\n${progressLine}`}
      trailing={
        draft.saveErrorCode !== null && <Chip tone="error" label={t('phone.status.notSaved')} />
      }
      onPress={onPress}
    >
      <ProgressBar fraction={answeredCount / itemCount} />
    </ListRow>
  );
}
