import { getHourOfDay } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Chip, Icon, IconButton, Logo, Touchable } from '../../components';
import { useCurrentTime, useI18n, useSetup, useSync } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { PinnedBarTheme } from '../../theme';
import { useStyles } from './homeStyles';

const NOON_HOUR = 12;
const EVENING_HOUR = 18;

function getDayPeriod(hour: number) {
  if (hour < NOON_HOUR) return 'morning';
  return hour < EVENING_HOUR ? 'afternoon' : 'evening';
}

export function HomeHero() {
  const { t, formatInlineRelativeTime } = useI18n();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { nowMs, timeZone } = useCurrentTime();
  const organisationName = useSetup((state) => state.organisation.name);
  const pendingCount = useSync((state) => state.pendingCount);
  const flaggedCount = useSync((state) => state.flaggedCount);
  const lastSyncAt = useSync((state) => state.lastSyncAt);
  const dayPeriod = getDayPeriod(getHourOfDay(nowMs, timeZone));
  const openSync = () => navigation.navigate('Sync');

  return (
    <>
      <View style={styles.greetingRow}>
        <Logo size={36} />
        <View style={styles.greeting}>
          <PinnedBarTheme>
            <AppText role="heading" aria-level={1} variant="title" color="onHero">
              {t(`phone.home.greetings.${dayPeriod}`)}
            </AppText>
            <AppText variant="caption" color="onHeroMuted">
              {organisationName}
            </AppText>
          </PinnedBarTheme>
        </View>
        <IconButton
          icon="cog-outline"
          label={t('phone.sync.title')}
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
            {t('phone.sync.pendingCount', { count: pendingCount })}
          </AppText>
          <AppText variant="caption" color="onHero">
            {lastSyncAt
              ? t('phone.sync.lastSync', { time: formatInlineRelativeTime(lastSyncAt, nowMs) })
              : t('phone.sync.neverSynced')}
          </AppText>
          {flaggedCount > 0 && (
            <Chip
              tone="warning"
              icon="alert-circle-outline"
              label={t('phone.home.flaggedCount', { count: flaggedCount })}
            />
          )}
        </View>
        <Icon name="chevron-right" color="onHero" />
      </Touchable>
    </>
  );
}
