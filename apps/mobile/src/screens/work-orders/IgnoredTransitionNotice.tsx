import { describeIgnoredTransition, findIgnoredTransition, type WorkOrder } from '@tallywalk/core';
import { Notice } from '../../components';
import { CONFLICT_STRINGS } from '../../constants/strings/writeConflicts';
import { useSetup } from '../../hooks';

export function IgnoredTransitionNotice({ workOrder }: { workOrder: WorkOrder }) {
  const userId = useSetup((state) => state.currentUser.id);
  const event = findIgnoredTransition(workOrder, userId);
  if (!event) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={CONFLICT_STRINGS.lastChange}
      message={describeIgnoredTransition(event)}
    />
  );
}
