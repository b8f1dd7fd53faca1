import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Change } from '../../db/changeLog';
import type { Transaction } from '../../db/database';
import { emailDeliveries, type users } from '../../db/schema';
import { getStatusChanges, skipDeliveries } from './outbox';

/** Skips the failed deliveries that `user` can no longer be sent. Returns the changes to record. */
export async function skipObsoleteFailures(
  transaction: Transaction,
  user: typeof users.$inferSelect,
): Promise<Change[]> {
  const { orgId, userId, status, kind, recipientEmail } = emailDeliveries;
  const condition = and(eq(orgId, user.orgId), eq(userId, user.id), eq(status, 'failed'));
  const formerAddressCondition = and(
    condition,
    inArray(kind, ['invitation', 'password_reset']),
    ne(recipientEmail, user.email ?? ''),
  );
  const skipped = await (user.deactivatedAt
    ? skipDeliveries(transaction, condition, 'user_deactivated')
    : skipDeliveries(transaction, formerAddressCondition, 'address_changed'));
  return skipped.flatMap(getStatusChanges);
}
