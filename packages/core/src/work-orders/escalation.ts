import type { User } from '../accounts';
import { MINUTE_MS } from '../common';
import type { EscalationRule } from '../setup';
import { isActiveStatus } from './permissions';
import type { WorkOrder } from './workOrderSchemas';

type EscalationState = Pick<WorkOrder, 'status' | 'dueAt' | 'escalationLevel'>;
type EscalationLevels = Pick<EscalationRule, 'levels'> | null | undefined;
type EscalationUser = Pick<User, 'id' | 'name' | 'role' | 'active'>;

export interface NextEscalation {
  level: number;
  /** The order escalates at the first run of the job after this time. */
  thresholdMs: number;
  notifyUserIds: string[];
}

/** Returns `null` when the order is not active, or `rule` has no further level. */
export function getNextEscalation(
  order: EscalationState,
  rule: EscalationLevels,
): NextEscalation | null {
  const nextLevel = rule?.levels[order.escalationLevel];
  if (!nextLevel || !isActiveStatus(order.status)) return null;
  return {
    level: order.escalationLevel + 1,
    thresholdMs: Date.parse(order.dueAt) + nextLevel.afterMinutesOverdue * MINUTE_MS,
    notifyUserIds: nextLevel.notifyUserIds,
  };
}

const isActiveAdmin = (user: EscalationUser) => user.active && user.role === 'admin';

/** Returns the level's active users, or the active admins when it has none. */
function getLevelUsers<Candidate extends EscalationUser>(
  notifyUserIds: readonly string[],
  users: readonly Candidate[],
): Candidate[] {
  const levelUsers = users.filter((user) => user.active && notifyUserIds.includes(user.id));
  return levelUsers.length > 0 ? levelUsers : users.filter(isActiveAdmin);
}

/** Returns `Goes to level 2 (Ana Reis, Tom Hale) after 10:00`, or `null` when no level follows. */
export function describeNextEscalation(
  order: EscalationState,
  rule: EscalationLevels,
  context: {
    users: readonly EscalationUser[];
    nowMs: number;
    getUserName: (userId: string) => string;
    formatTime: (time: string) => string;
  },
): string | null {
  const next = getNextEscalation(order, rule);
  if (!next) return null;
  const names = getLevelUsers(next.notifyUserIds, context.users).map(({ id }) =>
    context.getUserName(id),
  );
  const timeText =
    next.thresholdMs < context.nowMs
      ? 'in the next few minutes'
      : `after ${context.formatTime(new Date(next.thresholdMs).toISOString())}`;
  return `Goes to level ${next.level} (${names.join(', ')}) ${timeText}`;
}

/** The admins stand in for a level with no active user (`admin`), and for an inactive creator. */
export type EscalationReason = 'level' | 'admin' | 'assignee' | 'creator' | 'inactive_creator';

/** Returns the active users to e-mail about one level, each once, with the reason. */
export function getEscalationReasons(
  order: Pick<WorkOrder, 'assigneeId' | 'createdById'>,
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
  if (isActive(order.createdById)) addReason(order.createdById, 'creator');
  else for (const { id } of users.filter(isActiveAdmin)) addReason(id, 'inactive_creator');
  return reasonByUserId;
}
