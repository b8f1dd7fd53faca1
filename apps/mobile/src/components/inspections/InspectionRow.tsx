import { formatRelativeTime, type InspectionSummary } from '@tallywalk/core';
import { COMMON_STRINGS, joinDetails } from '../../constants/strings/common';
import { INSPECTION_STRINGS } from '../../constants/strings/inspections';
import { useCurrentTime, useLocationNames } from '../../hooks';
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
  const status =
    inspection.status === 'synced'
      ? showsSyncedStatus && INSPECTION_STRINGS.synced
      : COMMON_STRINGS.unsent;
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
