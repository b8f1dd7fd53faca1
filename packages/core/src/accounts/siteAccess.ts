import type { User, UserBody } from './userSchemas';

export type SiteAccess = Pick<User, 'hasAllSites' | 'siteIds'>;

/** The role decides what a user may do, and the sites decide where. */
export type UserAccess = Pick<User, 'id' | 'role'> & SiteAccess;

export function hasSite(user: SiteAccess, siteId: string): boolean {
  return user.hasAllSites || user.siteIds.includes(siteId);
}

type AccessBody = Pick<UserBody, 'role' | 'hasAllSites' | 'siteIds'>;
type StoredAccess = Omit<UserAccess, 'id'> | undefined;

function resolveHasAllSites(stored: StoredAccess, body: AccessBody): boolean {
  const { role, hasAllSites, siteIds } = body;
  if (role === 'admin' || role === 'client') return role === 'admin';
  const becomesAssignee = role === 'assignee' && stored?.role !== role;
  return hasAllSites ?? (!siteIds && !becomesAssignee && (stored?.hasAllSites ?? true));
}

/** Returns a user's sites after an admin's write. An omitted field never widens `stored`. */
export function resolveSiteAccess(stored: StoredAccess, body: AccessBody): SiteAccess {
  const hasAllSites = resolveHasAllSites(stored, body);
  const { siteIds = stored?.siteIds } = body;
  return { hasAllSites, siteIds: hasAllSites ? [] : (siteIds ?? []) };
}
