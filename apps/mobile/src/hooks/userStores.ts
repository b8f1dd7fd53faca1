import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { UserStores } from '../store/sessionState';
import { useRequiredContext } from './useRequiredContext';

/** `null` while nobody is signed in. */
export const UserStoresContext = createContext<UserStores | null>(null);

/** For event handlers, which read `getState()` without subscribing. */
export function useUserStores(): UserStores {
  return useRequiredContext(UserStoresContext, 'a signed-in AppNavigator');
}

function createStoreHook<State>(selectStore: (stores: UserStores) => StoreApi<State>) {
  return function useSelection<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(selectStore(useUserStores()), selector);
  };
}

export const useSetup = createStoreHook((stores) => stores.setup);
export const useDrafts = createStoreHook((stores) => stores.drafts);
export const useFormDrafts = createStoreHook((stores) => stores.formDrafts);
export const useInspections = createStoreHook((stores) => stores.inspections);
export const useDue = createStoreHook((stores) => stores.due);
export const useRounds = createStoreHook((stores) => stores.rounds);
export const useWorkOrders = createStoreHook((stores) => stores.workOrders);
export const usePhotos = createStoreHook((stores) => stores.photos);
export const useSync = createStoreHook((stores) => stores.sync);
export const useReports = createStoreHook((stores) => stores.reports);
export const useNotifications = createStoreHook((stores) => stores.notifications);
