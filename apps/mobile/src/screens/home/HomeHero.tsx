import { formatClockTime, formatInlineRelativeTime } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Chip, Icon, IconButton, Logo, Touchable } from '../../components';
import { HOME_STRINGS } from '../../constants/strings/home';
import { SYNC_STRINGS } from '../../constants/strings/sync';
import { useCurrentTime, useSetup, useSync } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { PinnedBarTheme } from '../../theme';
import { useStyles } from './homeStyles';

export function HomeHero() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { nowMs, timeZone } = useCurrentTime();
  const organisationName = useSetup((state) => state.organisation.name);
  const pendingCount = useSync((state) => state.pendingCount);
  const flaggedCount = useSync((state) => state.flaggedCount);
  const lastSyncAt = useSync((state) => state.lastSyncAt);
  const hour = Number.parseInt(formatClockTime(nowMs, timeZone), 10);
  const openSync = () => navigation.navigate('Sync');

  return (
    <>
      <View style={styles.greetingRow}>
        <Logo size={36} />
        <View style={styles.greeting}>
          <PinnedBarTheme>
            <AppText role="heading" aria-level={1} variant="title" color="onHero">
              {HOME_STRINGS.formatGreeting(hour)}
            </AppText>
            <AppText variant="caption" color="onHeroMuted">
              {organisationName}
            </AppText>
          </PinnedBarTheme>
        </View>
        <IconButton
          icon="cog-outline"
          label={SYNC_STRINGS.title}
          color="onHero"
          onPress={openSync}
          style={styles.settingsButton}
        />
      </View>
      <Touchable onPress={openSync} style={styles.syncBadge}>
        <Icon
          name={pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
          color="onHero"
        />
        <View style={styles.syncBadgeText}>
          <AppText variant="label" color="onHero">
            {SYNC_STRINGS.formatPendingCount(pendingCount)}
          </AppText>
          <AppText variant="caption" color="onHero">
            {lastSyncAt
              ? SYNC_STRINGS.formatLastSync(formatInlineRelativeTime(lastSyncAt, nowMs, timeZone))
              : SYNC_STRINGS.neverSynced}
          </AppText>
          {flaggedCount > 0 && (
            <Chip
              tone="warning"
              icon="alert-circle-outline"
              label={HOME_STRINGS.formatFlaggedCount(flaggedCount)}
            />
          )}
        </View>
        <Icon name="chevron-right" color="onHero" />
      </Touchable>
    </>
  );
}
