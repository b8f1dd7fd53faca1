import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { useDrafts, useIsCompactWindow, useSession, useSync } from '../../hooks';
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

/** Says why work is not syncing. Signing in needs a connection, so being offline comes first. */
export function StatusBanner() {
  const navigation = useAppNavigation();
  const routeName = useRoute().name;
  const isOffline = useSync((state) => state.isOffline);
  const needsSignIn = useSession((state) => state.needsSignIn);
  const isDeactivated = useSession((state) => state.isDeactivated);
  const hasUnsavedDraft = useDrafts((state) =>
    [...state.draftById.values()].some((draft) => !draft.isSaved),
  );
  const offlineMessage =
    useIsCompactWindow() || hasUnsavedDraft ? COMMON_STRINGS.offlineShort : COMMON_STRINGS.offline;
  const isSigningIn = routeName === 'Reauthenticate' || routeName === 'ForgotPassword';

  return (
    <View aria-live="polite">
      {isDeactivated && <Banner icon="account-off-outline" message={COMMON_STRINGS.deactivated} />}
      {isOffline && <Banner icon="cloud-off-outline" message={offlineMessage} />}
      {needsSignIn && !isOffline && !isSigningIn && (
        <Banner
          icon="lock-outline"
          message={COMMON_STRINGS.sessionExpired}
          onPress={() => navigation.navigate('Reauthenticate')}
        />
      )}
    </View>
  );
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
