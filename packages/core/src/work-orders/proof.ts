import difference from 'lodash/difference.js';
import findLast from 'lodash/findLast.js';
import max from 'lodash/max.js';
import partition from 'lodash/partition.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { z } from 'zod';
import type { I18n } from '../i18n';
import { getCalendarDay } from '../reports/calendarDays';
import { findTransition } from './permissions';
import { isRequest, type RequestProgress } from './requests';
import type { WorkOrder, WorkOrderEvent } from './workOrderSchemas';

type CompletionState = Pick<WorkOrder, 'completedAt' | 'proofPhotoIds'>;

/** All that a client, a recipient or a requester is told of the work on a fault. */
const fixStatusSchema = z.object({
  /** `null` while it is being fixed. */
  fixedAt: z.string().nullable(),
  /** The After photos. */
  photoIds: z.array(z.string()),
});
export type FixStatus = z.infer<typeof fixStatusSchema>;

export const itemFixesReplySchema = z.object({
  /** One for each failing item that has a work order. */
  fixes: z.array(fixStatusSchema.extend({ itemId: z.string() })),
});
export type ItemFixesReply = z.infer<typeof itemFixesReplySchema>;
export type ItemFix = ItemFixesReply['fixes'][number];

function findCompletion(events: readonly WorkOrderEvent[]): WorkOrderEvent | undefined {
  // An event that release 1.0 stored has no `hasEffect`.
  return findLast(events, (event) => event.toStatus === 'completed' && event.hasEffect !== false);
}

/** Derives the completion that stands from the history. A reopening withdraws it. */
export function getCompletionState({
  status,
  events,
  updatedAt,
}: Pick<WorkOrder, 'status' | 'events' | 'updatedAt'>): CompletionState {
  if (status !== 'completed' && status !== 'closed')
    return { completedAt: null, proofPhotoIds: [] };
  const completion = findCompletion(events);
  // A completion that syncs late turns a later one into a duplicate, whose proof is still valid.
  const duplicates = takeRightWhile(events, (event) => event !== completion).filter(
    ({ toStatus, statusBefore, isSenderInactive }) =>
      toStatus === 'completed' && statusBefore === 'completed' && !isSenderInactive,
  );
  const proof = [completion, ...duplicates].find(
    (event) => event?.isProof && event.photoIds?.length,
  );
  return { completedAt: completion?.at ?? updatedAt, proofPhotoIds: proof?.photoIds ?? [] };
}

/** A fault is fixed once all of its `orders` are completed. Cancelled ones do not count. */
export function getFixStatus(
  orders: readonly (CompletionState & Pick<WorkOrder, 'status'>)[],
): FixStatus | null {
  const countedOrders = orders.filter((order) => order.status !== 'cancelled');
  if (countedOrders.length === 0) return null;
  const completionTimes = countedOrders.map((order) => order.completedAt);
  if (completionTimes.includes(null)) return { fixedAt: null, photoIds: [] };
  return {
    fixedAt: max(completionTimes) ?? null,
    photoIds: [...new Set(countedOrders.flatMap((order) => order.proofPhotoIds))],
  };
}

export function formatFixStatus({ t, formatDate, timeZone }: I18n, { fixedAt }: FixStatus): string {
  return fixedAt === null
    ? t('common.proof.beingFixed')
    : t('common.proof.fixedOn', { date: formatDate(getCalendarDay(fixedAt, timeZone)) });
}

export function formatRequestStatus(i18n: I18n, { status, ...fix }: RequestProgress): string {
  return status === 'received' || status === 'cancelled'
    ? i18n.t(`common.requests.statuses.${status}`)
    : formatFixStatus(i18n, fix);
}

/** Says who will see the photos of a completion. `isProof` is whether anyone outside the staff will. */
export function describeProofAudience(
  { t }: Pick<I18n, 't'>,
  order: Pick<WorkOrder, 'itemId' | 'requester' | 'createdById'>,
): { text: string; isProof: boolean } {
  // A sender who left no name or address still has the status link.
  const hasRequester = order.requester || isRequest(order);
  const itemAudience = hasRequester ? 'both' : 'client';
  const otherAudience = hasRequester ? 'requester' : 'staff';
  const audience = order.itemId ? itemAudience : otherAudience;
  return { text: t(`common.proof.audiences.${audience}`), isProof: audience !== 'staff' };
}

/** Returns the reopening of an order that has kept its status since. */
export function findReopening({ events }: Pick<WorkOrder, 'events'>): WorkOrderEvent | undefined {
  const event = findLast(events, ({ type, hasEffect }) => type === 'status' && hasEffect !== false);
  return event && findTransition(event.fromStatus, event.toStatus) === 'reopen' ? event : undefined;
}

/** Splits the photos that staff see at the completion that stands. Other completions' are left out. */
export function splitOrderPhotos({ photoIds, completedAt, events, writes }: WorkOrder) {
  const laterPhotoIds = new Set(
    completedAt === null
      ? []
      : [findCompletion(events), ...writes.filter((write) => write.at > completedAt)].flatMap(
          (entry) => entry?.photoIds ?? [],
        ),
  );
  const [afterPhotoIds, earlierPhotoIds] = partition(photoIds, (id) => laterPhotoIds.has(id));
  const completionPhotoIds = events
    .filter((event) => (event.attemptedStatus ?? event.toStatus) === 'completed')
    .flatMap((event) => event.photoIds ?? []);
  return { beforePhotoIds: difference(earlierPhotoIds, completionPhotoIds), afterPhotoIds };
}
