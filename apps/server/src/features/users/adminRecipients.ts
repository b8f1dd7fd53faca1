import type { EmailSkipReason, User } from '@tallywalk/core';
import type { Queryable } from '../../db/database';
import type { EmailDeliveryRow } from '../../db/schema';
import { convertToUser, getUserRow } from './userQueries';

/** Returns the recipient of a message for admins, or why they are no longer to get it. */
export async function findAdminRecipient(
  db: Queryable,
  { orgId, userId }: EmailDeliveryRow,
): Promise<User | EmailSkipReason> {
  if (userId === null) return 'obsolete';
  const user = await getUserRow(db, { orgId, id: userId });
  if (user.deactivatedAt !== null) return 'user_deactivated';
  return user.role === 'admin' ? convertToUser(user) : 'obsolete';
}
