import { formatRelativeTime } from '@tallywalk/core';
import { ChipRow, ListRow, ProgressBar, SyncStateChip } from '../../components';
import { joinDetails } from '../../constants/strings/common';
import { SYNC_STRINGS } from '../../constants/strings/sync';
import { SYNC_STATE_LABELS } from '../../constants/strings/syncStates';
import { useCurrentTime } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { PendingRecord, SentRecord } from '../../store/syncState';
import { describeNextTry } from './failureText';

/** Returns the `ListRow` props that name a record and open it. */
function useRecordRowProps({ id, entity, name }: PendingRecord | SentRecord) {
  const navigation = useAppNavigation();
  return entity === 'inspection'
    ? ({
        title: name,
        icon: 'clipboard-check-outline',
        onPress: () => navigation.navigate('InspectionDetail', { inspectionId: id }),
      } as const)
    : ({
        title: name,
        icon: 'wrench-outline',
        onPress: () => navigation.navigate('WorkOrderDetail', { workOrderId: id }),
      } as const);
}

export function PendingRow({ record }: { record: PendingRecord }) {
  const rowProps = useRecordRowProps(record);
  const { timeZone } = useCurrentTime();
  const { photoCount, uploadedPhotoCount } = record;

  if (record.state === 'sending') {
    const subtitle =
      uploadedPhotoCount < photoCount
        ? SYNC_STRINGS.formatPhotoProgress(uploadedPhotoCount + 1, photoCount)
        : SYNC_STATE_LABELS.sending;
    return (
      <ListRow {...rowProps} subtitle={subtitle}>
        <ProgressBar fraction={uploadedPhotoCount / (photoCount + 1)} />
      </ListRow>
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(SYNC_STRINGS.entity[record.entity], describeNextTry(record, timeZone))}
    >
      <ChipRow>
        <SyncStateChip state={record.state} />
      </ChipRow>
    </ListRow>
  );
}

export function SentRow({ record }: { record: SentRecord }) {
  const rowProps = useRecordRowProps(record);
  const { nowMs, timeZone } = useCurrentTime();
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        SYNC_STRINGS.entity[record.entity],
        formatRelativeTime(record.sentAt, nowMs, timeZone),
      )}
      trailing={<SyncStateChip state="sent" />}
    />
  );
}
