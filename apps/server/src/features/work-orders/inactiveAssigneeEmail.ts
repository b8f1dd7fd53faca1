import { getWorkOrderLabel, type WorkOrder } from '@tallywalk/core';
import { and, sql } from 'drizzle-orm';
import { createOrganisationScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { Clock } from '../../clock';
import { matchKey } from '../../db/conditions';
import type { Queryable, Transaction } from '../../db/database';
import { sites, users, workOrders } from '../../db/schema';
import { createReaderI18n } from '../../i18n';
import { INACTIVE_STAFF_CONDITION, listActiveAdmins, matchUser } from '../users/userQueries';
import { findAdminRecipient } from '../users/userRecipients';
import { renderEmail } from '../email/layout';
import { queueEmails, type EmailRenderer } from '../email/outbox';
import { getOrganisation } from '../setup/setupQueries';
import { ACTIVE_CONDITION } from './workOrderQueries';
import { formatSubjectTitle } from './workOrderView';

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
  const { id, number, title, dueAt, assigneeId, siteId } = workOrders;
  const totalCount = sql`count(*) over ()`.mapWith(Number);
  return db
    .select({
      id,
      number,
      title,
      dueAt,
      siteName: sites.name,
      assigneeName: users.name,
      totalCount,
    })
    .from(workOrders)
    .innerJoin(users, matchKey(users, orgId, assigneeId))
    .innerJoin(sites, matchKey(sites, orgId, siteId))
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

  const { id, assigneeName: name, totalCount } = orders[0];
  const organisation = await getOrganisation(db, delivery.orgId);
  const i18n = createReaderI18n(organisation, { readerLocale: recipient.locale });
  const { t, formatFullTime } = i18n;
  const bannerTitle = t('common.workOrders.needsReassigning');
  const isSingle = totalCount === 1;
  const heading = isSingle
    ? getWorkOrderLabel(orders[0])
    : t('server.inactiveAssigneeEmail.heading', { count: totalCount, name });
  const listUrl = `${settings.publicUrl}/console/work-orders`;
  return renderEmail(i18n, {
    to: recipient.email,
    subject: t('server.workOrderEmail.subject', {
      title: bannerTitle,
      heading: isSingle ? formatSubjectTitle(orders[0]) : heading,
    }),
    organisationName: organisation.name,
    heading,
    blocks: [
      {
        type: 'banner',
        tone: 'warning',
        title: bannerTitle,
        text: t('server.inactiveAssigneeEmail.text', { name }),
      },
      isSingle
        ? { type: 'button', label: t('server.workOrderEmail.open'), url: `${listUrl}/${id}` }
        : {
            type: 'button',
            label: t('server.inactiveAssigneeEmail.openList'),
            url: `${listUrl}?inactiveAssignee=true`,
          },
      {
        type: 'list',
        title:
          totalCount > orders.length
            ? t('server.inactiveAssigneeEmail.partialList', { listedCount: orders.length })
            : t('server.inactiveAssigneeEmail.wholeList', { count: totalCount }),
        items: orders.map((order) => ({
          label: getWorkOrderLabel(order),
          text: `${order.siteName}\n${t('common.workOrders.dueTime', { time: formatFullTime(order.dueAt) })}`,
        })),
      },
    ],
    footer: t('server.inactiveAssigneeEmail.footer'),
  });
};
