import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { ESCALATION_RESET_TEXT } from './escalation';
import { describeIgnoredTransition, isIgnoredTransition } from './ignoredActions';
import { formatInlineStatus, type WorkOrderFormatters } from './labels';
import { getEventText } from './mergeEvents';
import { findTransition } from './permissions';
import { REQUEST_AUTHOR_ID } from './requests';
import { upgradeEvents } from './statusReplay';
import {
  type AppliedWrite,
  EDITABLE_WORK_ORDER_FIELDS,
  type WorkOrder,
  type WorkOrderEvent,
} from './workOrderSchemas';

export interface WorkOrderHistoryEntry {
  id: string;
  type: WorkOrderEvent['type'] | 'edited' | 'seen';
  at: string;
  /** For example `Started by Ana Reis`. */
  title: string;
  /** Why the action had no effect. Empty when it had one. */
  notice: string;
  /** The user's text, what changed, or who was notified. Can be empty or have several lines. */
  detail: string;
  photoIds: string[];
}

const EMAIL_STATES = ['sent', 'pending', 'retrying', 'failed', 'noAddress'] as const;

type EscalationRecipient = NonNullable<WorkOrderEvent['escalation']>['recipients'][number];

function getEmailState({ status, willRetry, hasEmail }: EscalationRecipient) {
  if (hasEmail === false) return 'noAddress';
  return willRetry ? 'retrying' : status;
}

/** The `text` of a server's event is English, so it is shown only for an unknown kind of event. */
function getServerEventTitle({ escalation, text }: WorkOrderEvent, { t }: WorkOrderFormatters) {
  if (escalation) return t('common.workOrders.escalated', { level: escalation.level });
  return text === ESCALATION_RESET_TEXT ? t('common.workOrderHistory.escalationReset') : text;
}

function getRequestEventTitle({ requester }: WorkOrder, { t }: WorkOrderFormatters): string {
  return requester?.name
    ? t('common.requests.requestedBy', { name: requester.name })
    : t('common.requests.requestedUnnamed');
}

function getEventTitle(event: WorkOrderEvent, formatters: WorkOrderFormatters): string {
  if (event.byUserId === null) return getServerEventTitle(event, formatters);
  const { t, getUserName } = formatters;
  const name = getUserName(event.byUserId);
  const transition = findTransition(event.fromStatus, event.toStatus);
  if (transition) {
    return event.hasEffect
      ? t(`common.workOrderHistory.transitions.${transition}`, { name })
      : t(`common.workOrderHistory.attempts.${transition}`, { name });
  }
  if (event.type === 'created') return t('common.workOrderHistory.created', { name });
  if (event.findingInspectionId) return t('common.workOrderHistory.finding', { name });
  if (event.assigneeId) {
    const assigneeName = getUserName(event.assigneeId);
    return t('common.workOrderHistory.reassigned', { name, assigneeName });
  }
  if (event.attemptedStatus) {
    const status = formatInlineStatus(event.attemptedStatus, t);
    return t('common.workOrderHistory.attemptedStatus', { name, status });
  }
  return !event.text && event.photoIds
    ? t('common.workOrderHistory.photos', { name, count: event.photoIds.length })
    : t('common.workOrderHistory.note', { name });
}

function getEventDetail(event: WorkOrderEvent, { t, getUserName }: WorkOrderFormatters): string {
  if (event.byUserId !== null) return getEventText(event);
  return EMAIL_STATES.flatMap((state) => {
    const names = (event.escalation?.recipients ?? [])
      .filter((recipient) => getEmailState(recipient) === state)
      .map((recipient) => getUserName(recipient.userId))
      .join(', ');
    return names ? t(`common.workOrders.emailStates.${state}`, { names }) : [];
  }).join('\n');
}

