import { mergeRecipientSettings, type RecipientSetting, type SiteBody } from '@tallywalk/core';
import { and, eq, inArray } from 'drizzle-orm';
import keyBy from 'lodash/keyBy.js';
import type { Queryable } from '../../db/database';
import { recipientChoices } from '../../db/schema';
import { convertToAsciiAddress } from '../../emailAddresses';

/** Returns a function that finds the choice of any of `emails`. */
export async function loadRecipientChoices(
  db: Queryable,
  orgId: string,
  emails: readonly string[],
) {
  const rows = await db
    .select()
    .from(recipientChoices)
    .where(
      and(
        eq(recipientChoices.orgId, orgId),
        inArray(recipientChoices.email, emails.map(convertToAsciiAddress)),
      ),
    );
  const choiceByEmail = keyBy(rows, 'email');
  return (email: string) => choiceByEmail[convertToAsciiAddress(email)];
}

/**
 * Every write to a site's recipients must store this result, from within `runSetupTransaction`, so
 * that none undoes an unsubscribe.
 */
export async function resolveRecipientSettings(
  db: Queryable,
  write: Pick<SiteBody, 'recipientEmails' | 'recipientSettings'> & { orgId: string },
  storedSettings: RecipientSetting[] = [],
): Promise<RecipientSetting[]> {
  const findChoice = await loadRecipientChoices(db, write.orgId, write.recipientEmails);
  return mergeRecipientSettings(storedSettings, write, findChoice);
}
