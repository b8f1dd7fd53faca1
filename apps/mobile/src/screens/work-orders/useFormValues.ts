import { getDefaultDueAt } from '@tallywalk/core';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import omitBy from 'lodash/omitBy.js';
import { useState } from 'react';
import { useCurrentTime, useServiceLevel, useUserStores } from '../../hooks';
import type { RouteParams } from '../../navigation/routes';
import type { WorkOrderDraft, WorkOrderFields } from '../../store/formDraftsState';
import type { UserStores } from '../../store/sessionState';
import type { NewWorkOrder } from '../../store/workOrdersState';

type FormParams = RouteParams['WorkOrderForm'];

function findDraft({ formDrafts }: UserStores, { workOrderId, draftOrderId, source }: FormParams) {
  return [...formDrafts.getState().formDraftById.values()]
    .filter((draft) => draft.kind !== 'action')
    .find((draft) =>
      source
        ? draft.values.inspectionId === source.inspectionId && draft.values.itemId === source.itemId
        : draft.workOrderId === (workOrderId ?? draftOrderId),
    );
}

function getInitialValues(
  { workOrders, setup }: UserStores,
  { workOrderId, source, areaId }: FormParams,
  draft?: WorkOrderDraft,
): NewWorkOrder {
  const { workOrderById, prepareWorkOrder, getDefaultAssigneeId } = workOrders.getState();
  const workOrder = workOrderId && workOrderById.get(workOrderId);
  // An edit can only add photos, so the form holds the added ones.
  if (workOrder) return { ...workOrder, photoIds: [] };
  const { inspectionId, itemId } = source ?? draft?.values ?? {};
  const values = prepareWorkOrder(inspectionId && itemId ? { inspectionId, itemId } : undefined);
  const siteId = setup.getState().areaById.get(areaId ?? '')?.siteId;
  const areaValues = siteId && { siteId, areaId, assigneeId: getDefaultAssigneeId(siteId) };
  return { ...values, ...areaValues, id: workOrderId ?? draft?.workOrderId ?? values.id };
}

/** Holds the form's values, starting from its stored draft if it has one. */
export function useFormValues(params: FormParams) {
  const stores = useUserStores();
  const { nowMs } = useCurrentTime();
  const [storedDraft] = useState(() => findDraft(stores, params));
  const [initialValues] = useState(() => getInitialValues(stores, params, storedDraft));
  const [entries, setEntries] = useState(storedDraft?.values ?? {});
  const isNew = !params.workOrderId;

  const priority = entries.priority ?? initialValues.priority;
  const serviceLevel = useServiceLevel(entries.siteId ?? initialValues.siteId);
  const dueAt = isNew ? getDefaultDueAt(priority, nowMs, serviceLevel) : initialValues.dueAt;
  const changes: Partial<WorkOrderFields> = omitBy(entries, (value, field) =>
    isEqual(value, initialValues[field as keyof NewWorkOrder]),
  );
  // A new order's draft also holds its prefilled values, because their inspection can be deleted.
  const draft: WorkOrderDraft = {
    kind: isNew ? 'create' : 'edit',
    workOrderId: initialValues.id,
    values: isNew ? { ...omit(initialValues, 'id', 'dueAt'), ...entries } : changes,
  };

  return {
    values: { ...initialValues, dueAt, ...entries },
    /** `undefined` while the form shows the rule's due time. */
    pickedDueAt: entries.dueAt,
    changes,
    draft,
    hasInput: !isEmpty(changes) || (isNew && !!storedDraft),
    changeValues: (newEntries: Partial<WorkOrderFields>) =>
      setEntries((currentEntries) => ({ ...currentEntries, ...newEntries })),
  };
}
