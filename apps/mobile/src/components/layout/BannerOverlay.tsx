import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks';
import { PinnedBarTheme } from '../../theme';
import { StatusBanner } from './StatusBanner';

interface BannerOverlayProps {
  /** `bottomInset` is the space to leave after the content, so that its end clears the banner. */
  children: (bottomInset: number) => ReactNode;
}

/**
 * Draws the status banner over the bottom of a list. The list keeps its size and the inset never
 * shrinks, so a change of signal moves no row, also when the list is scrolled to its end.
 */
export function BannerOverlay({ children }: BannerOverlayProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const [bottomInset, setBottomInset] = useState(0);
  return (
    <View style={styles.fill}>
      {children(bottomInset)}
      <View
        style={styles.banner}
        onLayout={(event) => setBottomInset(Math.max(bottomInset, event.nativeEvent.layout.height))}
      >
        <PinnedBarTheme>{!isKeyboardVisible && <StatusBanner />}</PinnedBarTheme>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
