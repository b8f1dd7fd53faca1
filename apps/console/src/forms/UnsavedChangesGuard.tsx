import { Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { useBlocker } from 'react-router';
import { FormDialog } from './FormDialog';
import { type DirtyCheck, DirtyChecksContext } from './useUnsavedChanges';

/** The router supports one blocker, so every `useUnsavedChanges` below this shares it. */
export function UnsavedChangesGuard({ children }: { children: ReactNode }) {
  const [dirtyChecks] = useState(() => new Set<DirtyCheck>());
  const hasUnsavedChanges = () => [...dirtyChecks].some((isDirty) => isDirty());
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && hasUnsavedChanges(),
  );
  useWindowEvent('beforeunload', (event) => {
    if (hasUnsavedChanges()) event.preventDefault();
  });
  return (
    <DirtyChecksContext value={dirtyChecks}>
      {children}
      {blocker.state === 'blocked' && (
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
      )}
    </DirtyChecksContext>
  );
}
