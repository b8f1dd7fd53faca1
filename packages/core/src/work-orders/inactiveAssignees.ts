import { isActiveStaff, type User } from '../accounts';
import { isActiveStatus } from './permissions';
import type { WorkOrder } from './workOrderSchemas';

type Assignment = Pick<WorkOrder, 'status' | 'assigneeId'>;

/** Whether `order` is active and its assignee is not active staff. A user missing from `userById` is new. */
export function needsReassignment(
  order: Assignment,
  userById: ReadonlyMap<string, Pick<User, 'active' | 'role'>>,
): boolean {
  const assignee = userById.get(order.assigneeId);
  return !!assignee && isActiveStatus(order.status) && !isActiveStaff(assignee);
}

/** Whether a write gave the assignee work: it created, reassigned or reopened the order. */
export function isNewAssignment(previous: Assignment | null, order: Assignment): boolean {
  const wasAssigned = previous?.assigneeId === order.assigneeId && isActiveStatus(previous.status);
  return isActiveStatus(order.status) && !wasAssigned;
}
