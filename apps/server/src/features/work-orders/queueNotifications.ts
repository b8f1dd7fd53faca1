import {
  canReadWorkOrder,
  getNotificationReasons,
  getRequestSupervisors,
  isRequest,
  type WorkOrder,
  type WorkOrderMergeResult,
} from '@tallywalk/core';
import unionBy from 'lodash/unionBy.js';
import { createStaffScope } from '../../access/accessScope';
import type { Clock } from '../../clock';
import type { Transaction } from '../../db/database';
import { listActiveAdmins, listUsers } from '../users/userQueries';
import { queueEmails, type QueuedEmail } from '../email/outbox';

/**
 * Queues one write's e-mails to active users. The admins get those of an inactive creator, and the
 * site's supervisors those of a request, which has no creator.
 */
export async function queueNotifications(
  transaction: Transaction,
  clock: Clock,
  stored: WorkOrder | null,
  { workOrder, addedEvents }: WorkOrderMergeResult,
  authorId: string,
): Promise<void> {
  const { orgId, id: workOrderId, createdById } = workOrder;
  const getReasons = (creatorId: string) =>
    getNotificationReasons(stored, { ...workOrder, createdById: creatorId }, addedEvents, authorId);
  const reasonsByUserId = getReasons(createdById);
  const users = await listUsers(transaction, createStaffScope(orgId), [
    createdById,
    ...reasonsByUserId.keys(),
  ]);
  const isCreatorInactive = users.some((user) => user.id === createdById && !user.active);
  const admins = isCreatorInactive ? await listActiveAdmins(transaction, orgId) : [];
  const fallbackRecipients = isRequest(workOrder)
    ? getRequestSupervisors(workOrder, await listUsers(transaction, createStaffScope(orgId)))
    : admins;
  const eventIds = addedEvents.map((event) => event.id);

  const emails = unionBy(fallbackRecipients, users, 'id').flatMap((user): QueuedEmail[] => {
    const reasons = (fallbackRecipients.includes(user) ? getReasons(user.id) : reasonsByUserId).get(
      user.id,
    );
    if (!user.active || !user.hasEmail || !reasons) return [];
    if (!canReadWorkOrder(user, workOrder) && user.id !== stored?.assigneeId) return [];
    const isForInactiveCreator = isCreatorInactive && !reasonsByUserId.has(user.id);
    const notification = { authorId, reasons, eventIds, isForInactiveCreator };
    const recipient = { orgId, userId: user.id, recipientEmail: user.email };
    return [{ ...recipient, kind: 'work_order', workOrderId, notification }];
  });
  await queueEmails(transaction, clock, emails);
}
