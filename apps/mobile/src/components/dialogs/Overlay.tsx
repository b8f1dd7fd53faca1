import { createContext, use, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useRequiredContext } from '../../hooks/useRequiredContext';

type UpdateOverlayCount = (update: (overlayCount: number) => number) => void;

const OverlayCountContext = createContext<UpdateOverlayCount | null>(null);
const IsOverlayOpenContext = createContext(false);

export function useIsOverlayOpen(): boolean {
  return use(IsOverlayOpenContext);
}

/** Draws overlays above `children`, and hides those from screen readers while one is open. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayCount, updateOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={updateOverlayCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={overlayCount > 0}
          importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          <IsOverlayOpenContext value={overlayCount > 0}>{children}</IsOverlayOpenContext>
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** A modal layer above the navigator, clear of the keyboard. */
export function Overlay({ label, children }: PropsWithChildren<{ label: string }>) {
  const updateOverlayCount = useRequiredContext(OverlayCountContext, 'OverlayHost');
  useLayoutEffect(() => {
    Keyboard.dismiss();
    updateOverlayCount((count) => count + 1);
    return () => updateOverlayCount((count) => count - 1);
  }, [updateOverlayCount]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View role="dialog" aria-modal aria-label={label} style={styles.fill}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
