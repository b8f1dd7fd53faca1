import type { EmailSkipReason, User } from '@tallywalk/core';
import type { Queryable } from '../../db/database';
import type { EmailDeliveryRow } from '../../db/schema';
import { convertToUser, getUserRow, type UserRow } from './userQueries';

/** Returns the user to whom a message goes, or why they are no longer to get it. */
export async function findUserRecipient(
  db: Queryable,
  { orgId, userId }: EmailDeliveryRow,
): Promise<UserRow | EmailSkipReason> {
  if (userId === null) return 'obsolete';
  const user = await getUserRow(db, { orgId, id: userId });
  return user.deactivatedAt === null ? user : 'user_deactivated';
}

export async function findAdminRecipient(
  db: Queryable,
  delivery: EmailDeliveryRow,
): Promise<User | EmailSkipReason> {
  const user = await findUserRecipient(db, delivery);
  if (typeof user === 'string') return user;
  return user.role === 'admin' ? convertToUser(user) : 'obsolete';
}
