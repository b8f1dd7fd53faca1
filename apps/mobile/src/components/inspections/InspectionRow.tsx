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
  hidesSite?: boolean;
}

export function InspectionRow({ inspection, showsSyncedStatus, hidesSite }: InspectionRowProps) {
  const { t, formatRelativeTime } = useI18n();
  const navigation = useAppNavigation();
  const { nowMs } = useCurrentTime();
  const { siteName, areaName } = useLocationNames(inspection);
  const syncState = useRecordSyncState(inspection.id);
  const status =
    (syncState !== 'sent' || showsSyncedStatus) && t(`phone.syncStates.labels.${syncState}`);
  const timeLine = joinDetails(formatRelativeTime(inspection.submittedAt, nowMs), status);
  return (
    <ListRow
      title={areaName}
      subtitle={hidesSite ? timeLine : `${siteName}\n${timeLine}`}
      trailing={<ScoreChip {...inspection} />}
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId: inspection.id })}
    />
  );
}
