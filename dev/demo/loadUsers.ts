import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../apps/server/src/context';
import { saveUser } from '../../apps/server/src/features/accounts/userWrites';
import type { AuthenticatedUser } from '../../apps/server/src/features/auth/authenticator';
import { DEMO_PASSWORD, DEMO_USERS, type DemoUser, type UserKey } from './users';

type StoredUsers = Record<UserKey, AuthenticatedUser>;

const USER_ENTRIES = Object.entries(DEMO_USERS) as [UserKey, DemoUser][];

/** Stores the users without their `siteNames`, because a site's escalation rule needs them first. */
export async function loadUsers(
  context: AppContext,
  admin: AuthenticatedUser,
): Promise<StoredUsers> {
  const { orgId } = admin;
  const users = {} as StoredUsers;
  for (const [userKey, { siteNames, ...profile }] of USER_ENTRIES) {
    const id = userKey === 'admin' ? admin.id : randomUUID();
    const body = { ...profile, active: true, hasAllSites: !siteNames, password: DEMO_PASSWORD };
    users[userKey] = { ...(await saveUser(context, { orgId, id }, body)), orgId };
  }
  return users;
}

/** Updates `users` in place. */
export async function assignSites(
  context: AppContext,
  users: StoredUsers,
  locations: { siteId: string; site: { name: string } }[],
): Promise<void> {
  const siteIdByName = new Map(locations.map(({ site, siteId }) => [site.name, siteId]));
  for (const [userKey, { name, role, siteNames }] of USER_ENTRIES) {
    if (!siteNames) continue;
    const { orgId, id } = users[userKey];
    const siteIds = siteNames.flatMap((siteName) => siteIdByName.get(siteName) ?? []);
    await saveUser(context, { orgId, id }, { name, role, active: true, siteIds, password: null });
    users[userKey].siteIds = siteIds;
  }
}
