import { RADII } from '@tallywalk/core';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../theme';
import { Overlay } from './Overlay';

const MAX_DIALOG_WIDTH = 440;

interface DialogFrameProps extends PropsWithChildren {
  label: string;
  isFullHeight?: boolean;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
}

/** A dialog's backdrop and surface, sized to the space that the keyboard and the insets leave. */
export function DialogFrame({ label, isFullHeight, onDismiss, children }: DialogFrameProps) {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(window.height);
  // Percentages do not work here: on iOS, Paper splits the style between two nested views.
  const width = Math.min(window.width - 2 * SCREEN_MARGIN, MAX_DIALOG_WIDTH);
  const maxHeight = viewportHeight - top - bottom - 2 * SCREEN_MARGIN;

  return (
    <Overlay label={label}>
      <View
        style={styles.viewport}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width, maxHeight }]}>
          <View style={[styles.content, isFullHeight && { height: maxHeight }]}>{children}</View>
        </Dialog>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADII.control,
  },
  // Paper gives a dialog's first child a top margin.
  content: { flexShrink: 1, marginTop: 0, overflow: 'hidden', borderRadius: RADII.control },
});
