import type { EmailSkipReason, RecipientSetting } from '@tallywalk/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { emailDeliveries, type summaryEntries } from '../../db/schema';

const NO_SCORES = { deliveryMode: 'none' } as const;

/**
 * Selects why the address of a row gets nothing about its inspection: it has left the site's list,
 * or its setting there contains `excludedSetting`. Otherwise the value is `null`.
 */
export function selectSkipReason(
  { orgId, inspectionId, recipientEmail }: typeof emailDeliveries | typeof summaryEntries,
  excludedSetting: Partial<RecipientSetting> = NO_SCORES,
): SQL<EmailSkipReason | null> {
  const entry = sql`jsonb_build_object('email', ${recipientEmail}) || ${JSON.stringify(excludedSetting)}::jsonb`;
  return sql`(
    select case
      when ${recipientEmail} <> all (sites.recipient_emails) then 'recipient_removed'
      when sites.recipient_settings @> jsonb_build_array(${entry}) then 'unsubscribed'
    end
    from inspections
    join sites on sites.org_id = inspections.org_id and sites.id = inspections.site_id
    where inspections.org_id = ${orgId} and inspections.id = ${inspectionId})`;
}

export async function findSkipReason(
  db: Queryable,
  deliveryId: string,
  excludedSetting?: Partial<RecipientSetting>,
): Promise<EmailSkipReason | null> {
  const { rows } = await db.execute<{ reason: EmailSkipReason | null }>(sql`
    select ${selectSkipReason(emailDeliveries, excludedSetting)} as reason
    from email_deliveries where id = ${deliveryId}`);
  return rows[0]?.reason ?? null;
}
