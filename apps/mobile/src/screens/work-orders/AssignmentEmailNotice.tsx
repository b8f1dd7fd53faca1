import { describeAssignmentEmailFailure, type WorkOrder } from '@tallywalk/core';
import { Notice } from '../../components';
import { useSetup } from '../../hooks';
import { useWorkOrderFormatters } from './useWorkOrderText';

/** Hidden from the assignee, who has evidently found the order. */
export function AssignmentEmailNotice({ workOrder }: { workOrder: WorkOrder }) {
  const isAssignee = useSetup((state) => state.currentUser.id === workOrder.assigneeId);
  const failure = describeAssignmentEmailFailure(workOrder, useWorkOrderFormatters());
  if (!failure || isAssignee) return null;
  return (
    <Notice
      tone={failure.willRetry ? 'warning' : 'error'}
      icon="alert-circle-outline"
      title={failure.title}
      message={failure.message}
    />
  );
}
