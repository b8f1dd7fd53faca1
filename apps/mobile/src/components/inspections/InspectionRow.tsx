import type { InspectionSummary } from '@tallywalk/core';
import { useCurrentTime, useI18n, useLocationNames, useRecordSyncState } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { ScoreChip } from '../common/Chip';
import { joinDetails } from '../common/joinDetails';
import { ListRow } from '../common/ListRow';

interface InspectionRowProps {
  inspection: InspectionSummary;
  /** Also says "Synced". An unsent inspection always shows its status. */
  showsSyncedStatus?: boolean;
}

export function InspectionRow({ inspection, showsSyncedStatus = false }: InspectionRowProps) {
  const { t, formatRelativeTime } = useI18n();
  const navigation = useAppNavigation();
  const { nowMs } = useCurrentTime();
  const { siteName, areaName } = useLocationNames(inspection);
  const syncState = useRecordSyncState(inspection.id);
  const status =
    (syncState !== 'sent' || showsSyncedStatus) && t(`phone.syncStates.labels.${syncState}`);
  const time = formatRelativeTime(inspection.submittedAt, nowMs);
  return (
    <ListRow
      title={areaName}
      subtitle={status ? `${siteName}\n${joinDetails(time, status)}` : joinDetails(siteName, time)}
      trailing={<ScoreChip {...inspection} />}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId: inspection.id })}
    />
  );
}
