import { formatRelativeTime } from '@tallywalk/core';
import { AppText, Button, ButtonRow, ListRow } from '../../components';
import { COMMON_STRINGS, joinDetails } from '../../constants/strings/common';
import { SYNC_STRINGS } from '../../constants/strings/sync';
import { SYNC_STATE_LABELS } from '../../constants/strings/syncStates';
import { useCurrentTime, useSync } from '../../hooks';
import type { PendingRecord } from '../../store/syncState';
import { FailureDetails } from './FailureDetails';
import { describeFailure, describeNextTry } from './failureText';
import { useStyles } from './syncStyles';

interface FlaggedRowProps {
  record: PendingRecord;
  onDiscard: () => void;
  onSendWithoutPhoto: () => void;
}

export function FlaggedRow({ record, onDiscard, onSendWithoutPhoto }: FlaggedRowProps) {
  const styles = useStyles();
  const { nowMs, timeZone } = useCurrentTime();
  const retryRecord = useSync((sync) => sync.retryRecord);
  const { name, lastError, attempts, state } = record;
  const isRefused = state === 'refused';
  const savedTime = formatRelativeTime(record.createdAt, nowMs, timeZone);
  const isFileMissing = lastError?.kind === 'photo_file_missing';
  const sentences = [
    lastError && describeFailure(lastError),
    isRefused && lastError?.photoIds && !record.canOmitPhotos && SYNC_STRINGS.onlyPhotos,
    attempts > 1 && SYNC_STRINGS.formatAttemptCount(attempts),
    !isFileMissing && SYNC_STRINGS.keptOnPhone,
  ];

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        SYNC_STRINGS.entity[record.entity],
        savedTime,
        describeNextTry(record, timeZone) ?? SYNC_STATE_LABELS[state],
      )}
      icon="alert-circle-outline"
      iconColor="error"
      style={styles.flaggedRow}
    >
      <AppText>{sentences.filter(Boolean).join(' ')}</AppText>
      <ButtonRow>
        {isRefused && (
          <Button
            variant="outlined"
            tone="error"
            label={COMMON_STRINGS.discard}
            accessibilityLabel={`${COMMON_STRINGS.discard} ${name}`}
            onPress={onDiscard}
          />
        )}
        <Button
          variant="outlined"
          label={SYNC_STRINGS.retry}
          accessibilityLabel={`${SYNC_STRINGS.retry} ${name}`}
          onPress={() => void retryRecord(record.id)}
        />
        {record.canOmitPhotos && (
          <Button
            variant={isFileMissing ? undefined : 'outlined'}
            label={SYNC_STRINGS.formatSendWithoutPhotos(lastError?.photoIds?.length ?? 1)}
            onPress={onSendWithoutPhoto}
          />
        )}
      </ButtonRow>
      {lastError && <FailureDetails key={record.id} failure={lastError} />}
    </ListRow>
  );
}
