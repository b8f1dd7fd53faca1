import sortBy from 'lodash/sortBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { formatCount } from '../common';
import type { EmailStatus } from '../inspections';
import { PRIORITY_LABELS, WORK_ORDER_STATUS_LABELS } from './labels';
import { getEventText } from './mergeEvents';
import { findTransition, isFinalStatus, type WorkOrderTransition } from './permissions';
import type { AppliedWrite, WorkOrder, WorkOrderEvent, WorkOrderStatus } from './workOrderSchemas';

export interface HistoryFormatters {
  getUserName: (userId: string) => string;
  formatTime: (time: string) => string;
}

export interface WorkOrderHistoryEntry {
  id: string;
  type: WorkOrderEvent['type'] | 'edited';
  at: string;
  /** For example `Started by Ana Reis`. */
  title: string;
  /** The user's text, what changed, or who was notified. Can be empty or have several lines. */
  detail: string;
  photoIds: string[];
}

const PAST_TENSE_BY_TRANSITION: Record<WorkOrderTransition, string> = {
  start: 'Started',
  complete: 'Completed',
  close: 'Closed',
  reopen: 'Reopened',
  cancel: 'Cancelled',
};

const RECIPIENT_PREFIXES: [EmailStatus, string][] = [
  ['sent', 'Notified'],
  ['pending', 'Sending e-mail to'],
  ['failed', 'Could not e-mail'],
];

/** Describes a former assignee's transition that was kept as a note. */
export function describeAttemptedStatus(userName: string, status: WorkOrderStatus): string {
  const statusLabel = WORK_ORDER_STATUS_LABELS[status].toLowerCase();
  return `${userName} marked it ${statusLabel} after it was reassigned`;
}

function getEventTitle(event: WorkOrderEvent, { getUserName }: HistoryFormatters): string {
  if (event.byUserId === null) return event.text;
  const userName = getUserName(event.byUserId);
  const transition = findTransition(event.fromStatus, event.toStatus);
  if (transition) return `${PAST_TENSE_BY_TRANSITION[transition]} by ${userName}`;
  if (event.type === 'created') return `Created by ${userName}`;
  if (event.assigneeId) return `Reassigned to ${getUserName(event.assigneeId)} by ${userName}`;
  if (event.attemptedStatus) return describeAttemptedStatus(userName, event.attemptedStatus);
  return !event.text && event.photoIds
    ? `${formatCount(event.photoIds.length, 'photo')} from ${userName}`
    : `Note from ${userName}`;
}

function getEventDetail(event: WorkOrderEvent, { getUserName }: HistoryFormatters): string {
  if (event.byUserId !== null) return getEventText(event);
  return RECIPIENT_PREFIXES.flatMap(([status, prefix]) => {
    const names = (event.escalation?.recipients ?? [])
      .filter((recipient) => recipient.status === status)
      .map((recipient) => getUserName(recipient.userId));
    return names.length > 0 ? `${prefix} ${names.join(', ')}` : [];
  }).join('\n');
}

/** Describes the changes of a write that none of the order's events describes. */
function describeEdit(
  order: WorkOrder,
  write: AppliedWrite,
  formatters: HistoryFormatters,
): string {
  const { userId, assigneeId, priority, dueAt } = write;
  const hasReassignedEvent = () =>
    order.events.some((event) => event.byUserId === userId && event.assigneeId === assigneeId);
  const phrases = {
    title: 'title changed',
    description: 'description changed',
    siteId: 'location changed',
    areaId: undefined,
    priority: priority && `priority set to ${PRIORITY_LABELS[priority]}`,
    assigneeId:
      assigneeId && !hasReassignedEvent() && `assigned to ${formatters.getUserName(assigneeId)}`,
    dueAt: dueAt && `now due ${formatters.formatTime(dueAt)}`,
  };
  return upperFirst(write.fields.flatMap((field) => phrases[field] || []).join('; '));
}

/** Returns the order's timeline, oldest first: its events and its edits. */
export function getWorkOrderHistory(
  order: WorkOrder,
  formatters: HistoryFormatters,
): WorkOrderHistoryEntry[] {
  const finalIndex = isFinalStatus(order.status)
    ? order.events.findIndex((event) => event.toStatus === order.status)
    : Infinity;
  const eventEntries = order.events.map((event, index): WorkOrderHistoryEntry => {
    const isSuperseded = event.type === 'status' && index > finalIndex;
    const titleSuffix = isSuperseded ? ` after it was ${order.status}` : '';
    return {
      id: event.id,
      type: event.type,
      at: event.at,
      title: getEventTitle(event, formatters) + titleSuffix,
      detail: getEventDetail(event, formatters),
      photoIds: event.photoIds ?? [],
    };
  });

  const hasCreatedEvent = order.events.some((event) => event.type === 'created');
  const writeEntries = order.writes.flatMap((write): WorkOrderHistoryEntry[] => {
    const entry = { id: `${write.userId}/${write.sentAt}`, at: write.at, photoIds: [] };
    const userName = formatters.getUserName(write.userId);
    if (write.isCreation) {
      const title = `Created by ${userName}`;
      return hasCreatedEvent
        ? []
        : [{ ...entry, at: order.createdAt, type: 'created', title, detail: '' }];
    }
    const detail = describeEdit(order, write, formatters);
    return detail ? [{ ...entry, type: 'edited', title: `Edited by ${userName}`, detail }] : [];
  });
  return sortBy([...writeEntries, ...eventEntries], 'at');
}
