import { hasPermission, hasSite, isStaff, type UserAccess } from '../accounts';
import type { WorkOrder, WorkOrderStatus } from './workOrderSchemas';

type PartyField = 'assigneeId' | 'createdById';
type WorkOrderParties = Pick<WorkOrder, PartyField | 'siteId' | 'escalatedToIds'>;
type DisplayedOrder = WorkOrderParties &
  Pick<WorkOrder, 'status'> &
  Partial<Pick<WorkOrder, 'writes'>>;

export type WorkOrderTransition = 'start' | 'complete' | 'close' | 'reopen' | 'cancel';
export type WorkOrderAction = WorkOrderTransition | 'edit' | 'note';

export const WORK_ORDER_TRANSITIONS: Record<
  WorkOrderTransition,
  { fromStatuses: WorkOrderStatus[]; toStatus: WorkOrderStatus }
> = {
  start: { fromStatuses: ['open'], toStatus: 'in_progress' },
  complete: { fromStatuses: ['in_progress'], toStatus: 'completed' },
  close: { fromStatuses: ['completed'], toStatus: 'closed' },
  reopen: { fromStatuses: ['completed'], toStatus: 'in_progress' },
  cancel: { fromStatuses: ['open', 'in_progress'], toStatus: 'cancelled' },
};

const TRANSITION_NAMES = Object.keys(WORK_ORDER_TRANSITIONS) as WorkOrderTransition[];

/** Who may take each action, besides the site's supervisors and the admins. */
const PARTIES_BY_ACTION: Record<WorkOrderAction, PartyField[]> = {
  start: ['assigneeId'],
  complete: ['assigneeId'],
  close: ['createdById'],
  reopen: [],
  cancel: ['createdById'],
  edit: ['createdById'],
  note: ['assigneeId', 'createdById'],
};

/** An active order still needs work, so it can be overdue and can escalate. */
export function isActiveStatus(status: WorkOrderStatus): status is 'open' | 'in_progress' {
  return status === 'open' || status === 'in_progress';
}

export function isFinalStatus(status: WorkOrderStatus | null): boolean {
  return status === 'closed' || status === 'cancelled';
}

/** Returns `undefined` when no legal transition joins the two statuses. */
export function findTransition(
  fromStatus: WorkOrderStatus | null,
  toStatus: WorkOrderStatus | null,
): WorkOrderTransition | undefined {
  return TRANSITION_NAMES.find((name) => {
    const transition = WORK_ORDER_TRANSITIONS[name];
    return (
      transition.toStatus === toStatus &&
      transition.fromStatuses.some((status) => status === fromStatus)
    );
  });
}

/** Checks the user's rights only, not the order's status. */
export function hasWorkOrderRight(
  user: UserAccess,
  order: WorkOrderParties,
  action: WorkOrderAction,
): boolean {
  return (
    (hasPermission(user.role, 'manageAllWorkOrders') && hasSite(user, order.siteId)) ||
    PARTIES_BY_ACTION[action].some((party) => order[party] === user.id) ||
    (action === 'note' && order.escalatedToIds?.includes(user.id) === true)
  );
}

export function canReadWorkOrder(user: UserAccess, order: WorkOrderParties): boolean {
  return isStaff(user.role) && hasWorkOrderRight(user, order, 'note');
}

/**
 * After a restore, the first sender stands in as the creator until the creation arrives again. An
 * action that relies on that would be refused from then on, so none is offered.
 */
function isActionOffered(
  user: UserAccess,
  order: DisplayedOrder,
  action: WorkOrderAction,
): boolean {
  const { writes = [] } = order;
  const isCreatorProvisional = writes.length > 0 && !writes.some((write) => write.isCreation);
  return hasWorkOrderRight(
    user,
    isCreatorProvisional ? { ...order, createdById: '' } : order,
    action,
  );
}

/** Returns the transitions that role and status allow, the main one first. */
export function getWorkOrderTransitions(
  user: UserAccess,
  order: DisplayedOrder,
): WorkOrderTransition[] {
  return TRANSITION_NAMES.filter(
    (name) =>
      WORK_ORDER_TRANSITIONS[name].fromStatuses.includes(order.status) &&
      isActionOffered(user, order, name),
  );
}

/** Editing includes reassigning and moving the due time. */
export function canEditWorkOrder(user: UserAccess, order: DisplayedOrder): boolean {
  return !isFinalStatus(order.status) && isActionOffered(user, order, 'edit');
}
