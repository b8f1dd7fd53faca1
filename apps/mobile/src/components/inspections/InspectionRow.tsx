import { formatRelativeTime, type InspectionSummary } from '@tallywalk/core';
import { joinDetails } from '../../constants/strings/common';
import { SYNC_STATE_LABELS } from '../../constants/strings/syncStates';
import { useCurrentTime, useLocationNames, useRecordSyncState } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { ScoreChip } from '../common/Chip';
import { ListRow } from '../common/ListRow';

interface InspectionRowProps {
  inspection: InspectionSummary;
  /** Also says "Synced". An unsent inspection always shows its status. */
  showsSyncedStatus?: boolean;
}

export function InspectionRow({ inspection, showsSyncedStatus = false }: InspectionRowProps) {
  const navigation = useAppNavigation();
  const { nowMs, timeZone } = useCurrentTime();
  const { siteName, areaName } = useLocationNames(inspection);
  const syncState = useRecordSyncState(inspection.id);
  const status = (syncState !== 'sent' || showsSyncedStatus) && SYNC_STATE_LABELS[syncState];
  const time = formatRelativeTime(inspection.submittedAt, nowMs, timeZone);
  return (
    <ListRow
      title={areaName}
      subtitle={status ? `${siteName}\n${joinDetails(time, status)}` : joinDetails(siteName, time)}
      trailing={<ScoreChip scorePercent={inspection.scorePercent} passed={inspection.passed} />}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId: inspection.id })}
    />
  );
}
