import { Button, Stack } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { MessagePage } from '../components/MessagePage';
import { useI18n } from '../hooks/useI18n';

/** Shown for a render error, and for a chunk that failed to load or that a deployment replaced. */
export function RouteErrorPage() {
  const { t } = useI18n();
  return (
    <MessagePage
      pageTitle={t('console.pageError.pageTitle')}
      icon={mdiAlertCircleOutline}
      colour="red"
      title={t('console.pageError.title')}
      description={t('console.pageError.description')}
      action={
        <Button onClick={() => window.location.reload()}>{t('console.pageError.reload')}</Button>
      }
    />
  );
}

export function RootErrorPage() {
  return (
    <Stack component="main" p="xl" maw="48rem" mx="auto">
      <RouteErrorPage />
    </Stack>
  );
}
