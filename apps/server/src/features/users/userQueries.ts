import { ApiError, isStaff, isUsername, projectUser, type User } from '@tallywalk/core';
import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import { matchKey } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { users } from '../../db/schema';
import { matchEmailAddress } from '../../emailAddresses';
import { createUnknownReferenceError } from '../../fieldIssues';

export type UserRow = typeof users.$inferSelect;
export type UserKey = Pick<UserRow, 'orgId' | 'id'>;

export const ACTIVE_ADMIN_CONDITION = and(eq(users.role, 'admin'), isNull(users.deactivatedAt));
/** Matches the users who can no longer do a work order. */
export const INACTIVE_STAFF_CONDITION = sql<boolean>`(${users.deactivatedAt} is not null or ${users.role} = 'client')`;

export function convertToUser(row: UserRow): User {
  const { id, orgId, name, email, role, hasAllSites, siteIds, locale, removed, deactivatedAt } =
    row;
  return {
    id,
    orgId: removed ? null : orgId,
    name,
    email: email ?? '',
    hasEmail: email !== null,
    username: row.username,
    role,
    ...(!isStaff(role) && row.staffRoleEndedAt !== null && { wasStaff: true }),
    hasAllSites,
    siteIds,
    active: deactivatedAt === null,
    locale,
  };
}

export function matchUser({ orgId, id }: UserKey) {
  return matchKey(users, orgId, id);
}

/** `signInName` is a normalised e-mail address or username. */
export function matchSignInName(signInName: string) {
  return isUsername(signInName)
    ? eq(users.username, signInName)
    : matchEmailAddress(users.email, signInName);
}

export async function listUsers(
  db: Queryable,
  scope: AccessScope,
  ids?: string[],
): Promise<User[]> {
  const rows = await db
    .select()
    .from(users)
    .where(matchRecords(users, scope, ids));
  return rows.map((row) => projectUser(scope, convertToUser(row)));
}

export async function listActiveAdmins(db: Queryable, orgId: string): Promise<User[]> {
  const rows = await db
    .select()
    .from(users)
    .where(and(eq(users.orgId, orgId), ACTIVE_ADMIN_CONDITION));
  return rows.map(convertToUser);
}

export async function getUserRow(db: Queryable, key: UserKey): Promise<UserRow> {
  const [row] = await db.select().from(users).where(matchUser(key));
  if (!row) throw new ApiError('not_found', `No user has the id ${key.id}`);
  return row;
}

/** `path` is the field of the request that holds the user's id. */
export async function assertActiveStaff(db: Queryable, key: UserKey, path: string): Promise<void> {
  if ((await db.$count(users, and(matchUser(key), not(INACTIVE_STAFF_CONDITION)))) > 0) return;
  throw createUnknownReferenceError(path, 'an active staff user', [key.id]);
}
