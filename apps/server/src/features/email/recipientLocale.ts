import type { Locale } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { convertToAsciiAddress } from '../../emailAddresses';

export interface Recipient {
  orgId: string;
  recipientEmail: string;
}

/**
 * Returns an address's locale at the site of `inspectionId`, or at any site where that is omitted.
 * Failing that, it is the owner's choice as a recipient, then as a user of the organisation.
 */
export async function findRecipientLocale(
  db: Queryable,
  { orgId, recipientEmail, inspectionId }: Recipient & { inspectionId?: string | null },
): Promise<Locale | null> {
  const siteCondition = inspectionId
    ? sql`id = (select site_id from inspections where org_id = ${orgId} and id = ${inspectionId})`
    : sql`${recipientEmail} = any(recipient_emails)`;
  const { rows } = await db.execute<{ locale: Locale | null }>(sql`
    select coalesce(
      (select locale from sites, jsonb_to_recordset(recipient_settings) as setting (email text, locale text)
        where org_id = ${orgId} and ${siteCondition} and email = ${recipientEmail} and locale is not null
        order by name limit 1),
      (select locale from recipient_choices
        where org_id = ${orgId} and email = ${convertToAsciiAddress(recipientEmail)}),
      (select locale from users where org_id = ${orgId} and email = ${recipientEmail})
    ) as locale`);
  return rows[0]?.locale ?? null;
}
