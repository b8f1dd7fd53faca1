import { hasPermission, hasSite, type UserAccess } from '../accounts';
import type { WorkOrder, WorkOrderBody, WorkOrderEvent } from './workOrderSchemas';

/** Whoever inspects a site can add a finding to an order that came from an item there. */
export function canAddFinding(
  user: UserAccess,
  { siteId, itemId }: Pick<WorkOrder, 'siteId' | 'itemId'>,
): boolean {
  return itemId !== null && hasPermission(user.role, 'runInspections') && hasSite(user, siteId);
}

/** Whether the write only adds findings. Its other fields need not be the order's own. */
export function isFindingWrite({ events, changedFields }: WorkOrderBody): boolean {
  return (
    changedFields?.length === 0 &&
    events.length > 0 &&
    events.every((event) => event.type === 'note' && event.findingInspectionId)
  );
}

/** A fault that was found after the completion was not fixed by it, so that finding has no link. */
export function getLinkedInspectionIds({
  events,
  completedAt,
}: {
  events: readonly Pick<WorkOrderEvent, 'at' | 'findingInspectionId'>[];
  completedAt: string | null;
}): string[] {
  const earlierEvents = events.filter((event) => completedAt === null || event.at <= completedAt);
  return [...new Set(earlierEvents.flatMap((event) => event.findingInspectionId ?? []))];
}
