import { hasPermission, type Permission } from '@tallywalk/core';
import { useSession } from './appContext';
import { useSetup } from './userStores';

export function usePermission(permission: Permission): boolean {
  return useSetup((state) => hasPermission(state.currentUser.role, permission));
}

export function useCanStartInspection(): boolean {
  const isDeactivated = useSession((state) => state.isDeactivated);
  return usePermission('runInspections') && !isDeactivated;
}
