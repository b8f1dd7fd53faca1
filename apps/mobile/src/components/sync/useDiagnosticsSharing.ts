import { useAppDependencies, useI18n } from '../../hooks';
import { createDiagnosticsReport } from '../../store/diagnosticsReport';
import { useSnackbar } from '../common/SnackbarProvider';

/** Returns a function that opens the share sheet with the diagnostics report. */
export function useDiagnosticsSharing(): () => void {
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

  return () => void shareReport();
}
