import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import {
  useDrafts,
  useI18n,
  useIsCompactWindow,
  usePermission,
  useSession,
  useSync,
  useUnsentWork,
} from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { CONTENT_COLUMN, createThemedStyles, SCREEN_MARGIN } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  onPress?: () => void;
}

/** Says why work is not syncing. Signing in needs a connection, so that comes first. */
export function StatusBanner() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const routeName = useRoute().name;
  const connection = useSync((state) => state.connection);
  const needsUpdate = useSync((state) => state.needsUpdate);
  const hasSkippedRecords = useSync((state) => state.hasSkippedRecords);
  const needsSignIn = useSession((state) => state.needsSignIn);
  const isDeactivated = useSession((state) => state.isDeactivated);
  const hasUnsavedDraft = useDrafts((state) =>
    [...state.draftById.values()].some((draft) => draft.saveErrorCode !== null),
  );
  const length = useIsCompactWindow() || hasUnsavedDraft ? 'short' : 'full';
  // The Sync screen has the full sentence as its last error.
  const isUpdateShort = length === 'short' || routeName === 'Sync';
  const isSigningIn = routeName === 'Reauthenticate' || routeName === 'ForgotPassword';

  return (
    <View aria-live="polite">
      {isDeactivated && <DeactivationBanner />}
      {connection !== 'online' && (
        <Banner
          icon="cloud-off-outline"
          message={t(`phone.syncStates.connection.${connection}.${length}`)}
        />
      )}
      {needsUpdate && connection === 'online' && (
        <Banner
          icon="cellphone-arrow-down"
          message={t(isUpdateShort ? 'phone.update.requiredShort' : 'phone.update.required')}
        />
      )}
      {hasSkippedRecords && !needsUpdate && routeName === 'Home' && (
        <Banner icon="cellphone-arrow-down" message={t('phone.update.skippedRecords')} />
      )}
      {needsSignIn && connection === 'online' && !isSigningIn && (
        <Banner
          icon="lock-outline"
          message={t('phone.status.sessionExpired')}
          onPress={() => navigation.navigate('Reauthenticate')}
        />
      )}
    </View>
  );
}

function DeactivationBanner() {
  const { t } = useI18n();
  const sentences = [
    t(usePermission('usePhone') ? 'phone.status.deactivated' : 'phone.access.clientBanner'),
  ];
  if (useUnsentWork().draftCount > 0) sentences.push(t('phone.unsentWork.deactivatedDrafts'));
  return <Banner icon="account-off-outline" message={sentences.join(' ')} />;
}

function Banner({ icon, message, onPress }: BannerProps) {
  const styles = useStyles();
  const content = (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="warning" />
      <AppText variant="captionStrong" color="warning" style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-right" color="warning" />}
    </View>
  );
  if (!onPress) return <View style={styles.banner}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.banner}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { justifyContent: 'center', backgroundColor: colors.warningTint },
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 7,
  },
  message: { flex: 1 },
}));
