import { formatCount, formatFullTime, type WorkOrder } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import { createOrganisationScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { Clock } from '../../clock';
import type { Queryable, Transaction } from '../../db/database';
import { sites, users, workOrders } from '../../db/schema';
import { INACTIVE_STAFF_CONDITION, listActiveAdmins, matchUser } from '../accounts/userQueries';
import { findAdminRecipient } from '../accounts/adminRecipients';
import { renderEmail } from '../email/layout';
import { queueEmails, type EmailRenderer } from '../email/outbox';
import { getOrganisation } from '../setup/setupQueries';
import { ACTIVE_CONDITION } from './workOrderQueries';

const LISTED_ORDER_COUNT = 20;

/** Queues one message for each admin. The orders in `workOrderIds` have the same assignee. */
export async function reportInactiveAssignee(
  transaction: Transaction,
  clock: Clock,
  orgId: string,
  workOrderIds: string[],
): Promise<void> {
  const admins = await listActiveAdmins(transaction, orgId);
  const message = { orgId, kind: 'inactive_assignee', workOrderIds } as const;
  const emails = admins.map(({ id, email }) => ({ ...message, userId: id, recipientEmail: email }));
  await queueEmails(transaction, clock, emails);
}

export async function reportIfAssigneeInactive(
  transaction: Transaction,
  clock: Clock,
  { orgId, id, assigneeId }: WorkOrder,
): Promise<void> {
  // With this lock, a concurrent deactivation either commits first or finds the order.
  const [assignee] = await transaction
    .select({ isInactive: INACTIVE_STAFF_CONDITION })
    .from(users)
    .where(matchUser({ orgId, id: assigneeId }))
    .for('share');
  if (assignee?.isInactive) await reportInactiveAssignee(transaction, clock, orgId, [id]);
}

function listOrdersToReassign(db: Queryable, orgId: string, ids: string[]) {
  const { id, title, dueAt, assigneeId, siteId } = workOrders;
  const totalCount = sql`count(*) over ()`.mapWith(Number);
  return db
    .select({ id, title, dueAt, siteName: sites.name, assigneeName: users.name, totalCount })
    .from(workOrders)
    .innerJoin(users, and(eq(users.orgId, orgId), eq(users.id, assigneeId)))
    .innerJoin(sites, and(eq(sites.orgId, orgId), eq(sites.id, siteId)))
    .where(
      and(
        matchRecords(workOrders, createOrganisationScope(orgId), ids),
        ACTIVE_CONDITION,
        INACTIVE_STAFF_CONDITION,
      ),
    )
    .orderBy(dueAt, id)
    .limit(LISTED_ORDER_COUNT);
}

export const renderInactiveAssigneeEmail: EmailRenderer = async ({ db, settings }, delivery) => {
  const recipient = await findAdminRecipient(db, delivery);
  if (typeof recipient === 'string') return recipient;
  const orders = await listOrdersToReassign(db, delivery.orgId, delivery.workOrderIds ?? []);
  if (!orders[0]) return 'obsolete';

  const { id, title, assigneeName, totalCount } = orders[0];
  const { name: organisationName, timeZone } = await getOrganisation(db, delivery.orgId);
  const isSingle = totalCount === 1;
  const heading = isSingle ? title : `${totalCount} work orders of ${assigneeName}`;
  const listUrl = `${settings.publicUrl}/console/work-orders`;
  return renderEmail({
    to: recipient.email,
    subject: `Needs reassigning: ${heading}`,
    organisationName,
    heading,
    blocks: [
      {
        type: 'banner',
        tone: 'warning',
        title: 'Needs reassigning',
        text: `${assigneeName} is deactivated, so nobody is doing this work. Choose a new assignee.`,
      },
      isSingle
        ? { type: 'button', label: 'Open the work order', url: `${listUrl}/${id}` }
        : { type: 'button', label: 'Open the list', url: `${listUrl}?inactiveAssignee=true` },
      {
        type: 'list',
        title:
          totalCount > orders.length
            ? `The first ${orders.length} due`
            : formatCount(totalCount, 'work order'),
        items: orders.map((order) => ({
          label: order.title,
          text: `${order.siteName}\nDue ${formatFullTime(order.dueAt, timeZone)}`,
        })),
      },
    ],
    footer: 'You get this e-mail because you are an admin.',
  });
};
