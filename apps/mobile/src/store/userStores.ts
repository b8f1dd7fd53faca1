import type { UserSession } from '../session/userSession';
import { createDraftsStore } from './draftsStore';
import { createFormDraftsStore } from './formDraftsStore';
import { createInspectionsStore } from './inspectionsStore';
import { createPhotosStore } from './photosStore';
import { createReportsStore } from './reportsStore';
import type { UserStores } from './sessionState';
import { createSetupStore } from './setupStore';
import type { StoreContext } from './storeContext';
import { createSyncStore } from './syncStore';
import { createWorkOrdersStore } from './workOrdersStore';

export function createUserStores(userSession: UserSession) {
  const refreshListeners: (() => void)[] = [];
  const context: StoreContext = {
    ...userSession,
    refreshStores: () => refreshListeners.forEach((listener) => listener()),
    onRefresh: (listener) => refreshListeners.push(listener),
  };

  const setup = createSetupStore(context);
  const drafts = createDraftsStore(context);
  const formDrafts = createFormDraftsStore(context);
  const inspections = createInspectionsStore(context);
  const userStores: UserStores = {
    setup,
    drafts,
    formDrafts,
    inspections,
    workOrders: createWorkOrdersStore(context, { drafts, inspections }),
    photos: createPhotosStore(context, { drafts, formDrafts }),
    reports: createReportsStore(context),
    sync: createSyncStore(context),
  };
  return { userStores, refreshStores: context.refreshStores };
}
