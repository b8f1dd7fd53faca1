import { RADII } from '@tallywalk/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, PinnedBarTheme, SCREEN_MARGIN } from '../../theme';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/Button';
import { FieldBackgroundContext } from '../common/FieldFrame';
import { FormScrollView } from '../layout/FormScrollView';
import { Overlay } from './Overlay';

const MAX_DIALOG_WIDTH = 440;

interface AppDialogProps extends PropsWithChildren {
  title: string;
  /** Buttons that stay visible below the scrolling content. */
  actions: ReactNode;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
}

/** A modal dialog that is open while it is mounted. */
export function AppDialog({ title, actions, onDismiss, children }: AppDialogProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(window.height);
  const [scrollViewHeight, setScrollViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - scrollViewHeight > 1;
  // Percentages do not work here: on iOS, Paper splits the style between two nested views.
  const size = {
    width: Math.min(window.width - 2 * SCREEN_MARGIN, MAX_DIALOG_WIDTH),
    maxHeight: viewportHeight - top - bottom - 2 * SCREEN_MARGIN,
  };

  return (
    <Overlay label={title}>
      <View
        style={styles.viewport}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <Dialog visible onDismiss={onDismiss} style={[styles.dialog, size]}>
          <FormScrollView
            tabIndex={0}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
            onLayout={(event) => setScrollViewHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
            <FieldBackgroundContext value="dialog">{children}</FieldBackgroundContext>
          </FormScrollView>
          <ButtonRow style={[styles.actions, isOverflowing && styles.dividedActions]}>
            <PinnedBarTheme>{actions}</PinnedBarTheme>
          </ButtonRow>
        </Dialog>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADII.control,
  },
  scrollView: { flexGrow: 0, marginTop: 0 },
  content: { gap: 12, padding: 20, paddingBottom: 8 },
  actions: {
    padding: 20,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  dividedActions: { borderColor: colors.border },
}));
