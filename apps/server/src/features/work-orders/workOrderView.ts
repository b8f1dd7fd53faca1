import {
  canReadWorkOrder,
  type EmailSkipReason,
  getAreaLabel,
  getEventText,
  getPublicUserLabels,
  getUserLabels,
  getAppLinkPath,
  formatOrderNumber,
  getRequesterLabel,
  hasPermission,
  isRequest,
  projectRequester,
  needsReassignment,
  type Organisation,
  type User,
  type WorkOrderEvent,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { eq, sql } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import { createStaffScope } from '../../access/accessScope';
import { matchEverAssigned, matchRecords } from '../../access/scopeConditions';
import type { AppContext } from '../../context';
import { matchKey } from '../../db/conditions';
import { areas, organisations, sites, workOrders, type EmailDeliveryRow } from '../../db/schema';
import { createReaderI18n, type ServerI18n } from '../../i18n';
import { listUsers } from '../users/userQueries';
import type { EmailBlock } from '../email/layout';
import { summaryColumns } from './summaryColumns';

/** A work order with its names, as an e-mail shows it to one recipient. */
export interface WorkOrderView {
  order: WorkOrderSummary & { number: number };
  /** The events that a notification announces; for an escalation, the latest note of a user. */
  quotedEvents: WorkOrderEvent[];
  organisation: Organisation;
  /** `Staff kitchen (1.04), Harbour Office`, or the site's name alone. */
  locationName: string;
  siteName: string;
  recipient: User;
  /** False for a former assignee, who is told only which order is no longer theirs. */
  isReadable: boolean;
  isMoved: boolean;
  i18n: ServerI18n;
  getUserName: (userId: string) => string;
  appUrl: string;
  consoleUrl: string;
  needsReassignment: boolean;
}

function selectQuotedEvents(notification: EmailDeliveryRow['notification']) {
  const { events } = workOrders;
  if (notification) {
    const variables = JSON.stringify({ ids: notification.eventIds });
    return sql<WorkOrderEvent[]>`
      jsonb_path_query_array(${events}, '$[*] ? (@.id == $ids[*])', ${variables}::jsonb)`;
  }
  const notes = sql`jsonb_path_query_array(${events},
    '$[*] ? (@.type == "note" && @.byUserId != null && !exists(@.isSenderInactive))')`;
  return sql<WorkOrderEvent[]>`jsonb_path_query_array(${notes}, '$[last]')`;
}

/** Returns a skip reason when the recipient has lost their access since the delivery was queued. */
export async function loadWorkOrderView(
  { db, settings }: AppContext,
  { orgId, workOrderId, userId, notification }: EmailDeliveryRow,
): Promise<WorkOrderView | EmailSkipReason> {
  const staffScope = createStaffScope(orgId);
  const [row] = await db
    .select({
      order: summaryColumns,
      quotedEvents: selectQuotedEvents(notification),
      wasAssigned: matchEverAssigned(userId),
      organisation: organisations,
      siteName: sites.name,
      area: { name: areas.name, code: areas.code },
    })
    .from(workOrders)
    .innerJoin(organisations, eq(organisations.id, orgId))
    .innerJoin(sites, matchKey(sites, orgId, workOrders.siteId))
    .leftJoin(areas, matchKey(areas, orgId, workOrders.areaId))
    .where(matchRecords(workOrders, staffScope, compact([workOrderId])));
  if (!row) return 'obsolete';

  const { order, quotedEvents, organisation, siteName, area } = row;
  const users = await listUsers(db, staffScope);
  const recipient = users.find((user) => user.id === userId);
  if (!recipient?.active) return 'user_deactivated';
  if (!recipient.hasEmail) return 'address_changed';
  const isReadable = canReadWorkOrder(recipient, order);
  if (!isReadable && !row.wasAssigned) return 'obsolete';
  const canSeeEmails = hasPermission(recipient.role, 'readUserAddresses');
  const i18n = createReaderI18n(organisation, { readerLocale: recipient.locale });
  const userLabelById = (canSeeEmails ? getUserLabels : getPublicUserLabels)(i18n.t, users);
  return {
    order,
    quotedEvents: isReadable ? quotedEvents : [],
    organisation,
    locationName: compact([area && getAreaLabel(area), siteName]).join(', '),
    siteName,
    recipient,
    isReadable,
    isMoved: order.formerSiteIds.length > 0,
    i18n,
    getUserName: (id) => userLabelById.get(id) ?? i18n.t('server.workOrderEmail.unknownUser'),
    appUrl: settings.publicUrl + getAppLinkPath({ route: 'workOrder', id: order.id }),
    consoleUrl: `${settings.publicUrl}/console/work-orders/${order.id}`,
    needsReassignment: needsReassignment(order, new Map(users.map((user) => [user.id, user]))),
  };
}

/** What has happened to an order since a delayed message about it was queued. */
export type LaterChange =
  | 'completed'
  | 'closed'
  | 'cancelled'
  | 'reopened'
  | 'reassigned'
  | 'assignedAgain'
  | 'rescheduled';

/** The number follows the title, which is what an inbox should show first. */
export function formatSubjectTitle({ title, number }: { title: string; number: number }): string {
  return `${title} (${formatOrderNumber(number)})`;
}

export function buildSubject(
  { order, i18n: { t }, getUserName }: WorkOrderView,
  title: string,
  change: LaterChange | null,
): string {
  const heading = formatSubjectTitle(order);
  if (!change) return t('server.workOrderEmail.subject', { title, heading });
  const assigneeName = getUserName(order.assigneeId);
  const laterChange = t(`server.workOrderEmail.laterChanges.${change}`, { assigneeName });
  return t('server.workOrderEmail.outdatedSubject', { title, heading, laterChange });
}

/** Tells the recipient where to act, which depends on what their role may open. */
export function buildActionBlock(view: WorkOrderView): EmailBlock | null {
  const { recipient } = view;
  const { t } = view.i18n;
  if (!view.isReadable) return null;
  if (hasPermission(recipient.role, 'useConsole')) {
    return { type: 'button', label: t('server.workOrderEmail.open'), url: view.consoleUrl };
  }
  return { type: 'button', label: t('common.appLinks.open'), url: view.appUrl };
}

export function buildDetailBlocks(view: WorkOrderView): EmailBlock[] {
  const { order, getUserName } = view;
  const { t, formatFullTime } = view.i18n;
  const locationField: [string, string] = [
    t('server.workOrderEmail.fields.location'),
    view.locationName,
  ];
  if (!view.isReadable) return view.isMoved ? [] : [{ type: 'fields', fields: [locationField] }];
  const fields: [string, string][] = [
    locationField,
    [t('common.workOrders.fields.due'), formatFullTime(order.dueAt)],
    [t('common.workOrders.fields.priority'), t(`common.workOrders.priorities.${order.priority}`)],
    [t('common.workOrders.fields.status'), t(`common.workOrders.statuses.${order.status}`)],
    [t('server.workOrderEmail.fields.assignee'), getUserName(order.assigneeId)],
  ];
  if (!isRequest(order)) {
    fields.push([t('common.workOrders.fields.creator'), getUserName(order.createdById)]);
  }
  const requester = projectRequester(view.recipient, order);
  const requesterLabel = getRequesterLabel({ ...order, requester }, t);
  if (requesterLabel) fields.push([t('common.workOrders.fields.requester'), requesterLabel]);
  if (order.photoIds.length > 0) {
    const photoText = t('server.workOrderEmail.photos', { count: order.photoIds.length });
    fields.push([t('server.workOrderEmail.fields.photos'), photoText]);
  }
  const blocks: EmailBlock[] = [{ type: 'fields', fields }];
  if (order.description) {
    const title = t('common.workOrders.fields.description');
    blocks.push({ type: 'quote', title, text: order.description });
  }
  return blocks;
}

/** Returns `null` for an event that has neither text nor photos from a user. */
export function buildNoteBlock(
  event: WorkOrderEvent,
  { i18n: { t }, getUserName }: WorkOrderView,
  titleKey: 'common.workOrderHistory.note' | 'server.escalationEmail.latestNote',
): EmailBlock | null {
  if (event.byUserId === null || (event.type !== 'note' && event.type !== 'status')) return null;
  const photoText =
    event.photoIds &&
    `(${t('common.workOrderHistory.edits.photos', { count: event.photoIds.length })})`;
  const text = compact([getEventText(event), photoText]).join('\n');
  const title = t(titleKey, { name: getUserName(event.byUserId) });
  return text ? { type: 'quote', title, text } : null;
}