/** Describes the changes of a write that none of the order's events describes. */
function describeEdit(
  write: AppliedWrite,
  { hasReassignedEvent, photoCount }: { hasReassignedEvent: boolean; photoCount: number },
  formatters: WorkOrderFormatters,
): string {
  const { t, getUserName, formatTime } = formatters;
  const { ignoredValues } = write;
  const { assigneeId, priority, dueAt } = ignoredValues ?? write;
  const phraseByField = {
    title: t('common.workOrderHistory.edits.title'),
    description: t('common.workOrderHistory.edits.description'),
    siteId: t('common.workOrderHistory.edits.location'),
    areaId: undefined,
    priority:
      priority &&
      t('common.workOrderHistory.edits.priority', {
        priority: t(`common.workOrders.priorities.${priority}`),
      }),
    assigneeId:
      assigneeId &&
      !hasReassignedEvent &&
      t('common.workOrderHistory.edits.assignee', { name: getUserName(assigneeId) }),
    dueAt: dueAt && t('common.workOrderHistory.edits.due', { time: formatTime(dueAt) }),
  };
  const fields = ignoredValues
    ? EDITABLE_WORK_ORDER_FIELDS.filter((field) => field in ignoredValues)
    : write.fields;
  const phrases = compact([
    ...fields.map((field) => phraseByField[field]),
    photoCount > 0 && t('common.workOrderHistory.edits.photos', { count: photoCount }),
  ]);
  const summary = upperFirst(phrases.join('; '));
  return compact([summary, ignoredValues?.title, ignoredValues?.description]).join('\n');
}

function getEventEntries(
  order: WorkOrder,
  formatters: WorkOrderFormatters,
): WorkOrderHistoryEntry[] {
  // An ignored reassignment is stored as an empty note, and its write describes it.
  const isIgnoredReassignment = (event: WorkOrderEvent) =>
    event.type === 'note' && event.isSenderInactive && !event.text && !event.photoIds;
  return upgradeEvents(order)
    .filter((event) => !isIgnoredReassignment(event))
    .map((event) => ({
      id: event.id,
      type: event.type,
      at: event.at,
      title:
        event.byUserId === REQUEST_AUTHOR_ID
          ? getRequestEventTitle(order, formatters)
          : getEventTitle(event, formatters),
      notice: isIgnoredTransition(event) ? describeIgnoredTransition(event, formatters.t) : '',
      detail: getEventDetail(event, formatters),
      photoIds: event.photoIds ?? [],
    }));
}

/** A write that was ignored in part has an entry for each part. */
function splitIgnoredValues(write: AppliedWrite): AppliedWrite[] {
  if (!write.isSiteRevoked) return [write];
  return [
    { ...write, ignoredValues: undefined },
    { ...write, photoIds: [] },
  ];
}

function getWriteEntries(
  order: WorkOrder,
  formatters: WorkOrderFormatters,
): WorkOrderHistoryEntry[] {
  const { t, getUserName } = formatters;
  const hasCreatedEvent = order.events.some((event) => event.type === 'created');
  const eventPhotoIds = new Set(order.events.flatMap((event) => event.photoIds ?? []));
  const reassignmentKeys = new Set(
    order.events.flatMap(({ byUserId, assigneeId }) =>
      assigneeId ? `${byUserId}/${assigneeId}` : [],
    ),
  );
  return order.writes.flatMap(splitIgnoredValues).flatMap((write): WorkOrderHistoryEntry[] => {
    const { userId, writeId, sentAt, at, ignoredValues } = write;
    const photoIds = write.photoIds.filter((photoId) => !eventPhotoIds.has(photoId));
    const entry = { id: `${userId}/${writeId ?? sentAt}`, at, notice: '', photoIds };
    const name = getUserName(userId);
    if (write.isCreation) {
      const title = t('common.workOrderHistory.created', { name });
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
    const cause = write.isSiteRevoked ? 'revokedSite' : 'inactiveSender';
    const heading = ignoredValues
      ? {
          id: `${entry.id}/ignored`,
          title: t('common.workOrderHistory.attempts.edit', { name }),
          notice: t(`common.workOrderHistory.noEffect.${cause}`),
        }
      : { title: t('common.workOrderHistory.edited', { name }) };
    return detail ? [{ ...entry, ...heading, type: 'edited', detail }] : [];
  });
}

/** Gives no entry where the assignee's own write is what showed it. */
function getSeenEntries(
  { seenAt, assigneeId, writes }: WorkOrder,
  { t, getUserName }: WorkOrderFormatters,
): WorkOrderHistoryEntry[] {
  if (!seenAt || writes.some(({ userId, at }) => userId === assigneeId && at === seenAt)) return [];
  const title = t('common.workOrderHistory.seen', { name: getUserName(assigneeId) });
  return [{ id: 'seen', type: 'seen', at: seenAt, title, notice: '', detail: '', photoIds: [] }];
}

/** Returns the order's timeline, oldest first: its events and its edits. */
export function getWorkOrderHistory(
  order: WorkOrder,
  formatters: WorkOrderFormatters,
): WorkOrderHistoryEntry[] {
  return sortBy(
    [getWriteEntries, getEventEntries, getSeenEntries].flatMap((getEntries) =>
      getEntries(order, formatters),
    ),
    'at',
  );
}
