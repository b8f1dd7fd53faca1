import type { EmailKind, EmailSkipReason } from '@tallywalk/core';
import { and, inArray, sql, type Placeholder, type SQL } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import { getTimestamp, type Clock } from '../../clock';
import type { AppContext } from '../../context';
import type { Change } from '../../db/changeLog';
import { emitAfterCommit } from '../../db/commitEvents';
import type { Queryable } from '../../db/database';
import { emailDeliveries, type EmailDeliveryRow } from '../../db/schema';
import type { EmailContent } from './mailer';

// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
const INSERT_ROW_COUNT = 1000;

export type QueuedEmail = Omit<typeof emailDeliveries.$inferInsert, 'createdAt' | 'nextAttemptAt'>;

/**
 * Runs just before each attempt, outside any transaction. It checks that the recipient may still
 * get the message, and builds it for their current address, or returns why nothing is to be sent.
 */
export type EmailRenderer = (
  context: AppContext,
  delivery: EmailDeliveryRow,
) => Promise<EmailContent | EmailSkipReason>;

export type EmailRenderers = Record<EmailKind, EmailRenderer>;

/** Call it in the transaction that causes the e-mails. Its commit wakes the outbox worker. */
export async function queueEmails(
  db: Queryable,
  clock: Clock,
  emails: readonly QueuedEmail[],
): Promise<void> {
  const now = getTimestamp(clock);
  for (const emailChunk of chunk(emails, INSERT_ROW_COUNT)) {
    await db
      .insert(emailDeliveries)
      .values(emailChunk.map((email) => ({ ...email, createdAt: now, nextAttemptAt: now })));
    emitAfterCommit(db, 'emailQueued');
  }
}

/**
 * `queueEmails` for deliveries that a query selects, as the columns `(org_id, kind, recipient_email,
 * user_id, inspection_id)`. The caller emits `emailQueued` if the statement returns a row.
 */
export function buildDeliveryInsert(deliveries: SQL, now: string | Placeholder): SQL {
  return sql`
    insert into email_deliveries
      (org_id, kind, recipient_email, user_id, inspection_id, created_at, next_attempt_at)
    select *, ${now}, ${now} from (${deliveries}) as delivery
    returning kind, recipient_email as "recipientEmail", inspection_id as "inspectionId"`;
}

/** What identifies the record that shows a delivery's status. */
export type DeliveryKey = Pick<QueuedEmail, keyof typeof KEY_COLUMNS>;

const KEY_COLUMNS = {
  kind: emailDeliveries.kind,
  inspectionId: emailDeliveries.inspectionId,
  workOrderId: emailDeliveries.workOrderId,
  notification: emailDeliveries.notification,
  summary: emailDeliveries.summary,
};

/** Restarts the retry schedule of the failed deliveries that match `condition`. */
export async function restartDeliveries(
  db: Queryable,
  clock: Clock,
  condition: SQL | undefined,
): Promise<DeliveryKey[]> {
  const rows = await db
    .update(emailDeliveries)
    .set({
      status: 'pending',
      attemptCount: 0,
      firstAttemptAt: null,
      nextAttemptAt: getTimestamp(clock),
      errorCode: null,
      lastError: null,
    })
    .where(and(sql`status = 'failed'`, condition))
    .returning(KEY_COLUMNS);
  emitAfterCommit(db, 'emailQueued');
  return rows;
}

/** Ends the pending and failed deliveries that match `condition`. They stay in the log. */
export function skipDeliveries(
  db: Queryable,
  condition: SQL | undefined,
  skipReason: EmailSkipReason,
): Promise<DeliveryKey[]> {
  return db
    .update(emailDeliveries)
    .set({ status: 'skipped', skipReason, leaseId: null, leaseExpiresAt: null })
    .where(and(inArray(emailDeliveries.status, ['pending', 'failed']), condition))
    .returning(KEY_COLUMNS);
}

/** Returns the records that show the status of a delivery, for the change feed. */
export function getStatusChanges({
  kind,
  inspectionId,
  workOrderId,
  notification,
  summary,
}: DeliveryKey): Change[] {
  if (summary) return summary.inspectionIds.map((entityId) => ({ entity: 'inspection', entityId }));
  if (inspectionId) return [{ entity: 'inspection', entityId: inspectionId }];
  const isShownOnOrder = kind === 'escalation' || notification?.reasons.includes('assigned');
  return isShownOnOrder && workOrderId ? [{ entity: 'work_order', entityId: workOrderId }] : [];
}
