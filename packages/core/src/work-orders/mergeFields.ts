import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import pick from 'lodash/pick.js';
import { ApiError } from '../common';
import { canReadWorkOrder, hasWorkOrderRight } from './permissions';
import {
  type AppliedWrite,
  EDITABLE_WORK_ORDER_FIELDS,
  type EditableWorkOrderField,
  type WorkOrder,
  type WorkOrderBody,
} from './workOrderSchemas';
import { sortWrites, type WorkOrderWrite } from './writeLog';

const LOCATION_FIELDS: EditableWorkOrderField[] = ['siteId', 'areaId'];
const LOGGED_VALUE_FIELDS = ['assigneeId', 'priority', 'dueAt'] as const;

/**
 * Whether a differing value, in a body without `changedFields`, is explained by an outdated copy or
 * an omitted optional field. Where the log has no values, it takes a write that also adds content.
 */
function isOutdatedValue(
  { writes }: WorkOrder,
  body: WorkOrderBody,
  field: EditableWorkOrderField,
  hasAdditions: boolean,
): boolean {
  const loggedField = LOGGED_VALUE_FIELDS.find((name) => name === field);
  if (loggedField) return writes.some((write) => write[loggedField] === body[loggedField]);
  const isEdited = writes.some((write) => !write.isCreation && write.fields.includes(field));
  return hasAdditions && (isEdited || !body[field]);
}

/** Returns the fields that the write sets, including those that a later write overrides. */
function getWrittenFields(
  order: WorkOrder,
  { sender, body }: WorkOrderWrite,
  overriddenFields: ReadonlySet<EditableWorkOrderField>,
  hasAdditions: boolean,
): EditableWorkOrderField[] {
  const isDifferent = (field: EditableWorkOrderField) => body[field] !== order[field];
  const isChanged = (field: EditableWorkOrderField) =>
    body.changedFields?.includes(field) ?? (isDifferent(field) && !overriddenFields.has(field));

  if (!hasWorkOrderRight(sender, order, 'edit')) {
    const isEdit = (field: EditableWorkOrderField) =>
      isChanged(field) &&
      isDifferent(field) &&
      (body.changedFields !== null || !isOutdatedValue(order, body, field, hasAdditions));
    if (!EDITABLE_WORK_ORDER_FIELDS.some(isEdit)) return [];
    throw new ApiError('forbidden', 'Only its creator or a supervisor can edit this work order');
  }
  // The site and the area merge as one value, so that the area always belongs to the site.
  return EDITABLE_WORK_ORDER_FIELDS.filter((field) =>
    LOCATION_FIELDS.includes(field) ? LOCATION_FIELDS.some(isChanged) : isChanged(field),
  );
}

/** Returns the fields whose sent values would let a sender who has lost the site read the order. */
function getAccessGrantingFields(
  order: WorkOrder,
  { sender, body }: WorkOrderWrite,
): EditableWorkOrderField[] {
  const reader = { ...sender, siteIds: difference(sender.siteIds, sender.revokedSiteIds ?? []) };
  if (canReadWorkOrder(reader, order)) return [];
  return [LOCATION_FIELDS, ['assigneeId' as const]]
    .filter((fields) => canReadWorkOrder(reader, { ...order, ...pick(body, fields) }))
    .flat();
}

function ignoreFields(entry: AppliedWrite, body: WorkOrderBody, fields: EditableWorkOrderField[]) {
  const ignoredFields = intersection(entry.fields, fields);
  if (ignoredFields.length === 0) return;
  entry.ignoredValues = pick(body, ignoredFields);
  entry.fields = difference(entry.fields, ignoredFields);
}

/**
 * Applies the write's fields and photos, and adds the write to the log as `entry`.
 * `hasAdditions` is whether the write carries new events or photos.
 */
export function mergeFields(
  order: WorkOrder,
  write: WorkOrderWrite,
  version: Omit<AppliedWrite, 'fields'>,
  hasAdditions: boolean,
): { edited: WorkOrder; entry: AppliedWrite } {
  const entry: AppliedWrite = { ...version, fields: [] };
  const writes = sortWrites([...order.writes, entry]);
  const overriddenFields = new Set(
    writes.slice(writes.indexOf(entry) + 1).flatMap((laterWrite) => laterWrite.fields),
  );
  const isFirstWrite = order.writes.length === 0;
  entry.fields =
    isFirstWrite && entry.isCreation
      ? [...EDITABLE_WORK_ORDER_FIELDS]
      : getWrittenFields(order, write, overriddenFields, hasAdditions);
  if (write.sender.active) {
    ignoreFields(entry, write.body, getAccessGrantingFields(order, write));
    if (entry.ignoredValues) entry.isSiteRevoked = true;
  } else if (!isFirstWrite) {
    ignoreFields(entry, write.body, entry.fields);
  }
  const loggedFields = LOGGED_VALUE_FIELDS.filter(
    (field) => isFirstWrite || entry.isCreation || entry.fields.includes(field),
  );
  Object.assign(entry, pick(write.body, loggedFields));

  const winningFields = entry.fields.filter((field) => !overriddenFields.has(field));
  const edited = {
    ...order,
    ...pick(write.body, winningFields),
    photoIds: writes.flatMap((loggedWrite) => loggedWrite.photoIds),
    updatedAt: entry.at > order.updatedAt ? entry.at : order.updatedAt,
    writes,
  };
  return { edited, entry };
}
