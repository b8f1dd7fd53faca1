import { ApiError, type Invitation } from '@tallywalk/core';
import { and, desc, eq, exists, gt, isNull, sql } from 'drizzle-orm';
import { getTimestamp, type Clock } from '../../clock';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { emailDeliveries, passwordTokens, users } from '../../db/schema';
import { queueEmails } from '../email/outbox';
import type { PasswordLinkKind } from './passwordTokens';
import { getUserRow, type UserKey } from '../users/userQueries';

/** The link is created when the message is sent, so that the outbox holds no token. */
export async function enqueueAccountEmail(
  db: Queryable,
  clock: Clock,
  { orgId, id, email }: UserKey & { email: string | null },
  kind: PasswordLinkKind,
): Promise<void> {
  if (email === null) return;
  await queueEmails(db, clock, [{ orgId, kind, userId: id, recipientEmail: email }]);
}

export async function resendInvitation({ db, clock }: AppContext, key: UserKey): Promise<void> {
  const user = await getUserRow(db, key);
  if (user.passwordHash !== null || user.deactivatedAt !== null) {
    throw new ApiError('conflict', `User ${key.id} already has a password or is deactivated`);
  }
  await enqueueAccountEmail(db, clock, user, 'invitation');
}

export function listInvitations({ db, clock }: AppContext, orgId: string): Promise<Invitation[]> {
  const validTokens = db
    .select({ userId: passwordTokens.userId })
    .from(passwordTokens)
    .where(
      and(
        eq(passwordTokens.orgId, orgId),
        eq(passwordTokens.userId, users.id),
        gt(passwordTokens.expiresAt, getTimestamp(clock)),
      ),
    );
  const status = sql<Invitation['status']>`case
    when ${emailDeliveries.errorCode} is not null and ${emailDeliveries.status} <> 'skipped' then 'failed'
    when ${emailDeliveries.status} = 'pending' then 'pending'
    when ${exists(validTokens)} then 'sent'
    else 'expired' end`;
  const willRetry = sql<boolean>`
    ${emailDeliveries.errorCode} is not null and ${emailDeliveries.status} = 'pending'`;
  return db
    .selectDistinctOn([users.id], { userId: users.id, status, willRetry })
    .from(users)
    .leftJoin(
      emailDeliveries,
      and(
        eq(emailDeliveries.orgId, orgId),
        eq(emailDeliveries.userId, users.id),
        eq(emailDeliveries.kind, 'invitation'),
        eq(emailDeliveries.recipientEmail, users.email),
      ),
    )
    .where(and(eq(users.orgId, orgId), isNull(users.passwordHash), isNull(users.deactivatedAt)))
    .orderBy(users.id, desc(emailDeliveries.createdAt));
}
