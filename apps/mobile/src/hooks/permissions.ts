import { hasPermission, hasSite, type Permission } from '@tallywalk/core';
import { useSession } from './appContext';
import { useSetup } from './userStores';

export function usePermission(permission: Permission): boolean {
  return useSetup((state) => hasPermission(state.currentUser.role, permission));
}

export function useHasSite(siteId: string | undefined): boolean {
  return useSetup(({ currentUser }) => siteId !== undefined && hasSite(currentUser, siteId));
}

/** `false` for a user who is limited to their own work orders. */
export function useHasAnySite(): boolean {
  return useSetup(({ currentUser }) => currentUser.hasAllSites || currentUser.siteIds.length > 0);
}

export function useCanStartInspection(): boolean {
  const isDeactivated = useSession((state) => state.isDeactivated);
  return usePermission('runInspections') && !isDeactivated;
}
