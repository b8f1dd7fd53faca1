import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { Button, useDiagnosticsSharing } from '../../components';
import { SnackbarProvider } from '../../components/common/SnackbarProvider';
import { useI18n } from '../../hooks';
import type { ErrorLog } from '../../platform/system';
import { RecoveryLayout } from './RecoveryLayout';

type ErrorBoundaryProps = PropsWithChildren<{ errorLog: ErrorLog; onRestart: () => void }>;

/** "Restart" calls `onRestart`, and mounts `children` again. Stored work is left untouched. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.errorLog.logError('unexpected', error);
    SplashScreen.hide();
  }

  restartApp() {
    this.props.onRestart();
    this.setState({ hasError: false });
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <SnackbarProvider>
        <CrashScreen onRestart={() => this.restartApp()} />
      </SnackbarProvider>
    );
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useI18n();
  const shareDiagnostics = useDiagnosticsSharing();
  return (
    <RecoveryLayout
      title={t('phone.recovery.crashTitle')}
      message={t('phone.recovery.crashMessage')}
    >
      <Button icon="restart" label={t('phone.recovery.restart')} onPress={onRestart} />
      <Button variant="text" label={t('phone.diagnostics.share')} onPress={shareDiagnostics} />
    </RecoveryLayout>
  );
}
