import { useAppDependencies, useI18n } from '../../hooks';
import { createDiagnosticsReport } from '../../store/diagnosticsReport';
import { Button, type ButtonProps } from '../common/Button';
import { useSnackbar } from '../common/SnackbarProvider';

export function ShareDiagnosticsButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useI18n();
  const showSnackbar = useSnackbar();
  const { adapters, sessionStore } = useAppDependencies();

  async function shareReport() {
    try {
      await adapters.shareText(createDiagnosticsReport(adapters, sessionStore.getState()));
    } catch (error) {
      adapters.errorLog.logError('share_failed', error);
      showSnackbar({ tone: 'error', message: t('phone.diagnostics.shareFailed') });
    }
  }

  return (
    <Button
      variant={variant}
      label={t('phone.diagnostics.share')}
      onPress={() => void shareReport()}
    />
  );
}
