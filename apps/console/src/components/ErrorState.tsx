import { Button } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { getErrorMessage } from '../api/errorMessages';
import { useI18n } from '../hooks/useI18n';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useI18n();
  return (
    <div role="alert">
      <EmptyState
        icon={mdiAlertCircleOutline}
        colour="red"
        title={t('console.content.loadFailed')}
        description={getErrorMessage(t, error)}
        action={
          <Button variant="outline" onClick={() => void onRetry()}>
            {t('console.actions.retry')}
          </Button>
        }
      />
    </div>
  );
}
