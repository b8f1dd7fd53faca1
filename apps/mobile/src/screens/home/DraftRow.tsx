import { formatInlineRelativeTime } from '@tallywalk/core';
import { Chip, ListRow, ProgressBar } from '../../components';
import { COMMON_STRINGS, joinDetails } from '../../constants/strings/common';
import { HOME_STRINGS } from '../../constants/strings/home';
import { formatDraftContents } from '../../constants/strings/inspections';
import { useCurrentTime, useLocationNames } from '../../hooks';
import type { Draft } from '../../store/draftsState';

export function DraftRow({ draft, onPress }: { draft: Draft; onPress: () => void }) {
  const { nowMs, timeZone } = useCurrentTime();
  const { siteName, areaName } = useLocationNames(draft);
  const { answeredCount, itemCount } = draft.progress;
  const progressLine = joinDetails(
    formatDraftContents(draft.progress),
    HOME_STRINGS.formatChanged(formatInlineRelativeTime(draft.updatedAt, nowMs, timeZone)),
  );
  return (
    <ListRow
      icon="pencil-outline"
      iconColor="warning"
      title={HOME_STRINGS.formatContinue(areaName)}
      subtitle={`${joinDetails(siteName, draft.template.name)}\n${progressLine}`}
      trailing={
        draft.saveErrorCode !== null && <Chip tone="error" label={COMMON_STRINGS.notSaved} />
      }
      onPress={onPress}
    >
      <ProgressBar fraction={answeredCount / itemCount} />
    </ListRow>
  );
}
