import chunk from 'lodash/chunk.js';
import { getTimestamp, type Clock } from '../../clock';
import type { AppContext } from '../../context';
import type { Change } from '../../db/changeLog';
import type { Queryable } from '../../db/database';
import { emailDeliveries, type EmailDeliveryRow } from '../../db/schema';
import type { EmailContent } from './mailer';

// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
const INSERT_ROW_COUNT = 1000;

export type QueuedEmail = Omit<typeof emailDeliveries.$inferInsert, 'createdAt' | 'nextAttemptAt'>;

/**
 * Builds a delivery's message just before each attempt, outside any transaction. `null` means that
 * the delivery is obsolete: it is deleted, and nothing is sent.
 */
export type EmailRenderer = (
  context: AppContext,
  delivery: EmailDeliveryRow,
) => Promise<EmailContent | null>;

/** Call it in the transaction that causes the e-mails, and emit `emailQueued` after the commit. */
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
  }
}

/** Returns the record that shows the status of a delivery, for the change feed. */
export function getStatusChanges({
  kind,
  inspectionId,
  workOrderId,
}: Pick<EmailDeliveryRow, 'kind' | 'inspectionId' | 'workOrderId'>): Change[] {
  if (inspectionId) return [{ entity: 'inspection', entityId: inspectionId }];
  return kind === 'escalation' && workOrderId
    ? [{ entity: 'work_order', entityId: workOrderId }]
    : [];
}
