import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { formatCount } from '../common';
import type { EmailStatus } from '../inspections';
import {
  describeIgnoredTransition,
  INACTIVE_SENDER_NOTICE,
  isIgnoredTransition,
} from './ignoredActions';
import { PRIORITY_LABELS, WORK_ORDER_STATUS_LABELS } from './labels';
import { getEventText } from './mergeEvents';
import { findTransition, type WorkOrderTransition } from './permissions';
import { upgradeEvents } from './statusReplay';
import {
  type AppliedWrite,
  EDITABLE_WORK_ORDER_FIELDS,
  type WorkOrder,
  type WorkOrderEvent,
  type WorkOrderStatus,
} from './workOrderSchemas';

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
  /** Why the action had no effect. Empty when it had one. */
  notice: string;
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

const RECIPIENT_PREFIXES: [EmailStatus | 'retrying', string][] = [
  ['sent', 'Notified'],
  ['pending', 'Sending e-mail to'],
  ['retrying', 'Will retry the e-mail to'],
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
  if (transition && !event.hasEffect) return `${userName} tried to ${transition} it`;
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
  return RECIPIENT_PREFIXES.flatMap(([state, prefix]) => {
    const names = (event.escalation?.recipients ?? [])
      .filter(({ status, willRetry }) => (willRetry ? 'retrying' : status) === state)
      .map((recipient) => getUserName(recipient.userId));
    return names.length > 0 ? `${prefix} ${names.join(', ')}` : [];
  }).join('\n');
}

/** Describes the changes of a write that none of the order's events describes. */
function describeEdit(
  write: AppliedWrite,
  { hasReassignedEvent, photoCount }: { hasReassignedEvent: boolean; photoCount: number },
  formatters: HistoryFormatters,
): string {
  const { ignoredValues } = write;
  const { assigneeId, priority, dueAt } = ignoredValues ?? write;
  const phraseByField = {
    title: 'title changed',
    description: 'description changed',
    siteId: 'location changed',
    areaId: undefined,
    priority: priority && `priority set to ${PRIORITY_LABELS[priority]}`,
    assigneeId:
      assigneeId && !hasReassignedEvent && `assigned to ${formatters.getUserName(assigneeId)}`,
    dueAt: dueAt && `now due ${formatters.formatTime(dueAt)}`,
  };
  const fields = ignoredValues
    ? EDITABLE_WORK_ORDER_FIELDS.filter((field) => field in ignoredValues)
    : write.fields;
  const phrases = compact([
    ...fields.map((field) => phraseByField[field]),
    photoCount > 0 && `${formatCount(photoCount, 'photo')} added`,
  ]);
  const summary = upperFirst(phrases.join('; '));
  return compact([summary, ignoredValues?.title, ignoredValues?.description]).join('\n');
}

function getEventEntries(order: WorkOrder, formatters: HistoryFormatters): WorkOrderHistoryEntry[] {
  // A deactivated sender's reassignment is stored as an empty note, and its write describes it.
  const isIgnoredReassignment = (event: WorkOrderEvent) =>
    event.type === 'note' && event.isSenderInactive && !event.text && !event.photoIds;
  return upgradeEvents(order)
    .filter((event) => !isIgnoredReassignment(event))
    .map((event) => ({
      id: event.id,
      type: event.type,
      at: event.at,
      title: getEventTitle(event, formatters),
      notice: isIgnoredTransition(event) ? describeIgnoredTransition(event) : '',
      detail: getEventDetail(event, formatters),
      photoIds: event.photoIds ?? [],
    }));
}

function getWriteEntries(order: WorkOrder, formatters: HistoryFormatters): WorkOrderHistoryEntry[] {
  const hasCreatedEvent = order.events.some((event) => event.type === 'created');
  const eventPhotoIds = new Set(order.events.flatMap((event) => event.photoIds ?? []));
  const reassignmentKeys = new Set(
    order.events.flatMap(({ byUserId, assigneeId }) =>
      assigneeId ? `${byUserId}/${assigneeId}` : [],
    ),
  );
  return order.writes.flatMap((write): WorkOrderHistoryEntry[] => {
    const { userId, writeId, sentAt, at, ignoredValues } = write;
    const photoIds = write.photoIds.filter((photoId) => !eventPhotoIds.has(photoId));
    const entry = { id: `${userId}/${writeId ?? sentAt}`, at, notice: '', photoIds };
    const userName = formatters.getUserName(userId);
    if (write.isCreation) {
      const title = `Created by ${userName}`;
      return hasCreatedEvent
        ? []
        : [{ ...entry, at: order.createdAt, type: 'created', title, detail: '' }];
    }
    const hasReassignedEvent = reassignmentKeys.has(`${userId}/${write.assigneeId}`);
    const detail = describeEdit(
      write,
      { hasReassignedEvent, photoCount: photoIds.length },
      formatters,
    );
    const heading = ignoredValues
      ? { title: `${userName} tried to edit it`, notice: INACTIVE_SENDER_NOTICE }
      : { title: `Edited by ${userName}` };
    return detail ? [{ ...entry, ...heading, type: 'edited', detail }] : [];
  });
}

/** Returns the order's timeline, oldest first: its events and its edits. */
export function getWorkOrderHistory(
  order: WorkOrder,
  formatters: HistoryFormatters,
): WorkOrderHistoryEntry[] {
  return sortBy(
    [...getWriteEntries(order, formatters), ...getEventEntries(order, formatters)],
    'at',
  );
}
