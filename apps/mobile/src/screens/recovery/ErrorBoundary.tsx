import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { Button } from '../../components';
import { RECOVERY_STRINGS } from '../../constants/strings/recovery';
import type { ErrorLog } from '../../platform/system';
import { RecoveryLayout } from './RecoveryLayout';

type ErrorBoundaryProps = PropsWithChildren<{ errorLog: ErrorLog }>;

/** "Restart" mounts `children` again, which reopens the stores. Stored work is left untouched. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.errorLog.logError('unexpected', error);
    SplashScreen.hide();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryLayout title={RECOVERY_STRINGS.crashTitle} message={RECOVERY_STRINGS.crashMessage}>
        <Button
          icon="restart"
          label={RECOVERY_STRINGS.restart}
          onPress={() => this.setState({ hasError: false })}
        />
      </RecoveryLayout>
    );
  }
}
