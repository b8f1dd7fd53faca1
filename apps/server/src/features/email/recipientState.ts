import type { EmailSkipReason, RecipientSetting } from '@tallywalk/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { cacheStatement, prepareStatement } from '../../db/preparedStatement';
import { emailDeliveries, type summaryEntries } from '../../db/schema';

const NO_SCORES = { deliveryMode: 'none' } as const;

/**
 * Selects why the address of a row gets nothing about its inspection: it has left the site's list,
 * or its setting there contains `excludedSettingJson`. Otherwise the value is `null`.
 */
export function selectSkipReason(
  { orgId, inspectionId, recipientEmail }: typeof emailDeliveries | typeof summaryEntries,
  excludedSettingJson: string | Placeholder = JSON.stringify(NO_SCORES),
): SQL<EmailSkipReason | null> {
  const entry = sql`jsonb_build_object('email', ${recipientEmail}) || ${excludedSettingJson}::jsonb`;
  return sql`(
    select case
      when ${recipientEmail} <> all (sites.recipient_emails) then 'recipient_removed'
      when sites.recipient_settings @> jsonb_build_array(${entry}) then 'unsubscribed'
    end
    from inspections
    join sites on sites.org_id = inspections.org_id and sites.id = inspections.site_id
    where inspections.org_id = ${orgId} and inspections.id = ${inspectionId})`;
}

const getSkipReasonStatement = cacheStatement((db: Database) =>
  prepareStatement<{ deliveryId: string; settingJson: string }, { reason: EmailSkipReason | null }>(
    db,
    'select_skip_reason',
    sql`select ${selectSkipReason(emailDeliveries, sql.placeholder('settingJson'))} as reason
      from email_deliveries where id = ${sql.placeholder('deliveryId')}`,
  ),
);

export async function findSkipReason(
  db: Database,
  deliveryId: string,
  excludedSetting: Partial<RecipientSetting> = NO_SCORES,
): Promise<EmailSkipReason | null> {
  const settingJson = JSON.stringify(excludedSetting);
  const [row] = await getSkipReasonStatement(db)({ deliveryId, settingJson });
  return row?.reason ?? null;
}
