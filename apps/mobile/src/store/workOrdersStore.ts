import {
  countExcessCharacters,
  getDefaultDueAt,
  getItemOutcomes,
  LIMITS,
  truncateText,
} from '@tallywalk/core';
import { createId } from '../services/identifiers';
import type { UserStores } from './sessionState';
import { createDerivedStore, memoiseByDependencies, type StoreContext } from './storeContext';
import { createWorkOrderActions } from './workOrderActions';
import type { InspectionItemReference, NewWorkOrder, WorkOrdersState } from './workOrdersState';
import { deriveWorkOrderViews } from './workOrderViews';
import { dismissWriteConflict } from './writeConflicts';

const DEFAULT_PRIORITY = 'normal';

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

/** An item's label can be longer than a title, and then also opens the description in full. */
function getPrefilledText(label: string, note: string) {
  if (countExcessCharacters(label, LIMITS.nameLength) === 0) {
    return { title: label, description: note };
  }
  const title = `${truncateText(label, LIMITS.nameLength - 1).trimEnd()}…`;
  return { title, description: `${label}\n\n${note}`.trimEnd() };
}

export function createWorkOrdersStore(context: StoreContext, sourceStores: SourceStores) {
  const { adapters, work, cache } = context;
  const getViews = memoiseByDependencies(
    () => [
      work.queue.getRevision('workOrder'),
      cache.workOrders.getRevision(),
      cache.users.getRevision(),
    ],
    () => deriveWorkOrderViews(context),
  );
  // During a sync the cache can be ahead of the screen. An action applies to the displayed copy.
  const actions = {
    ...createWorkOrderActions(context, (id) => store.getState().workOrderById.get(id)),
    dismissWriteConflict: (workOrderId: string) => dismissWriteConflict(context, workOrderId),
  };

  function prepareWorkOrder(source?: InspectionItemReference): NewWorkOrder {
    const item = source && findSourceItem(sourceStores, source);
    return {
      id: createId(adapters),
      inspectionId: item?.inspectionId ?? null,
      itemId: item?.itemId ?? null,
      siteId: item?.siteId ?? null,
      areaId: item?.areaId ?? null,
      ...getPrefilledText(item?.label ?? '', item?.note ?? ''),
      photoIds: item?.photoIds ?? [],
      assigneeId: item ? getViews().getLastAssigneeId(item.siteId) : null,
      priority: DEFAULT_PRIORITY,
      dueAt: getDefaultDueAt(DEFAULT_PRIORITY, adapters.clock.getTimeMs()),
    };
  }

  const store: UserStores['workOrders'] = createDerivedStore<WorkOrdersState>(context, () => ({
    ...getViews(),
    ...actions,
    prepareWorkOrder,
  }));
  return store;
}
