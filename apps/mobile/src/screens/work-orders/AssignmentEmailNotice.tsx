import { describeAssignmentEmailFailure, type WorkOrder } from '@tallywalk/core';
import { Notice } from '../../components';
import { useSetup } from '../../hooks';
import { useWorkOrderFormatters } from './useWorkOrderText';

const TONE_BY_STATE = { noAddress: 'primary', retrying: 'warning', failed: 'error' } as const;

/** Hidden from the assignee, who has evidently found the order. */
export function AssignmentEmailNotice({ workOrder }: { workOrder: WorkOrder }) {
  const isAssignee = useSetup((state) => state.currentUser.id === workOrder.assigneeId);
  const assignee = useSetup((state) => state.userById.get(workOrder.assigneeId));
  const failure = describeAssignmentEmailFailure(workOrder, useWorkOrderFormatters(), assignee);
  if (!failure || isAssignee) return null;
  return (
    <Notice
      tone={TONE_BY_STATE[failure.state]}
      icon="alert-circle-outline"
      title={failure.title}
      message={failure.message}
    />
  );
}
