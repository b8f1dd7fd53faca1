import { isActiveStatus } from './permissions';
import type { WorkOrder } from './workOrderSchemas';

/** Returns `null` unless the order still needs work and its current assignee's e-mail has failed. */
export function describeAssignmentEmailFailure(
  order: Pick<WorkOrder, 'status' | 'assigneeId' | 'failedAssignmentEmail'>,
  getUserName: (userId: string) => string,
): { title: string; message: string; willRetry: boolean } | null {
  const failure = order.failedAssignmentEmail;
  // A phone can hold a reassignment that the server has not seen yet.
  if (failure?.userId !== order.assigneeId || !isActiveStatus(order.status)) return null;
  const { userId, willRetry } = failure;
  return {
    title: `${willRetry ? 'Will retry the e-mail to' : 'Could not e-mail'} ${getUserName(userId)}`,
    message: willRetry
      ? 'They may not know about this work order yet.'
      : 'They may not know about this work order. Tell them another way.',
    willRetry,
  };
}
