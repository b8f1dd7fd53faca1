import {
  getItemOutcomes,
  getItemWorkOrderDefaults,
  isActiveStatus,
  type ItemOrder,
} from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';
import { calculateDueAt } from '../services/dueTimes';
import { createId } from '../services/identifiers';
import type { UserStores } from './sessionState';
import { createDerivedStore, memoiseByDependencies, type StoreContext } from './storeContext';
import { createWorkOrderActions } from './workOrderActions';
import type { SearchTextCache } from './workOrderSearch';
import type {
  InspectionItemReference,
  NewWorkOrder,
  WorkOrderResult,
  WorkOrdersState,
} from './workOrdersState';
import { deriveWorkOrderViews } from './workOrderViews';
import { dismissWriteConflict } from './writeConflicts';

const EMPTY_DEFAULTS: ReturnType<typeof getItemWorkOrderDefaults> = {
  title: '',
  description: '',
  priority: 'normal',
  photoIds: [],
};

type SourceStores = Pick<UserStores, 'drafts' | 'inspections'>;

function findSourceItem(stores: SourceStores, { inspectionId, itemId }: InspectionItemReference) {
  const draft = stores.drafts.getState().draftById.get(inspectionId);
  const inspection = draft
    ? { ...draft.template, ...draft }
    : stores.inspections.getState().getInspection(inspectionId);
  if (!inspection) return undefined;
  const outcomes = getItemOutcomes(inspection, inspection.results);
  const outcome = outcomes.find((entry) => entry.itemId === itemId);
  const { siteId, areaId } = inspection;
  return outcome && { ...outcome, inspectionId, siteId, areaId };
}

export function createWorkOrdersStore(context: StoreContext, sourceStores: SourceStores) {
  const { adapters, work, cache } = context;
  const getSearchTextCache = memoiseByDependencies<SearchTextCache>(
    () => [cache.sites.getRevision(), cache.areas.getRevision()],
    () => new WeakMap(),
  );
  const getViews = memoiseByDependencies(
    () => [
      work.queue.getRevision('workOrder'),
      work.pendingSeenTimes.getValue(),
      cache.workOrders.getRevision(),
      cache.itemOrders.getRevision(),
      cache.users.getRevision(),
    ],
    () => deriveWorkOrderViews(context, getSearchTextCache),
  );
  // During a sync the cache can be ahead of the screen. An action applies to the displayed copy.
  const { enqueueFinding, ...writeActions } = createWorkOrderActions(context, (id) =>
    store.getState().workOrderById.get(id),
  );
  const actions = {
    ...writeActions,
    dismissWriteConflict: (workOrderId: string) => dismissWriteConflict(context, workOrderId),

    getDuplicateOrders(source: InspectionItemReference): ItemOrder[] {
      const item = findSourceItem(sourceStores, source);
      const orders = item ? getViews().getAreaItemOrders(item.areaId) : [];
      return sortBy(orders, 'dueAt').filter(
        (order) => order.itemId === source.itemId && isActiveStatus(order.status),
      );
    },

    addFinding(order: ItemOrder, source: InspectionItemReference): WorkOrderResult {
      const { inspectionId, itemId } = source;
      if (getViews().getItemWorkOrder(inspectionId, itemId)?.id === order.id) return { ok: true };
      const item = findSourceItem(sourceStores, source);
      if (!item) return { ok: false, errorCode: 'unavailable' };
      return enqueueFinding(order, { ...getItemWorkOrderDefaults(item), inspectionId });
    },

    addItemPhoto(source: InspectionItemReference, photoId: string): WorkOrderResult {
      const { inspectionId, itemId } = source;
      const order = getViews().getItemWorkOrder(inspectionId, itemId);
      if (!order || !isActiveStatus(order.status)) return { ok: true };
      const photoIds = [photoId];
      if (store.getState().workOrderById.has(order.id))
        return writeActions.addNote(order.id, '', photoIds);
      // A finding is the only write that a colleague's order accepts.
      const item = findSourceItem(sourceStores, source);
      if (!item) return { ok: false, errorCode: 'unavailable' };
      const defaults = getItemWorkOrderDefaults(item);
      return enqueueFinding(order, { ...defaults, description: '', photoIds, inspectionId });
    },
  };

  function prepareWorkOrder(source?: InspectionItemReference): NewWorkOrder {
    const item = source && findSourceItem(sourceStores, source);
    const defaults = item ? getItemWorkOrderDefaults(item) : EMPTY_DEFAULTS;
    const siteId = item?.siteId ?? null;
    return {
      id: createId(adapters),
      inspectionId: item?.inspectionId ?? null,
      itemId: item?.itemId ?? null,
      siteId,
      areaId: item?.areaId ?? null,
      ...defaults,
      assigneeId: item ? getViews().getDefaultAssigneeId(item.siteId) : null,
      dueAt: calculateDueAt(context, { ...defaults, siteId }, adapters.clock.getTimeMs()),
    };
  }

  const store: UserStores['workOrders'] = createDerivedStore<WorkOrdersState>(context, () => ({
    ...getViews(),
    ...actions,
    prepareWorkOrder,
  }));
  return store;
}
