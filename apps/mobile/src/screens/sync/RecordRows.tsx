import { formatClockTime, formatRelativeTime } from '@tallywalk/core';
import { Chip, ListRow, ProgressBar } from '../../components';
import { joinDetails } from '../../constants/strings/common';
import { SYNC_STRINGS } from '../../constants/strings/sync';
import { useCurrentTime, useSession, useSync } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { PendingRecord, SentRecord } from '../../store/state';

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
  const isOffline = useSync((state) => state.isOffline);
  const needsSignIn = useSession((state) => state.needsSignIn);
  const { photoCount, uploadedPhotoCount, nextAttemptAt } = record;

  if (record.status === 'sending') {
    const subtitle =
      uploadedPhotoCount < photoCount
        ? SYNC_STRINGS.formatPhotoProgress(uploadedPhotoCount + 1, photoCount)
        : SYNC_STRINGS.sending;
    return (
      <ListRow {...rowProps} subtitle={subtitle}>
        <ProgressBar fraction={uploadedPhotoCount / (photoCount + 1)} />
      </ListRow>
    );
  }
  const nextStep =
    (isOffline && SYNC_STRINGS.waitingForSignal) ||
    (needsSignIn && SYNC_STRINGS.waitingForSignIn) ||
    (nextAttemptAt && SYNC_STRINGS.formatNextTry(formatClockTime(nextAttemptAt, timeZone)));
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(SYNC_STRINGS.entity[record.entity], nextStep)}
      trailing={<Chip tone="warning" label={SYNC_STRINGS.waiting} />}
    />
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
      trailing={<Chip tone="success" icon="check" label={SYNC_STRINGS.sent} />}
    />
  );
}
