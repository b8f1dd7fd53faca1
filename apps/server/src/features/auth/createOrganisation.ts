import { randomUUID } from 'node:crypto';
import { ApiError, DEFAULT_LOCALE, type Locale, type Organisation } from '@tallywalk/core';
import type { Queryable } from '../../db/database';
import { changeCounters, organisations, users } from '../../db/schema';
import type { AuthenticatedUser } from './authenticator';
import { hashPassword } from './passwords';

export interface NewOrganisation {
  name: string;
  timeZone: string;
  locale?: Locale;
  adminName: string;
  /** Lower case. */
  adminEmail: string;
  /** With `null`, the admin cannot sign in until they use a set-password link. */
  adminPassword: string | null;
}

/** Creates an organisation with its first admin, from validated input. */
export async function createOrganisation(
  db: Queryable,
  {
    name,
    timeZone,
    locale = DEFAULT_LOCALE,
    adminName,
    adminEmail,
    adminPassword,
  }: NewOrganisation,
): Promise<{ organisation: Organisation; admin: AuthenticatedUser }> {
  const organisation = { id: randomUUID(), name, timeZone, locale, defaultEscalationRuleId: null };
  const admin = {
    id: randomUUID(),
    orgId: organisation.id,
    name: adminName,
    email: adminEmail,
    role: 'admin' as const,
    hasAllSites: true,
    siteIds: [],
  };
  const passwordHash = adminPassword === null ? null : await hashPassword(adminPassword);

  await db.transaction(async (transaction) => {
    await transaction.insert(organisations).values(organisation);
    await transaction.insert(changeCounters).values({ orgId: organisation.id });
    const { rowCount } = await transaction
      .insert(users)
      .values({ ...admin, passwordHash })
      .onConflictDoNothing();
    if (rowCount === 0) throw new ApiError('conflict', `${adminEmail} already has an account`);
  });
  return {
    organisation,
    admin: { ...admin, hasEmail: true, username: null, active: true, locale: null },
  };
}
