import { View } from 'react-native';
import { AppText, Button, Card, Notice, RetainedWorkNotice } from '../../components';
import { useCurrentTime, useI18n, useSession, useSync, useUnsentWork } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { FailureDetails } from './FailureDetails';
import { describeFailure } from './failureText';
import { useStyles } from './syncStyles';

export function SyncSummary() {
  const { t, formatInlineRelativeTime } = useI18n();
  const styles = useStyles();
  const { nowMs } = useCurrentTime();
  const navigation = useAppNavigation();
  const needsSignIn = useSession((state) => state.needsSignIn);
  const { pendingCount, isSyncing, connection, lastSyncAt, lastError, syncNow } = useSync(
    (state) => state,
  );
  const { draftCount } = useUnsentWork();
  const formatTime = (time: string) => formatInlineRelativeTime(time, nowMs);
  return (
    <>
      <Card style={styles.summary}>
        <View aria-live="polite" style={styles.summaryText}>
          <AppText variant="title">{t('phone.sync.pendingCount', { count: pendingCount })}</AppText>
          <AppText variant="caption">
            {lastSyncAt
              ? t('phone.sync.lastSync', { time: formatTime(lastSyncAt) })
              : t('phone.sync.neverSynced')}
          </AppText>
        </View>
        <Button
          icon="sync"
          label={t('phone.sync.syncNow')}
          isLoading={isSyncing}
          style={styles.syncButton}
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
          title={t('phone.sync.lastError', { time: formatTime(lastError.at) })}
          message={describeFailure(t, lastError)}
        >
          <FailureDetails failure={lastError} />
        </Notice>
      )}
      {draftCount > 0 && (
        <Notice
          icon="pencil-outline"
          message={t('phone.unsentWork.ownDrafts', { count: draftCount })}
        />
      )}
      <RetainedWorkNotice />
    </>
  );
}
