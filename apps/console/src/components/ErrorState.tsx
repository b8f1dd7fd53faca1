import { Button } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { getErrorMessage } from '../api/errorMessages';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <div role="alert">
      <EmptyState
        icon={mdiAlertCircleOutline}
        colour="red"
        title="This didn’t load"
        description={getErrorMessage(error)}
        action={
          <Button variant="outline" onClick={() => void onRetry()}>
            Try again
          </Button>
        }
      />
    </div>
  );
}
