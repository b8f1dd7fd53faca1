import { hash } from 'node:crypto';
import type { UserAccess } from '@tallywalk/core';
import type { ReaderPreferences } from '../i18n';

/** The reader of a query. A request's scope is `request.user`, which the authenticator makes. */
export interface AccessScope extends UserAccess {
  orgId: string;
  /** For the text that the server words in a reply. Without it, that text is English. */
  languagePreferences?: ReaderPreferences;
}

/** Neither a user's id nor `REQUEST_AUTHOR_ID`, so it is a party to no record. */
const SYSTEM_USER_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** Reads every record in full. For jobs and integrity checks: never send its results to a user. */
export function createOrganisationScope(orgId: string): AccessScope {
  return { orgId, id: SYSTEM_USER_ID, role: 'admin', hasAllSites: true, siteIds: [] };
}

/** Like `createOrganisationScope`, for choosing among users: it has no active client. */
export function createStaffScope(orgId: string): AccessScope {
  return { ...createOrganisationScope(orgId), role: 'supervisor' };
}

/** Reads as a client does. The caller selects the records, by a delivery or a link's token. */
export function createRecipientScope(orgId: string): AccessScope {
  return { ...createOrganisationScope(orgId), role: 'client' };
}

/** Returns a short digest that changes whenever the role or the sites of `scope` do. */
export function getAccessKey({ role, hasAllSites, siteIds }: AccessScope): string {
  return hash('sha256', [role, hasAllSites, ...[...siteIds].sort()].join()).slice(0, 16);
}
