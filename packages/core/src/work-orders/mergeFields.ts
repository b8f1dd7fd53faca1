import pick from 'lodash/pick.js';
import { ApiError } from '../common';
import { hasWorkOrderRight } from './permissions';
import {
  type AppliedWrite,
  EDITABLE_WORK_ORDER_FIELDS,
  type EditableWorkOrderField,
  type WorkOrder,
} from './workOrderSchemas';
import { sortWrites, type WorkOrderWrite } from './writeLog';

const LOCATION_FIELDS: EditableWorkOrderField[] = ['siteId', 'areaId'];
const LOGGED_VALUE_FIELDS = ['assigneeId', 'priority', 'dueAt'] as const;

/** Returns the fields that the write sets, including those that a later write overrides. */
function getWrittenFields(
  order: WorkOrder,
  { sender, body }: WorkOrderWrite,
  overriddenFields: ReadonlySet<EditableWorkOrderField>,
): EditableWorkOrderField[] {
  const isDifferent = (field: EditableWorkOrderField) => body[field] !== order[field];
  const isChanged = (field: EditableWorkOrderField) =>
    body.changedFields?.includes(field) ?? (isDifferent(field) && !overriddenFields.has(field));

  if (!hasWorkOrderRight(sender, order, 'edit')) {
    if (!EDITABLE_WORK_ORDER_FIELDS.filter(isChanged).some(isDifferent)) return [];
    throw new ApiError('forbidden', 'Only its creator or a supervisor can edit this work order');
  }
  // The site and the area merge as one value, so that the area always belongs to the site.
  return EDITABLE_WORK_ORDER_FIELDS.filter((field) =>
    LOCATION_FIELDS.includes(field) ? LOCATION_FIELDS.some(isChanged) : isChanged(field),
  );
}

/** Applies the write's fields and photos, and adds the write to the log. */
export function mergeFields(
  order: WorkOrder,
  write: WorkOrderWrite,
  version: Omit<AppliedWrite, 'fields'>,
): WorkOrder {
  const entry: AppliedWrite = { ...version, fields: [] };
  const writes = sortWrites([...order.writes, entry]);
  const overriddenFields = new Set(
    writes.slice(writes.indexOf(entry) + 1).flatMap((laterWrite) => laterWrite.fields),
  );
  const isFirstWrite = order.writes.length === 0;
  entry.fields =
    isFirstWrite && entry.isCreation
      ? [...EDITABLE_WORK_ORDER_FIELDS]
      : getWrittenFields(order, write, overriddenFields);
  const loggedFields = LOGGED_VALUE_FIELDS.filter(
    (field) => isFirstWrite || entry.isCreation || entry.fields.includes(field),
  );
  Object.assign(entry, pick(write.body, loggedFields));

  const winningFields = entry.fields.filter((field) => !overriddenFields.has(field));
  return {
    ...order,
    ...pick(write.body, winningFields),
    photoIds: writes.flatMap((loggedWrite) => loggedWrite.photoIds),
    updatedAt: entry.at > order.updatedAt ? entry.at : order.updatedAt,
    writes,
  };
}
