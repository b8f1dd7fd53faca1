import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks';

interface ScreenFrameProps extends PropsWithChildren {
  statusBarStyle: StatusBarStyle;
}

/**
 * Keeps a screen clear of the keyboard, the home bar and side cutouts. Android draws edge to edge
 * and does not resize the window for the keyboard, so both platforms need the padding.
 */
export function ScreenFrame({ statusBarStyle, children }: ScreenFrameProps) {
  const { left, right, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingBottom = useIsKeyboardVisible() ? 0 : bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      <View style={[styles.fill, { paddingLeft: left, paddingRight: right, paddingBottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
