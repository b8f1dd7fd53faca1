import type { LabelledUser } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { users } from './schema';

/**
 * For a query that joins `users`: the organisation's users who have that row's name, itself
 * included. E-mail addresses are omitted, because people outside the organisation read the labels.
 */
export const SAME_NAME_USERS = sql<LabelledUser[]>`(
  select json_agg(json_build_object('id', other.id, 'name', other.name, 'role', other.role))
  from ${users} other
  where other.org_id = ${users.orgId} and upper(other.name) = upper(${users.name})
)`;
