import type { User } from '../accounts';
import type { WorkOrderFormatters } from './labels';
import { isActiveStatus } from './permissions';
import type { WorkOrder } from './workOrderSchemas';

type Assignment = Pick<WorkOrder, 'status' | 'assigneeId' | 'seenAt' | 'failedAssignmentEmail'>;
type Assignee = Pick<User, 'hasEmail' | 'active'>;
type FailureState = 'retrying' | 'failed' | 'noAddress';

function getFailureState(order: Assignment, assignee?: Assignee): FailureState | null {
  if (assignee?.hasEmail === false) {
    return assignee.active && order.status === 'open' && !order.seenAt ? 'noAddress' : null;
  }
  const failure = order.failedAssignmentEmail;
  // A phone can hold a reassignment that the server has not seen yet.
  if (failure?.userId !== order.assigneeId || !isActiveStatus(order.status)) return null;
  return failure.willRetry ? 'retrying' : 'failed';
}

/** Returns `null` unless the order still needs work and no e-mail has told its current assignee. */
export function describeAssignmentEmailFailure(
  order: Assignment,
  { t, getUserName }: Omit<WorkOrderFormatters, 'formatTime'>,
  assignee?: Assignee,
): { title: string; message: string; state: FailureState } | null {
  const state = getFailureState(order, assignee);
  return (
    state && {
      title: t(`common.workOrders.emailStates.${state}`, { names: getUserName(order.assigneeId) }),
      message: t(`common.workOrders.assignmentEmail.${state}`),
      state,
    }
  );
}
