import { ApiError, type User } from '@tallywalk/core';
import { and, eq, isNull } from 'drizzle-orm';
import { matchRecords } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { users } from '../../db/schema';

export type UserRow = typeof users.$inferSelect;
export type UserKey = Pick<UserRow, 'orgId' | 'id'>;

export const ACTIVE_ADMIN_CONDITION = and(eq(users.role, 'admin'), isNull(users.deactivatedAt));

export function convertToUser(row: UserRow): User {
  const { id, orgId, name, email, role, hasAllSites, siteIds, locale, removed, deactivatedAt } =
    row;
  return {
    id,
    orgId: removed ? null : orgId,
    name,
    email: email ?? '',
    role,
    hasAllSites,
    siteIds,
    active: deactivatedAt === null,
    locale,
  };
}

export function matchUser({ orgId, id }: UserKey) {
  return and(eq(users.orgId, orgId), eq(users.id, id));
}

export async function listUsers(db: Queryable, orgId: string, ids?: string[]): Promise<User[]> {
  const rows = await db
    .select()
    .from(users)
    .where(matchRecords(users, orgId, ids));
  return rows.map(convertToUser);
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
