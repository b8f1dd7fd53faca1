import { mergeRecipientSettings, type RecipientSetting, type SiteBody } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import keyBy from 'lodash/keyBy.js';
import type { Queryable } from '../../db/database';
import { recipientChoices } from '../../db/schema';
import { convertToAsciiAddress } from '../../emailAddresses';

/**
 * Returns a function that finds the choice of any of `emails`. Every write to a site's recipients
 * must apply these within `runSetupTransaction`, so that none undoes an unsubscribe.
 */
export async function loadRecipientChoices(
  db: Queryable,
  orgId: string,
  emails: readonly string[],
) {
  const addresses = sql.param([...new Set(emails)].map(convertToAsciiAddress));
  const rows = await db
    .select()
    .from(recipientChoices)
    .where(
      and(
        eq(recipientChoices.orgId, orgId),
        sql`${recipientChoices.email} = any(${addresses}::text[])`,
      ),
    );
  const choiceByEmail = keyBy(rows, 'email');
  return (email: string) => choiceByEmail[convertToAsciiAddress(email)];
}

export async function resolveRecipientSettings(
  db: Queryable,
  write: Pick<SiteBody, 'recipientEmails' | 'recipientSettings'> & { orgId: string },
  storedSettings: RecipientSetting[] = [],
): Promise<RecipientSetting[]> {
  const findChoice = await loadRecipientChoices(db, write.orgId, write.recipientEmails);
  return mergeRecipientSettings(storedSettings, write, findChoice);
}
