import compact from 'lodash/compact.js';
import { z } from 'zod';
import { hasPermission, hasSite, type User, type UserAccess } from '../accounts';
import {
  createIssueText,
  createOptionalLineSchema,
  createParameterSchema,
  emailSchema,
  idSchema,
  LIMITS,
  noteSchema,
  truncateText,
} from '../common';
import type { Translate } from '../i18n';
import type { WorkOrder } from './workOrderSchemas';

/** The `createdById` of a request. It is no user's id, and a 1.0 phone would refuse `null`. */
export const REQUEST_AUTHOR_ID = '00000000-0000-0000-0000-000000000000';

/** Above `LIMITS.photoByteCount`, because a page without scripts cannot shrink a camera's photo. */
export const REQUEST_PHOTO_BYTE_COUNT = 25 * 1024 * 1024;

const MAX_TITLE_LENGTH = 70;

const requestFormSchema = z.object({
  /** Random for each form that is shown. The same id with the same content is a repeat. */
  submissionId: idSchema.optional().catch(undefined),
  description: z
    .string(createIssueText('common.requests.descriptionRequired'))
    // A browser sends each line break as two characters, but counts it as one.
    .overwrite((text) => text.replace(/\r\n?/g, '\n'))
    .pipe(noteSchema.min(1, createIssueText('common.requests.descriptionRequired'))),
});

export const labelRequestFormSchema = requestFormSchema.extend({
  name: createOptionalLineSchema(LIMITS.nameLength),
  email: createParameterSchema(emailSchema),
});

export const clientRequestFormSchema = requestFormSchema.extend({
  siteId: z.guid(createIssueText('common.validation.siteRequired')).toLowerCase(),
  areaId: createParameterSchema(idSchema),
});

/** All that the sender of a request is told. */
export const requestProgressSchema = z.object({
  number: z.number(),
  siteName: z.string(),
  areaName: z.string().nullable(),
  /** As sent, because staff can edit the order's. Empty for an order that was typed at the desk. */
  description: z.string(),
  createdAt: z.string(),
  status: z.enum(['received', 'being_fixed', 'fixed', 'cancelled']),
  fixedAt: z.string().nullable(),
  /** The After photos. */
  photoIds: z.array(z.string()),
});
export type RequestProgress = z.infer<typeof requestProgressSchema>;

export const requestListReplySchema = z.object({
  /** Newest first. */
  requests: z.array(requestProgressSchema),
  nextCursor: z.string().nullable(),
});
export type RequestListReply = z.infer<typeof requestListReplySchema>;

export const REQUEST_STATUS_BY_ORDER_STATUS = {
  open: 'received',
  in_progress: 'being_fixed',
  completed: 'fixed',
  closed: 'fixed',
  cancelled: 'cancelled',
} as const satisfies Record<WorkOrder['status'], RequestProgress['status']>;

export function isRequest({ createdById }: Pick<WorkOrder, 'createdById'>): boolean {
  return createdById === REQUEST_AUTHOR_ID;
}

type Origin = Pick<WorkOrder, 'createdById' | 'siteId'>;

export function actsAsCreator(user: UserAccess, order: Origin): boolean {
  if (!isRequest(order)) return order.createdById === user.id;
  return hasPermission(user.role, 'manageAllWorkOrders') && hasSite(user, order.siteId);
}

/** Returns who gets a creator's e-mails for a request: the site's supervisors, or else the admins. */
export function getRequestSupervisors<Entry extends UserAccess & Pick<User, 'active' | 'hasEmail'>>(
  order: Origin,
  users: readonly Entry[],
): Entry[] {
  const candidates = users.filter(
    (user) => user.active && user.hasEmail && actsAsCreator(user, order),
  );
  const supervisors = candidates.filter((user) => user.role === 'supervisor');
  return supervisors.length > 0 ? supervisors : candidates;
}

/** Returns what the order's reader knows of its requester, or `null` if it has none. */
export function getRequesterLabel(
  order: Pick<WorkOrder, 'requester' | 'createdById'>,
  t: Translate,
): string | null {
  const label = compact([order.requester?.name, order.requester?.email]).join(' · ');
  return label || (isRequest(order) ? t('common.requests.unnamedRequester') : null);
}

/** Returns the start of `description` on one line, cut at a word boundary where one is near. */
export function getRequestTitle(description: string): string {
  const line = description.replace(/\s+/g, ' ');
  const start = truncateText(line, MAX_TITLE_LENGTH);
  return start === line ? line : `${start.replace(/[,.;:]? \S{0,20}$/u, '')}…`;
}
