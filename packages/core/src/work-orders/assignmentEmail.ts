import type { WorkOrderFormatters } from './labels';
import { isActiveStatus } from './permissions';
import type { WorkOrder } from './workOrderSchemas';

/** Returns `null` unless the order still needs work and its current assignee's e-mail has failed. */
export function describeAssignmentEmailFailure(
  order: Pick<WorkOrder, 'status' | 'assigneeId' | 'failedAssignmentEmail'>,
  { t, getUserName }: Omit<WorkOrderFormatters, 'formatTime'>,
): { title: string; message: string; willRetry: boolean } | null {
  const failure = order.failedAssignmentEmail;
  // A phone can hold a reassignment that the server has not seen yet.
  if (failure?.userId !== order.assigneeId || !isActiveStatus(order.status)) return null;
  const { userId, willRetry } = failure;
  const state = willRetry ? 'retrying' : 'failed';
  return {
    title: t(`common.workOrders.emailStates.${state}`, { names: getUserName(userId) }),
    message: t(`common.workOrders.assignmentEmail.${state}`),
    willRetry,
  };
}
