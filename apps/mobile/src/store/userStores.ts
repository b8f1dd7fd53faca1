import type { UserSession } from '../session/userSession';
import { createDraftsStore } from './draftsStore';
import { createDueStore } from './dueStore';
import { createFormDraftsStore } from './formDraftsStore';
import { createInspectionsStore } from './inspectionsStore';
import { createNotificationsStore } from './notificationsStore';
import { createPhotosStore } from './photosStore';
import { createReportsStore } from './reportsStore';
import { createRoundsStore } from './roundsStore';
import { getSessionI18n } from './sessionI18n';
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
  const drafts: UserStores['drafts'] = createDraftsStore(
    context,
    (source, photoId) => workOrders.getState().addItemPhoto(source, photoId).ok,
  );
  const formDrafts = createFormDraftsStore(context);
  const inspections = createInspectionsStore(context);
  const due = createDueStore(context, { setup });
  const workOrders = createWorkOrdersStore(context, { drafts, inspections });
  const sync = createSyncStore(context);
  const userStores: UserStores = {
    setup,
    drafts,
    formDrafts,
    inspections,
    due,
    rounds: createRoundsStore(context, { setup, drafts, due }),
    workOrders,
    photos: createPhotosStore(context, { drafts, formDrafts }),
    reports: createReportsStore(context),
    sync,
    notifications: createNotificationsStore(context, { setup, workOrders, sync }, (locale) =>
      getSessionI18n(context.adapters, { locale, userStores }),
    ),
  };
  return { userStores, refreshStores: context.refreshStores };
}
