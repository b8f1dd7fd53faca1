import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UserStoresContext } from '../../hooks/userStores';
import {
  CARD_GAP,
  CONTENT_COLUMN,
  createThemedStyles,
  PinnedBarTheme,
  SCREEN_MARGIN,
} from '../../theme';
import { ActionBar } from './ActionBar';
import { FormScrollView } from './FormScrollView';
import { ScreenFrame } from './ScreenFrame';
import { StatusBanner } from './StatusBanner';

const SHEET_RADIUS = 24;
const CURVE_DIAMETER = 420;

interface HeroScreenProps extends PropsWithChildren {
  /** Drawn on blue: use the colours `onHero` and `onHeroMuted`. */
  hero: ReactNode;
  actions?: ReactNode;
}

/** A blue hero above a sheet. Both scroll, so large text and the keyboard leave room. */
export function HeroScreen({ hero, actions, children }: HeroScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isSignedIn = useContext(UserStoresContext) !== null;
  const curve = <View style={styles.curve} />;
  return (
    <ScreenFrame statusBarStyle="light">
      <FormScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.hero, { paddingTop: top }]}>
          {curve}
          <View style={styles.heroContent}>{hero}</View>
        </View>
        <View style={styles.sheet}>
          <PinnedBarTheme>{isSignedIn && <StatusBanner />}</PinnedBarTheme>
          <View style={styles.sheetContent}>{children}</View>
        </View>
      </FormScrollView>
      <View style={[styles.hero, styles.statusBarBackground, { height: top }]}>{curve}</View>
      {actions ? <ActionBar>{actions}</ActionBar> : null}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  hero: { overflow: 'hidden', backgroundColor: colors.hero },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
  curve: {
    position: 'absolute',
    top: -250,
    right: -190,
    width: CURVE_DIAMETER,
    height: CURVE_DIAMETER,
    borderRadius: CURVE_DIAMETER / 2,
    backgroundColor: colors.heroCurve,
  },
  heroContent: {
    ...CONTENT_COLUMN,
    padding: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN + SHEET_RADIUS,
  },
  sheet: {
    flexGrow: 1,
    marginTop: -SHEET_RADIUS,
    overflow: 'hidden',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  sheetContent: { ...CONTENT_COLUMN, flexGrow: 1, gap: CARD_GAP, padding: SCREEN_MARGIN },
}));
