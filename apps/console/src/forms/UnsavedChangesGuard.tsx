import { Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { useBlocker } from 'react-router';
import { useI18n } from '../hooks/useI18n';
import { FormDialog } from './FormDialog';
import { type DirtyCheck, DirtyChecksContext } from './useUnsavedChanges';

/** The router supports one blocker, so every `useUnsavedChanges` below this shares it. */
export function UnsavedChangesGuard({ children }: { children: ReactNode }) {
  const { t } = useI18n();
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
          title={t('console.unsavedChanges.title')}
          submitLabel={t('console.unsavedChanges.leave')}
          cancelLabel={t('console.unsavedChanges.keepEditing')}
          isDestructive
          onSubmit={() => blocker.proceed()}
          onClose={() => blocker.reset()}
        >
          <Text>{t('console.unsavedChanges.text')}</Text>
        </FormDialog>
      )}
    </DirtyChecksContext>
  );
}
