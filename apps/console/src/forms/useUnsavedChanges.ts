import { useCallbackRef } from '@mantine/hooks';
import { createContext, use, useEffect } from 'react';

export type DirtyCheck = () => boolean;

export const DirtyChecksContext = createContext<Set<DirtyCheck> | null>(null);

/** Asks for confirmation before the page is left while `isDirty` returns `true`. */
export function useUnsavedChanges(isDirty: DirtyCheck): void {
  const dirtyChecks = use(DirtyChecksContext);
  if (!dirtyChecks) throw new Error('useUnsavedChanges must be called below UnsavedChangesGuard');
  const checkIsDirty = useCallbackRef(isDirty);
  useEffect(() => {
    dirtyChecks.add(checkIsDirty);
    return () => void dirtyChecks.delete(checkIsDirty);
  }, [dirtyChecks, checkIsDirty]);
}
