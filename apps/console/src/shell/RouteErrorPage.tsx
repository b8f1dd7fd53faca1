import { Button, Stack } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { MessagePage } from '../components/MessagePage';

/** Shown for a render error, and for a chunk that failed to load or that a deployment replaced. */
export function RouteErrorPage() {
  return (
    <MessagePage
      pageTitle="Something went wrong"
      icon={mdiAlertCircleOutline}
      colour="red"
      title="This page couldn’t be shown"
      description="Your connection may have dropped, or Tallywalk was just updated. What you saved is safe."
      action={<Button onClick={() => window.location.reload()}>Reload the page</Button>}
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
