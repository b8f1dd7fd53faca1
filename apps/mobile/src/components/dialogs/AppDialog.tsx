import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { createThemedStyles, PinnedBarTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/Button';
import { FieldBackgroundContext } from '../common/FieldFrame';
import { FormScrollView } from '../layout/FormScrollView';
import { DialogFrame } from './DialogFrame';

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
  const [scrollViewHeight, setScrollViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - scrollViewHeight > 1;

  return (
    <DialogFrame label={title} onDismiss={onDismiss}>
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
    </DialogFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0 },
  content: { gap: 12, padding: 20, paddingBottom: 8 },
  actions: {
    padding: 20,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  dividedActions: { borderColor: colors.border },
}));
