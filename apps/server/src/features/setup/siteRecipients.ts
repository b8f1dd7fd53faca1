import { sortByName } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Change } from '../../db/changeLog';
import type { Queryable, Transaction } from '../../db/database';
import { sites } from '../../db/schema';
import { applyRecipientChange } from '../email/scoreDeliveries';

interface Recipient {
  orgId: string;
  email: string | null;
}

function matchRecipientSites({ orgId, email }: Recipient) {
  return and(eq(sites.orgId, orgId), sql`${email} = any(${sites.recipientEmails})`);
}

export async function listRecipientSites(db: Queryable, recipient: Recipient) {
  const { id, name } = sites;
  return sortByName(
    await db.select({ id, name }).from(sites).where(matchRecipientSites(recipient)),
  );
}

/** Takes an address off every site. Call it within `runSetupTransaction`, and record its changes. */
export async function removeSiteRecipient(
  transaction: Transaction,
  clock: Clock,
  recipient: Recipient,
): Promise<Change[]> {
  if (recipient.email === null) return [];
  const changedSites = await transaction
    .update(sites)
    .set({ recipientEmails: sql`array_remove(${sites.recipientEmails}, ${recipient.email})` })
    .where(matchRecipientSites(recipient))
    .returning();
  const changes: Change[][] = [];
  for (const site of changedSites) {
    const previousEmails = [...site.recipientEmails, recipient.email];
    const deliveryChanges = await applyRecipientChange(transaction, clock, site, previousEmails);
    changes.push([{ entity: 'site', entityId: site.id }, ...deliveryChanges]);
  }
  return changes.flat();
}
