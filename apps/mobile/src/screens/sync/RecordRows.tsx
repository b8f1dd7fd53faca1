import { ChipRow, joinDetails, ListRow, ProgressBar, SyncStateChip } from '../../components';
import { useCurrentTime, useI18n } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { PendingRecord, SentRecord } from '../../store/syncState';
import { describeNextAttempt } from './failureText';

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
  const i18n = useI18n();
  const { t } = i18n;
  const rowProps = useRecordRowProps(record);
  const { photoCount, uploadedPhotoCount } = record;

  if (record.state === 'sending') {
    const subtitle =
      uploadedPhotoCount < photoCount
        ? t('phone.sync.photoProgress', { photoNumber: uploadedPhotoCount + 1, photoCount })
        : t('phone.syncStates.labels.sending');
    return (
      <ListRow {...rowProps} subtitle={subtitle}>
        <ProgressBar fraction={uploadedPhotoCount / (photoCount + 1)} />
      </ListRow>
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        t(`phone.sync.entity.${record.entity}`),
        describeNextAttempt(i18n, record),
      )}
    >
      <ChipRow>
        <SyncStateChip state={record.state} />
      </ChipRow>
    </ListRow>
  );
}

export function SentRow({ record }: { record: SentRecord }) {
  const { t, formatRelativeTime } = useI18n();
  const rowProps = useRecordRowProps(record);
  const { nowMs } = useCurrentTime();
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        t(`phone.sync.entity.${record.entity}`),
        formatRelativeTime(record.sentAt, nowMs),
      )}
      trailing={<SyncStateChip state="sent" />}
    />
  );
}
