import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './components/common/DoubleTapGuard';
import { SnackbarProvider } from './components/common/SnackbarProvider';
import { OverlayHost } from './components/dialogs/Overlay';
import { AppContext, useSession } from './hooks/appContext';
import { CurrentTimeProvider } from './hooks/currentTime';
import { I18nProvider } from './hooks/i18n';
import { AppNavigator } from './navigation/AppNavigator';
import type { PlatformAdapters } from './platform/adapters';
import type { DatePickerComponent } from './platform/datePicker';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import { StartFailureScreen } from './screens/recovery/StartFailureScreen';
import type { AppRuntime } from './store/appRuntime';
import { ThemeProvider, useTheme } from './theme';
import { FONT_ASSETS } from './theme/fonts';
import { createPaperTheme } from './theme/libraryThemes';

interface AppProps {
  adapters: PlatformAdapters;
  runtime: AppRuntime;
  DatePicker: DatePickerComponent;
}

void SplashScreen.preventAutoHideAsync();

export function App({ adapters, runtime, DatePicker }: AppProps) {
  const dependencies = useMemo(
    () => ({
      adapters,
      DatePicker,
      sessionStore: runtime.sessionStore,
      linkStore: runtime.linkStore,
    }),
    [adapters, DatePicker, runtime],
  );
  useEffect(() => void runtime.ensureStarted(), [runtime]);
  useEffect(
    () => adapters.links.subscribe(runtime.linkStore.getState().receiveLink),
    [adapters, runtime],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <DoubleTapGuard>
            <AppContext value={dependencies}>
              <I18nProvider>
                <ErrorBoundary
                  errorLog={adapters.errorLog}
                  onRestart={() => void runtime.startRuntime()}
                >
                  <ScreenProviders />
                </ErrorBoundary>
              </I18nProvider>
            </AppContext>
          </DoubleTapGuard>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ScreenProviders() {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  // PaperProvider would reset `animation.scale` to 1, which undoes reduced motion.
  return (
    <PaperThemeProvider theme={paperTheme}>
      <CurrentTimeProvider>
        <SnackbarProvider>
          <StartupGate />
        </SnackbarProvider>
      </CurrentTimeProvider>
    </PaperThemeProvider>
  );
}

/** Keeps the splash screen up until the fonts and the cached session have loaded. */
function StartupGate() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const phase = useSession((state) => state.phase);
  const startErrorCode = useSession((state) => state.startErrorCode);
  const isReady = (areFontsLoaded || fontError !== null) && phase !== 'starting';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!startErrorCode) return <AppNavigator />;
  return (
    <OverlayHost>
      <StartFailureScreen errorCode={startErrorCode} />
    </OverlayHost>
  );
}
