import { Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';
import { FormDialog } from './FormDialog';

/** Asks for confirmation before the page is left while `isDirty` returns `true`. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: () => boolean }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && isDirty(),
  );
  useWindowEvent('beforeunload', (event) => {
    if (isDirty()) event.preventDefault();
  });
  if (blocker.state !== 'blocked') return null;
  return (
    <FormDialog
      title="Leave without saving?"
      submitLabel="Leave"
      cancelLabel="Keep editing"
      isDestructive
      onSubmit={() => blocker.proceed()}
      onClose={() => blocker.reset()}
    >
      <Text>What you entered on this page will be lost.</Text>
    </FormDialog>
  );
}
