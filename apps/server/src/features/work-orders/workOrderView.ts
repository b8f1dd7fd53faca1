import {
  canReadWorkOrder,
  type EmailSkipReason,
  formatCount,
  formatFullTime,
  getAreaLabel,
  getEventText,
  getPublicUserLabels,
  getUserLabels,
  hasPermission,
  needsReassignment,
  type Organisation,
  PRIORITY_LABELS,
  type User,
  WORK_ORDER_STATUS_LABELS,
  type WorkOrderEvent,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import { createStaffScope } from '../../access/accessScope';
import { matchEverAssigned, matchRecords } from '../../access/scopeConditions';
import type { AppContext } from '../../context';
import { areas, organisations, sites, workOrders, type EmailDeliveryRow } from '../../db/schema';
import { listUsers } from '../accounts/userQueries';
import type { EmailBlock } from '../email/layout';
import { summaryColumns } from './summaryColumns';

/** A work order with its names, as an e-mail shows it to one recipient. */
export interface WorkOrderView {
  order: WorkOrderSummary;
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
  getUserName: (userId: string) => string;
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
    .innerJoin(sites, and(eq(sites.orgId, orgId), eq(sites.id, workOrders.siteId)))
    .leftJoin(areas, and(eq(areas.orgId, orgId), eq(areas.id, workOrders.areaId)))
    .where(matchRecords(workOrders, staffScope, compact([workOrderId])));
  if (!row) return 'obsolete';

  const { order, quotedEvents, organisation, siteName, area } = row;
  const users = await listUsers(db, staffScope);
  const recipient = users.find((user) => user.id === userId);
  if (!recipient?.active) return 'user_deactivated';
  const isReadable = canReadWorkOrder(recipient, order);
  if (!isReadable && !row.wasAssigned) return 'obsolete';
  const canSeeEmails = hasPermission(recipient.role, 'readUserAddresses');
  const userLabelById = canSeeEmails ? getUserLabels(users) : getPublicUserLabels(users);
  return {
    order,
    quotedEvents: isReadable ? quotedEvents : [],
    organisation,
    locationName: compact([area && getAreaLabel(area), siteName]).join(', '),
    siteName,
    recipient,
    isReadable,
    isMoved: order.formerSiteIds.length > 0,
    getUserName: (id) => userLabelById.get(id) ?? 'Someone',
    consoleUrl: `${settings.publicUrl}/console/work-orders/${order.id}`,
    needsReassignment: needsReassignment(order, new Map(users.map((user) => [user.id, user]))),
  };
}

export const INACTIVE_CREATOR_RELATION =
  'you are an admin, and the creator of this work order is deactivated';

export function buildInactiveAssigneeBlock(view: WorkOrderView): EmailBlock | null {
  if (!view.needsReassignment) return null;
  const assigneeName = view.getUserName(view.order.assigneeId);
  return { type: 'paragraph', text: `${assigneeName} is deactivated, so it needs a new assignee.` };
}

/** Tells the recipient where to act, which depends on what their role may open. */
export function buildActionBlock(view: WorkOrderView): EmailBlock | null {
  const { order, recipient } = view;
  if (!view.isReadable) return null;
  if (hasPermission(recipient.role, 'useConsole')) {
    return { type: 'button', label: 'Open the work order', url: view.consoleUrl };
  }
  const tabName = recipient.id === order.assigneeId ? 'Assigned to me' : 'Created by me';
  return {
    type: 'paragraph',
    text: `Find it in the Tallywalk app, under Work orders, ${tabName}.`,
  };
}

export function buildDetailBlocks(view: WorkOrderView): EmailBlock[] {
  const { order, getUserName } = view;
  const locationField: [string, string] = ['Where', view.locationName];
  if (!view.isReadable) return view.isMoved ? [] : [{ type: 'fields', fields: [locationField] }];
  const fields: [string, string][] = [
    locationField,
    ['Due', formatFullTime(order.dueAt, view.organisation.timeZone)],
    ['Priority', PRIORITY_LABELS[order.priority]],
    ['Status', WORK_ORDER_STATUS_LABELS[order.status]],
    ['Assigned to', getUserName(order.assigneeId)],
    ['Created by', getUserName(order.createdById)],
  ];
  if (order.photoIds.length > 0) {
    fields.push(['Photos', `${formatCount(order.photoIds.length, 'photo')} in Tallywalk`]);
  }
  const blocks: EmailBlock[] = [{ type: 'fields', fields }];
  if (order.description) {
    blocks.push({ type: 'quote', title: 'Description', text: order.description });
  }
  return blocks;
}

/** Returns `null` for an event that has neither text nor photos from a user. */
export function buildNoteBlock(
  event: WorkOrderEvent,
  { getUserName }: WorkOrderView,
  titlePrefix = 'Note',
): EmailBlock | null {
  if (event.byUserId === null || (event.type !== 'note' && event.type !== 'status')) return null;
  const photoText = event.photoIds && `(${formatCount(event.photoIds.length, 'photo')} added)`;
  const text = compact([getEventText(event), photoText]).join('\n');
  const title = `${titlePrefix} from ${getUserName(event.byUserId)}`;
  return text ? { type: 'quote', title, text } : null;
}
