import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks';
import { UserStoresContext } from '../../hooks/userStores';
import { CARD_GAP, CONTENT_COLUMN, PinnedBarTheme, SCREEN_MARGIN } from '../../theme';
import { ActionBar } from './ActionBar';
import { FormScrollView } from './FormScrollView';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StatusBanner } from './StatusBanner';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Pass `false` when `children` hold a list that scrolls and has its own margins. */
  isScrollable?: boolean;
  /** Buttons for the bar at the bottom. */
  actions?: ReactNode;
  /** Pass `false` when `children` hold a `BannerOverlay`. */
  hasBanner?: boolean;
}

/** The layout of every inner screen. */
export function Screen({
  isScrollable = true,
  actions,
  hasBanner = true,
  children,
  ...headerProps
}: ScreenProps) {
  const isSignedIn = useContext(UserStoresContext) !== null;
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScreenFrame statusBarStyle="auto">
      <PinnedBarTheme>
        <ScreenHeader {...headerProps} />
      </PinnedBarTheme>
      {hasBanner && isSignedIn && !isKeyboardVisible && (
        <PinnedBarTheme>
          <StatusBanner />
        </PinnedBarTheme>
      )}
      {isScrollable ? (
        <FormScrollView contentContainerStyle={styles.scrollContent}>{children}</FormScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {actions ? <ActionBar>{actions}</ActionBar> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { ...CONTENT_COLUMN, flexGrow: 1, gap: CARD_GAP, padding: SCREEN_MARGIN },
  fixedContent: { ...CONTENT_COLUMN, flex: 1 },
});
