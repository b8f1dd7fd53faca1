import { AppText, Button, ButtonRow, joinDetails, ListRow } from '../../components';
import { useCurrentTime, useI18n, useSync } from '../../hooks';
import type { PendingRecord } from '../../store/syncState';
import { FailureDetails } from './FailureDetails';
import { describeFailure, describeNextAttempt } from './failureText';
import { useStyles } from './syncStyles';

interface FlaggedRowProps {
  record: PendingRecord;
  onDiscard: () => void;
  onSendWithoutPhoto: () => void;
}

export function FlaggedRow({ record, onDiscard, onSendWithoutPhoto }: FlaggedRowProps) {
  const i18n = useI18n();
  const { t, formatRelativeTime } = i18n;
  const styles = useStyles();
  const { nowMs } = useCurrentTime();
  const retryRecord = useSync((sync) => sync.retryRecord);
  const { name, lastError, attempts, state } = record;
  const isRefused = state === 'refused';
  const savedTime = formatRelativeTime(record.createdAt, nowMs);
  const isFileMissing = lastError?.kind === 'photo_file_missing';
  const sentences = [
    lastError && describeFailure(t, lastError),
    isRefused && lastError?.photoIds && !record.canOmitPhotos && t('phone.sync.onlyPhotos'),
    attempts > 1 && t('phone.sync.attemptCount', { count: attempts }),
    !isFileMissing && t('phone.sync.keptOnPhone'),
  ];

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        t(`phone.sync.entity.${record.entity}`),
        savedTime,
        describeNextAttempt(i18n, record) ?? t(`phone.syncStates.labels.${state}`),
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
            label={t('phone.actions.discard')}
            accessibilityLabel={t('phone.sync.discardLabel', { name })}
            onPress={onDiscard}
          />
        )}
        <Button
          variant="outlined"
          label={t('phone.sync.retry')}
          accessibilityLabel={t('phone.sync.retryLabel', { name })}
          onPress={() => void retryRecord(record.id)}
        />
        {record.canOmitPhotos && (
          <Button
            variant={isFileMissing ? undefined : 'outlined'}
            label={t('phone.sync.omitPhotos', { count: lastError?.photoIds?.length ?? 1 })}
            onPress={onSendWithoutPhoto}
          />
        )}
      </ButtonRow>
      {lastError && <FailureDetails key={record.id} failure={lastError} />}
    </ListRow>
  );
}
