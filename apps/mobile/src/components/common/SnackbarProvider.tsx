import { RADII } from '@tallywalk/core';
import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../../hooks/i18n';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { CONTENT_COLUMN, PinnedBarTheme, useTheme } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface SnackbarRequest {
  message: string;
  tone?: 'error';
}

/** Replaces the visible snackbar, and returns a function that hides the new one. */
type ShowSnackbar = (request: SnackbarRequest) => () => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** An error concerns the calling component, so it is hidden when that component unmounts. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useRequiredContext(SnackbarContext, 'SnackbarProvider');
  const hideErrorRef = useRef<() => void>(null);
  useEffect(() => () => hideErrorRef.current?.(), []);

  return useCallback(
    (request) => {
      const hideSnackbar = showSnackbar(request);
      if (request.tone === 'error') hideErrorRef.current = hideSnackbar;
      return hideSnackbar;
    },
    [showSnackbar],
  );
}

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [current, setCurrent] = useState<{ key: number; request: SnackbarRequest } | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>((request) => {
    AccessibilityInfo.announceForAccessibility(request.message);
    setCurrent((previous) => ({ key: (previous?.key ?? 0) + 1, request }));
    return () => setCurrent((latest) => (latest?.request === request ? null : latest));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {current && (
        <PinnedBarTheme>
          <TopSnackbar key={current.key} {...current.request} onDismiss={() => setCurrent(null)} />
        </PinnedBarTheme>
      )}
    </SnackbarContext>
  );
}

function TopSnackbar({ message, tone, onDismiss }: SnackbarRequest & { onDismiss: () => void }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Snackbar
      visible
      duration={tone ? LONG_DURATION_MS : SHORT_DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, { top }]}
      style={[styles.snackbar, { backgroundColor: colors[tone ?? 'text'] }]}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <AppText variant="label" color="surface" style={styles.message}>
          {message}
        </AppText>
        <IconButton
          icon="close"
          label={t('phone.actions.dismiss')}
          color="surface"
          onPress={onDismiss}
        />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { ...CONTENT_COLUMN, bottom: 'auto', paddingBottom: 0 },
  snackbar: { borderRadius: RADII.control },
  content: { marginVertical: 2, marginLeft: 16, marginRight: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, paddingVertical: 8 },
});
