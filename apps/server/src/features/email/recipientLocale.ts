import type { Locale } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users, type EmailDeliveryRow } from '../../db/schema';

/** Returns the locale that a site's recipient has chosen as a user of the organisation, if any. */
export async function findRecipientLocale(
  db: Queryable,
  { orgId, recipientEmail }: Pick<EmailDeliveryRow, 'orgId' | 'recipientEmail'>,
): Promise<Locale | null> {
  const [user] = await db
    .select({ locale: users.locale })
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.email, recipientEmail)));
  return user?.locale ?? null;
}
