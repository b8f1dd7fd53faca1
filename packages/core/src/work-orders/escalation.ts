import type { User, UserAccess } from '../accounts';
import { MINUTE_MS } from '../common';
import { addWorkingMs } from '../setup';
import type { WorkOrderFormatters } from './labels';
import { isActiveStatus } from './permissions';
import { getRequestSupervisors, isRequest } from './requests';
import { getWorkingCalendar, type ServiceLevel } from './serviceLevels';
import type { WorkOrder } from './workOrderSchemas';

type EscalationState = Pick<WorkOrder, 'status' | 'priority' | 'dueAt' | 'escalationLevel'>;
type EscalationUser = UserAccess & Pick<User, 'name' | 'active' | 'hasEmail'>;

/** The stored `text` of the note that records a reset, by which the history recognises it. */
export const ESCALATION_RESET_TEXT = 'Escalation was reset because the due time moved';

export interface NextEscalation {
  level: number;
  /** The order escalates at the first run of the job after this time. */
  thresholdMs: number;
  notifyUserIds: string[];
}

/** Returns `null` when the order is not active, or `serviceLevel` has no further level. */
export function getNextEscalation(
  order: EscalationState,
  serviceLevel: ServiceLevel,
): NextEscalation | null {
  const nextLevel = serviceLevel.levels[order.escalationLevel];
  if (!nextLevel || !isActiveStatus(order.status)) return null;
  const delayMs = nextLevel.afterMinutesOverdue * MINUTE_MS;
  const calendar = getWorkingCalendar(order.priority, serviceLevel);
  return {
    level: order.escalationLevel + 1,
    // The delay must be exceeded, so one that ends with a shift lasts until the next shift starts.
    thresholdMs: addWorkingMs(Date.parse(order.dueAt), delayMs + 1, calendar) - 1,
    notifyUserIds: nextLevel.notifyUserIds,
  };
}

const isActiveAdmin = (user: EscalationUser) => user.active && user.role === 'admin';

/** Returns the level's active users, and the active admins too when none of them has e-mail. */
function getLevelUsers<Candidate extends EscalationUser>(
  notifyUserIds: readonly string[],
  users: readonly Candidate[],
): Candidate[] {
  const levelUsers = users.filter((user) => user.active && notifyUserIds.includes(user.id));
  if (levelUsers.some((user) => user.hasEmail)) return levelUsers;
  return [...levelUsers, ...users.filter(isActiveAdmin)];
}

/** Returns `Goes to level 2 (Ana Reis, Tom Hale) after 10:00`, or `null` when no level follows. */
export function describeNextEscalation(
  order: EscalationState,
  serviceLevel: ServiceLevel,
  context: WorkOrderFormatters & { users: readonly EscalationUser[]; nowMs: number },
): string | null {
  const next = getNextEscalation(order, serviceLevel);
  if (!next) return null;
  const { t, getUserName, formatTime, users, nowMs } = context;
  const { level, thresholdMs, notifyUserIds } = next;
  const names = getLevelUsers(notifyUserIds, users)
    .map(({ id }) => getUserName(id))
    .join(', ');
  if (thresholdMs < nowMs) return t('common.workOrders.nextEscalation.imminent', { level, names });
  const time = formatTime(new Date(thresholdMs).toISOString());
  return t('common.workOrders.nextEscalation.scheduled', { level, names, time });
}

/** The admins stand in for a level that can e-mail nobody (`admin`), and for an inactive creator. */
export type EscalationReason =
  'level' | 'admin' | 'assignee' | 'creator' | 'inactive_creator' | 'request';

/** Returns the active users to tell about one level, each once, with the reason. */
export function getEscalationReasons(
  order: Pick<WorkOrder, 'assigneeId' | 'createdById' | 'siteId'>,
  notifyUserIds: readonly string[],
  users: readonly EscalationUser[],
): Map<string, EscalationReason> {
  const reasonByUserId = new Map<string, EscalationReason>(
    getLevelUsers(notifyUserIds, users).map(({ id }) => [
      id,
      notifyUserIds.includes(id) ? 'level' : 'admin',
    ]),
  );
  const isActive = (userId: string) => users.some((user) => user.active && user.id === userId);
  if (isActive(order.assigneeId)) reasonByUserId.set(order.assigneeId, 'assignee');
  const addReason = (userId: string, reason: EscalationReason) =>
    reasonByUserId.set(userId, reasonByUserId.get(userId) ?? reason);
  if (isRequest(order)) {
    for (const { id } of getRequestSupervisors(order, users)) addReason(id, 'request');
  } else if (isActive(order.createdById)) addReason(order.createdById, 'creator');
  else for (const { id } of users.filter(isActiveAdmin)) addReason(id, 'inactive_creator');
  return reasonByUserId;
}
