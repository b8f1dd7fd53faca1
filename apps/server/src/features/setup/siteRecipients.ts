import {
  listRecipientSettings,
  sortByName,
  type RecipientChoice,
  type SiteBody,
} from '@tallywalk/core';
import { and, arrayOverlaps, eq } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { DatabaseContext } from '../../context';
import { recordChanges, type Change } from '../../db/changeLog';
import { matchKey } from '../../db/conditions';
import type { Queryable, Transaction } from '../../db/database';
import { recipientChoices, sites } from '../../db/schema';
import { convertToAsciiAddress, listAddressEncodings } from '../../emailAddresses';
import { applyRecipientChange } from '../email/scoreDeliveries';
import { resolveRecipientSettings } from './recipientChoices';
import { runSetupTransaction } from './setupQueries';

interface Recipient {
  orgId: string;
  email: string | null;
}

type SiteRow = typeof sites.$inferSelect;

/** Returns each site that lists an address, in name order, with the address's setting there. */
export async function listSubscriptions(db: Queryable, { orgId, email }: Recipient) {
  if (email === null) return [];
  const addresses = listAddressEncodings(email);
  const rows = await db
    .select()
    .from(sites)
    .where(and(eq(sites.orgId, orgId), arrayOverlaps(sites.recipientEmails, addresses)));
  return sortByName(rows).flatMap((site) => {
    const setting = listRecipientSettings(site).find((entry) => addresses.includes(entry.email));
    return setting ? { site, setting } : [];
  });
}

export async function listRecipientSites(db: Queryable, recipient: Recipient) {
  return (await listSubscriptions(db, recipient)).map(({ site: { id, name } }) => ({ id, name }));
}

async function updateRecipientSites(
  transaction: Transaction,
  clock: Clock,
  recipient: Recipient,
  getWrite: (
    site: SiteRow,
    email: string,
  ) => Partial<Pick<SiteBody, 'recipientEmails' | 'recipientSettings'>>,
): Promise<Change[]> {
  const changes: Change[][] = [];
  for (const { site: stored, setting } of await listSubscriptions(transaction, recipient)) {
    const write = { ...stored, ...getWrite(stored, setting.email) };
    const { orgId, id, recipientEmails } = write;
    const recipientSettings = await resolveRecipientSettings(
      transaction,
      write,
      stored.recipientSettings,
    );
    await transaction
      .update(sites)
      .set({ recipientEmails, recipientSettings })
      .where(matchKey(sites, orgId, id));
    changes.push(
      [{ entity: 'site', entityId: id }],
      await applyRecipientChange(transaction, clock, { ...write, recipientSettings }, stored),
    );
  }
  return changes.flat();
}

/** Takes an address off every site. Call it within `runSetupTransaction`, and record its changes. */
export function removeSiteRecipient(
  transaction: Transaction,
  clock: Clock,
  recipient: Recipient,
): Promise<Change[]> {
  return updateRecipientSites(transaction, clock, recipient, (site, email) => ({
    recipientEmails: site.recipientEmails.filter((address) => address !== email),
  }));
}

/** Stores the fields that a recipient has chosen, and applies them at every site that lists them. */
export function saveRecipientChoice(
  { db, clock }: DatabaseContext,
  recipient: Recipient & { email: string },
  choice: Partial<RecipientChoice>,
): Promise<void> {
  const { orgId } = recipient;
  return runSetupTransaction(db, orgId, async (transaction) => {
    await transaction
      .insert(recipientChoices)
      .values({ orgId, email: convertToAsciiAddress(recipient.email), ...choice })
      .onConflictDoUpdate({
        target: [recipientChoices.orgId, recipientChoices.email],
        set: choice,
      });
    // The last entry of an address applies, and keeps the stored value of each field that it omits.
    const changes = await updateRecipientSites(transaction, clock, recipient, (site, email) => ({
      recipientSettings: [...site.recipientSettings, { email, ...choice }],
    }));
    await recordChanges(transaction, orgId, changes);
  });
}
