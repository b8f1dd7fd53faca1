import { RADII } from '@tallywalk/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { PinnedBarTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/Button';
import { FieldBackgroundContext } from '../common/FieldFrame';
import { Overlay } from './Overlay';

interface AppDialogProps extends PropsWithChildren {
  title: string;
  /** Buttons that stay visible below the scrolling content. */
  actions: ReactNode;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
}

/** A modal dialog that is open while it is mounted. */
export function AppDialog({ title, actions, onDismiss, children }: AppDialogProps) {
  return (
    <Overlay label={title}>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" aria-level={2} variant="title">
            {title}
          </AppText>
          <FieldBackgroundContext value="dialog">{children}</FieldBackgroundContext>
        </ScrollView>
        <ButtonRow style={styles.actions}>
          <PinnedBarTheme>{actions}</PinnedBarTheme>
        </ButtonRow>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADII.control,
  },
  scrollView: { flexGrow: 0, marginTop: 0 },
  content: { gap: 12, padding: 20, paddingBottom: 8 },
  actions: { padding: 20, paddingTop: 12 },
});
