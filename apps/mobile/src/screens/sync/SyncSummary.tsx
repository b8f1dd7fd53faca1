import { formatInlineRelativeTime } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Button, Card, Notice, RetainedWorkNotice } from '../../components';
import { SYNC_STRINGS } from '../../constants/strings/sync';
import { UNSENT_WORK_STRINGS } from '../../constants/strings/unsentWork';
import { useCurrentTime, useSession, useSync, useUnsentWork } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { FailureDetails } from './FailureDetails';
import { describeFailure } from './failureText';
import { useStyles } from './syncStyles';

export function SyncSummary() {
  const styles = useStyles();
  const { nowMs, timeZone } = useCurrentTime();
  const navigation = useAppNavigation();
  const needsSignIn = useSession((state) => state.needsSignIn);
  const { pendingCount, isSyncing, connection, lastSyncAt, lastError, syncNow } = useSync(
    (state) => state,
  );
  const { draftCount } = useUnsentWork();
  const formatTime = (time: string) => formatInlineRelativeTime(time, nowMs, timeZone);
  return (
    <>
      <Card style={styles.summary}>
        <View aria-live="polite" style={styles.summaryText}>
          <AppText variant="title">{SYNC_STRINGS.formatPendingCount(pendingCount)}</AppText>
          <AppText variant="caption">
            {lastSyncAt
              ? SYNC_STRINGS.formatLastSync(formatTime(lastSyncAt))
              : SYNC_STRINGS.neverSynced}
          </AppText>
        </View>
        <Button
          icon="sync"
          label={SYNC_STRINGS.syncNow}
          isLoading={isSyncing}
          onPress={() =>
            needsSignIn && connection === 'online'
              ? navigation.navigate('Reauthenticate')
              : void syncNow()
          }
        />
      </Card>
      {lastError && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={SYNC_STRINGS.formatLastError(formatTime(lastError.at))}
          message={describeFailure(lastError)}
        >
          <FailureDetails failure={lastError} />
        </Notice>
      )}
      {draftCount > 0 && (
        <Notice icon="pencil-outline" message={UNSENT_WORK_STRINGS.formatOwnDrafts(draftCount)} />
      )}
      <RetainedWorkNotice />
    </>
  );
}
